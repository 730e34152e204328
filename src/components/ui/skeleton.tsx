import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { RowCard } from '@/components/ui/card';
import { ROW_CLASS_NAME } from '@/components/ui/list-row';

const PULSE_MS = 800;
const PULSE_OPACITY = 0.45;

type PulseProps = { children: ReactNode };

export function Pulse({ children }: PulseProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(1);
  const style = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (isMotionReduced) return;
    opacity.set(withRepeat(withTiming(PULSE_OPACITY, { duration: PULSE_MS }), -1, true));
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View aria-hidden style={style}>
      {children}
    </Animated.View>
  );
}

type SkeletonRowsProps = { rowCount: number };

export function SkeletonRows({ rowCount }: SkeletonRowsProps): ReactElement {
  return (
    <RowCard>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} className={ROW_CLASS_NAME}>
          <View className="size-10 rounded-tile bg-secondary" />
          <View className="flex-1 gap-2">
            <View className="h-4 w-4/5 rounded-sm bg-secondary" />
            <View className="h-3 w-2/5 rounded-sm bg-secondary" />
          </View>
        </View>
      ))}
    </RowCard>
  );
}
