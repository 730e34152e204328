import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';

type Props = { isChecked: boolean; shape: 'square' | 'round' };

export function CheckMark({ isChecked, shape }: Props): ReactElement {
  const shapeClassName = shape === 'square' ? 'rounded-sm' : 'rounded-full';
  const fillClassName = isChecked ? 'bg-primary' : 'border-2 border-outline';
  return (
    <View className={`size-7 items-center justify-center ${shapeClassName} ${fillClassName}`}>
      {isChecked && <Icon name="check" size={18} color="primary-foreground" />}
    </View>
  );
}
