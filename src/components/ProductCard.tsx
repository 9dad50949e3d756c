import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {View} from 'react-native';

import type {Product} from '@/services/generatedApi';
import {formatPesewas} from '@/utils/money';

import {AppText} from './AppText';
import {AvailabilityBadge} from './AvailabilityBadge';
import {PressableCard} from './Card';
import {FavouriteButton} from './FavouriteButton';
import {RemoteImage} from './RemoteImage';

export const ProductCard = memo(({product}: {product: Product}) => {
  const navigation = useNavigation();
  return (
    <View className="grow">
      <PressableCard
        className="grow"
        onPress={() => navigation.navigate('ProductDetail', {productId: product.id})}>
        <RemoteImage url={product.thumbnail_url} className="aspect-square w-full" />
        <View className="grow gap-1.5 p-3">
          <AppText variant="strong" numberOfLines={2} className="grow">
            {product.name}
          </AppText>
          <AppText variant="price">{formatPesewas(product.price_pesewas)}</AppText>
          <AvailabilityBadge product={product} />
        </View>
      </PressableCard>
      <FavouriteButton product={product} />
    </View>
  );
});
