import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { TONES, type Tone } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { usePalette } from '@/providers/palette-provider';

const HEADER_COLORS = { fill: 'card', text: 'foreground' } as const;

type Props = {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** Without a tone, the button is the round one of title bars. */
  tone?: Tone;
};

export function IconButton({ icon, label, onPress, tone }: Props): ReactElement {
  const palette = usePalette();
  const { fill, text } = tone ? TONES[tone] : HEADER_COLORS;

  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className={`size-12 items-center justify-center active:opacity-60 ${tone ? 'rounded-tile' : 'rounded-full'}`}
      style={{ backgroundColor: palette[fill] }}
    >
      <Icon name={icon} color={text} />
    </Pressable>
  );
}
