import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Typography } from '@/components/ui/typography';
import { TONES, type Tone } from '@/constants/colors';
import { usePalette } from '@/providers/palette-provider';

export type TagContent = { label: string; tone: Tone };

type Props = { tags: TagContent[] };

export function TagList({ tags }: Props): ReactElement | null {
  const palette = usePalette();
  if (tags.length === 0) return null;

  return (
    <View className="mt-1.5 flex-row flex-wrap gap-1.5">
      {tags.map(({ label, tone }) => (
        <View
          key={label}
          className="max-w-full rounded-tile px-2.5 py-1"
          style={{ backgroundColor: palette[TONES[tone].fill] }}
        >
          <Typography variant="tag" color={TONES[tone].text}>
            {label}
          </Typography>
        </View>
      ))}
    </View>
  );
}
