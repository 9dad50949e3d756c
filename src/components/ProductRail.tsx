import {FlatList, View} from 'react-native';

import type {Product} from '@/services/generatedApi';

import {ProductCard} from './ProductCard';

/** A horizontal row of product cards that extends over the screen's margins. */
export function ProductRail({products}: {products: Product[]}) {
  return (
    <View className="-mx-4">
      <FlatList
        horizontal
        data={products}
        keyExtractor={product => product.id}
        renderItem={({item}) => (
          // At this width a third card is partly visible on a 360-point screen.
          <View className="w-[152px]">
            <ProductCard product={item} />
          </View>
        )}
        // A small window defers the pictures that the shopper has not scrolled to.
        initialNumToRender={3}
        windowSize={2}
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-3 px-4"
      />
    </View>
  );
}
