import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { TONES, type Tone } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { usePalette } from '@/providers/palette-provider';
import { useIsLargeText } from '@/providers/text-scale-provider';

const SIZES = {
  small: { className: 'size-10 rounded-tile', iconSize: 22 },
  medium: { className: 'size-14 rounded-control', iconSize: 30 },
  large: { className: 'size-24 rounded-full', iconSize: 48 },
};

type Props = { icon: IconName; tone?: Tone; size?: keyof typeof SIZES };

export function IconTile({ icon, tone = 'neutral', size = 'small' }: Props): ReactElement | null {
  const palette = usePalette();
  if (useIsLargeText()) return null;

  return (
    <View
      className={`items-center justify-center ${SIZES[size].className}`}
      style={{ backgroundColor: palette[TONES[tone].fill] }}
    >
      <Icon name={icon} size={SIZES[size].iconSize} color={TONES[tone].text} />
    </View>
  );
}
