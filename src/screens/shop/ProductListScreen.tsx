import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {EmptyState} from '@/components/EmptyState';
import {ProductGrid, ProductGridSkeleton} from '@/components/ProductGrid';
import {QueryView} from '@/components/QueryView';
import {Screen} from '@/components/Screen';
import {useOpenShop} from '@/hooks/useOpenShop';
import type {ScreenProps} from '@/screens/ScreenProps';
import {useListProductPagesInfiniteQuery} from '@/services/catalogApi';
import type {ProductSort} from '@/services/generatedApi';
import {flattenPages} from '@/services/pagination';

import {SortChips} from './components/SortChips';

export function ProductListScreen({route}: ScreenProps<'ProductList'>) {
  const {t} = useTranslation();
  const openShop = useOpenShop();
  const [sort, setSort] = useState<ProductSort>('newest');
  const query = useListProductPagesInfiniteQuery({category: route.params.categorySlug, sort});

  return (
    <Screen header={route.params.title}>
      <SortChips selectedSort={sort} onSelect={setSort} />
      <QueryView query={query} skeleton={<ProductGridSkeleton />}>
        {data => {
          const products = flattenPages(data);
          return products.length === 0 ? (
            <EmptyState
              icon="package-variant"
              title={t('shop.emptyTitle')}
              help={t('shop.emptyHelp')}
              action={{label: t('shop.backToShop'), onPress: openShop}}
            />
          ) : (
            <ProductGrid key={sort} products={products} query={query} />
          );
        }}
      </QueryView>
    </Screen>
  );
}
