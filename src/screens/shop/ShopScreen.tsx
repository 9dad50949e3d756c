import {useTranslation} from 'react-i18next';

import {EmptyState} from '@/components/EmptyState';
import {QueryView} from '@/components/QueryView';
import {Screen} from '@/components/Screen';
import {ScrollContent} from '@/components/ScrollContent';
import {useRefreshControl} from '@/hooks/useRefreshControl';
import {
  useListBundlesQuery,
  useListCategoriesQuery,
  useListProductsQuery,
} from '@/services/catalogApi';

import {CategoryGrid} from './components/CategoryGrid';
import {FeaturedBundle, FeaturedBundleSkeleton} from './components/FeaturedBundle';
import {NewArrivals} from './components/NewArrivals';
import {ShopHeader} from './components/ShopHeader';
import {ShopSkeleton} from './components/ShopSkeleton';

const NEW_ARRIVAL_COUNT = 8;

export function ShopScreen() {
  const {t} = useTranslation();
  const categoriesQuery = useListCategoriesQuery();
  const bundlesQuery = useListBundlesQuery();
  const arrivalsQuery = useListProductsQuery({sort: 'newest', limit: NEW_ARRIVAL_COUNT});
  const refetch = () =>
    Promise.all([categoriesQuery.refetch(), bundlesQuery.refetch(), arrivalsQuery.refetch()]);
  const refreshControl = useRefreshControl(refetch);
  const featuredBundle = bundlesQuery.data?.[0];
  const newArrivals = arrivalsQuery.data?.items ?? [];

  return (
    <Screen header={<ShopHeader />}>
      <QueryView query={{...categoriesQuery, refetch}} skeleton={<ShopSkeleton />}>
        {categories =>
          categories.length === 0 ? (
            <EmptyState
              icon="storefront-outline"
              title={t('shop.emptyTitle')}
              help={t('shop.emptyHelp')}
              action={{label: t('common.retry'), onPress: refetch}}
            />
          ) : (
            <ScrollContent refreshControl={refreshControl}>
              {bundlesQuery.isLoading && <FeaturedBundleSkeleton />}
              {featuredBundle && <FeaturedBundle bundle={featuredBundle} />}
              <CategoryGrid categories={categories} />
              {newArrivals.length > 0 && <NewArrivals products={newArrivals} />}
            </ScrollContent>
          )
        }
      </QueryView>
    </Screen>
  );
}
