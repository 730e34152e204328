import { SymbolView } from 'expo-symbols';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';

import type { ColorToken } from '@/constants/colors';
import { ICONS, type IconName } from '@/constants/icons';
import { usePalette } from '@/providers/palette-provider';
import { useFontScale } from '@/providers/text-scale-provider';

type Props = { name: IconName; size?: number; color?: ColorToken };

/** Always decorative: the control or text beside it carries the label. */
export function Icon({ name, size = 22, color = 'foreground' }: Props): ReactElement {
  const palette = usePalette();
  const fontScale = useFontScale();
  const { ios, android } = ICONS[name];
  // Android draws the symbol as text, which the font scale would enlarge past its box.
  const symbolSize = Platform.OS === 'android' ? size / fontScale : size;

  return (
    <View aria-hidden>
      <SymbolView
        name={{ ios, android, web: android }}
        size={symbolSize}
        tintColor={palette[color]}
        style={{ width: size, height: size }}
      />
    </View>
  );
}
