import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Typography } from '@/components/ui/typography';
import { useIsLargeText } from '@/providers/text-scale-provider';

type Props = { text: string; isOnCard?: boolean };

export function MessageBubble({ text, isOnCard = false }: Props): ReactElement {
  // The smaller style keeps a coordinate pair on one line.
  const variant = useIsLargeText() ? 'secondary' : 'body';
  return (
    <View className={`rounded-card rounded-br-sm p-4 ${isOnCard ? 'bg-background' : 'bg-card'}`}>
      <Typography selectable variant={variant}>
        {text}
      </Typography>
    </View>
  );
}
