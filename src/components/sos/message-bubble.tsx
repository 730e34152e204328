import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Typography } from '@/components/ui/typography';

type Props = { text: string };

export function MessageBubble({ text }: Props): ReactElement {
  return (
    <View className="rounded-card rounded-br-sm bg-card p-4">
      <Typography selectable>{text}</Typography>
    </View>
  );
}
