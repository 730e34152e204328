import pinImage from '@assets/brand/pin.png';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useIsCompact } from '@/providers/text-scale-provider';

const PIN_TO_TILE_RATIO = 0.72;
const RADIUS_TO_TILE_RATIO = 0.28;

type Props = { size: number };

function PinImage({ size }: Props): ReactElement {
  return (
    <View aria-hidden>
      <Image source={pinImage} accessibilityLabel="" style={{ width: size, height: size }} />
    </View>
  );
}

export function PinMark({ size }: Props): ReactElement | null {
  return useIsCompact() ? null : <PinImage size={size} />;
}

export function BrandTile({ size }: Props): ReactElement {
  return (
    <View
      className="items-center justify-center bg-primary"
      style={{ width: size, height: size, borderRadius: size * RADIUS_TO_TILE_RATIO }}
    >
      <PinImage size={size * PIN_TO_TILE_RATIO} />
    </View>
  );
}
