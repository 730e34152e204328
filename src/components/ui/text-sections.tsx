import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Typography } from '@/components/ui/typography';

type Props = { sections: Record<string, { title: string; body: string }> };

export function TextSections({ sections }: Props): ReactElement {
  return (
    <View className="gap-4">
      {Object.entries(sections).map(([id, { title, body }]) => (
        <View key={id} className="gap-0.5">
          <Typography role="heading" variant="label">
            {title}
          </Typography>
          <Typography variant="secondary" color="muted-foreground">
            {body}
          </Typography>
        </View>
      ))}
    </View>
  );
}
