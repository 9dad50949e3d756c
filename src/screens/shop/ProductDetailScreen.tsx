import {useTranslation} from 'react-i18next';

import {QueryView} from '@/components/QueryView';
import {Screen} from '@/components/Screen';
import {DetailSkeleton} from '@/components/Skeleton';
import {selectCachedProducts} from '@/features/responseCache/cachedProducts';
import {useAppSelector} from '@/hooks/storeHooks';
import type {ScreenProps} from '@/screens/ScreenProps';
import {useGetProductQuery} from '@/services/catalogApi';

import {ProductDetails} from './components/ProductDetails';

export function ProductDetailScreen({route}: ScreenProps<'ProductDetail'>) {
  const {t} = useTranslation();
  const {productId} = route.params;
  const query = useGetProductQuery({productId});
  // The most recent copy is the one in the list that led here, until the detail response arrives.
  const latestProduct = useAppSelector(state => selectCachedProducts(state).get(productId));
  const currentData = latestProduct ?? query.currentData;

  return (
    <Screen header={t('shop.productTitle')}>
      <QueryView
        query={{...query, currentData}}
        skeleton={<DetailSkeleton heroClassName="aspect-square" />}>
        {product => (
          <ProductDetails
            key={product.id}
            product={product}
            bundles={query.currentData?.bundles ?? []}
          />
        )}
      </QueryView>
    </Screen>
  );
}
