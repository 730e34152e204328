import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { IconTile } from '@/components/ui/icon-tile';
import { Typography } from '@/components/ui/typography';
import type { Tone } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { useIsLargeText } from '@/providers/text-scale-provider';

type Props = { icon: IconName; tone: Tone; label: string; onPress: () => void };

export function ShortcutTile({ icon, tone, label, onPress }: Props): ReactElement {
  const widthClassName = useIsLargeText() ? 'w-full' : 'flex-1';
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={`gap-3 rounded-card bg-card p-4 active:opacity-60 ${widthClassName}`}
    >
      <IconTile icon={icon} tone={tone} />
      <Typography variant="rowTitle">{label}</Typography>
    </Pressable>
  );
}
