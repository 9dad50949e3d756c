import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {Product} from '@/services/generatedApi';

import {CardList, type ListQuery} from './CardList';
import {ProductCard} from './ProductCard';
import {PictureCardSkeleton} from './Skeleton';

type Props = {
  products: Product[];
  query: ListQuery;
  header?: ReactElement;
  scrollResetKey?: string;
};

export function ProductGrid({products, ...listProps}: Props) {
  return (
    <CardList
      items={products}
      columnCount={2}
      renderCard={product => <ProductCard product={product} />}
      {...listProps}
    />
  );
}

export function ProductGridSkeleton() {
  return (
    <View className="flex-row flex-wrap p-2.5">
      {[0, 1, 2, 3, 4, 5].map(index => (
        <View key={index} className="w-1/2 p-1.5">
          <PictureCardSkeleton pictureClassName="aspect-square" />
        </View>
      ))}
    </View>
  );
}
