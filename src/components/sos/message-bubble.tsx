import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Typography } from '@/components/ui/typography';

type Props = { text: string; isOnCard?: boolean };

export function MessageBubble({ text, isOnCard = false }: Props): ReactElement {
  return (
    <View className={`rounded-card rounded-br-sm p-4 ${isOnCard ? 'bg-background' : 'bg-card'}`}>
      <Typography selectable>{text}</Typography>
    </View>
  );
}
