import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SkeletonRows } from '@/components/ui/skeleton';

export function ResultsSkeleton(): ReactElement {
  return (
    <View className="gap-3">
      <View className="gap-3 rounded-hero bg-card p-5">
        <View className="h-3 w-2/5 rounded-sm bg-secondary" />
        <View className="h-5 w-4/5 rounded-sm bg-secondary" />
        <View className="mt-3 flex-row items-center justify-between">
          <View className="h-9 w-1/3 rounded-sm bg-secondary" />
          <View className="h-14 w-28 rounded-control bg-secondary" />
        </View>
      </View>
      <SkeletonRows rowCount={4} />
    </View>
  );
}
