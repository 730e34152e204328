import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { IconTile } from '@/components/ui/icon-tile';
import { ROW_CLASS_NAME, RowText } from '@/components/ui/list-row';
import type { Tone } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { TRANSITION_MS } from '@/constants/motion';
import { useIsCompact, useIsLargeText } from '@/providers/text-scale-provider';

const THUMB_TRAVEL_PX = 20;

type Props = {
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle: string;
  isOn: boolean;
  isDisabled?: boolean;
  onChange: (isOn: boolean) => void;
};

/** The whole row is the switch: one large target, and one element for a screen reader. */
export function SwitchRow({
  icon,
  tone,
  title,
  subtitle,
  isOn,
  isDisabled = false,
  onChange,
}: Props): ReactElement {
  const isLargeText = useIsLargeText();
  const isCompact = useIsCompact();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL_PX : 0, { duration: TRANSITION_MS }) },
    ],
  }));

  return (
    <Pressable
      role="switch"
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      className={`active:opacity-60 ${isLargeText ? 'gap-2 py-3' : ROW_CLASS_NAME}`}
    >
      {!isCompact && <IconTile icon={icon} tone={tone} />}
      <View className={isLargeText ? 'flex-row' : 'flex-1 flex-row'}>
        <RowText title={title} subtitle={subtitle} />
      </View>
      <View
        className={`h-8 w-[52px] rounded-full p-1 ${isOn ? 'bg-switch-on' : 'bg-outline'} ${isDisabled ? 'opacity-40' : ''}`}
      >
        <Animated.View style={thumbStyle}>
          <View className="size-6 rounded-full bg-switch-thumb" />
        </Animated.View>
      </View>
    </Pressable>
  );
}
