import {View} from 'react-native';

import {Skeleton} from '@/components/Skeleton';

import {FeaturedBundleSkeleton} from './FeaturedBundle';

export function ShopSkeleton() {
  return (
    <View className="gap-3 p-4">
      <FeaturedBundleSkeleton />
      <Skeleton className="mt-3 h-6 w-1/2 rounded-badge" />
      {[0, 1, 2].map(rowIndex => (
        <View key={rowIndex} className="flex-row gap-3">
          {[0, 1, 2].map(columnIndex => (
            <Skeleton key={columnIndex} className="aspect-[3/4] flex-1 rounded-card" />
          ))}
        </View>
      ))}
    </View>
  );
}
