import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/providers/palette-provider';
import { useIsCompact } from '@/providers/text-scale-provider';

const RING_CLASS_NAME = 'absolute rounded-full bg-hero-action-foreground opacity-20';

type Props = { children: ReactNode };

/** The lime card. It is the same in both themes, so its content uses the `hero-*` tokens. */
export function HeroCard({ children }: Props): ReactElement {
  const palette = usePalette();
  const paddingClassName = useIsCompact() ? 'p-3.5' : 'p-5';
  return (
    <View className="rounded-hero bg-primary">
      <View className="absolute inset-0 overflow-hidden rounded-hero">
        <LinearGradient
          colors={[palette['hero-start'], palette['hero-end']]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={StyleSheet.absoluteFill}
        />
        <View className={`${RING_CLASS_NAME} -right-[84px] -top-[92px] size-[300px]`} />
        <View className={`${RING_CLASS_NAME} -right-[34px] -top-[42px] size-[200px]`} />
        <View className={`${RING_CLASS_NAME} right-[11px] top-[3px] size-[110px]`} />
      </View>
      <View className={`gap-3 ${paddingClassName}`}>{children}</View>
    </View>
  );
}
