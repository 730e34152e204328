import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BrandTile } from '@/components/ui/brand-mark';

export function LaunchScreen(): ReactElement {
  return (
    <View className="flex-1 items-center justify-center">
      <BrandTile size={96} />
    </View>
  );
}
