import {useTranslation} from 'react-i18next';

import {EmptyState} from '@/components/EmptyState';
import {ProductGrid, ProductGridSkeleton} from '@/components/ProductGrid';
import {QueryView} from '@/components/QueryView';
import {useOpenShop} from '@/hooks/useOpenShop';
import {useListProductPagesInfiniteQuery} from '@/services/catalogApi';
import {flattenPages} from '@/services/pagination';

export function SearchResults({searchText}: {searchText: string}) {
  const {t} = useTranslation();
  const openShop = useOpenShop();
  const query = useListProductPagesInfiniteQuery({q: searchText});

  return (
    <QueryView query={query} skeleton={<ProductGridSkeleton />}>
      {data => {
        const products = flattenPages(data);
        return products.length === 0 ? (
          <EmptyState
            icon="magnify-close"
            title={t('shop.noMatchesTitle')}
            help={t('shop.noMatchesHelp')}
            action={{label: t('shop.backToShop'), onPress: openShop}}
          />
        ) : (
          <ProductGrid products={products} query={query} />
        );
      }}
    </QueryView>
  );
}
