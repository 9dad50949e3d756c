import {useTranslation} from 'react-i18next';

import {EmptyState} from '@/components/EmptyState';
import {ProductGrid, ProductGridSkeleton} from '@/components/ProductGrid';
import {QueryView} from '@/components/QueryView';
import {Screen} from '@/components/Screen';
import {SignInGate} from '@/components/SignInGate';
import {useOpenShop} from '@/hooks/useOpenShop';
import {useListFavouritesQuery} from '@/services/favouritesApi';

function FavouriteList() {
  const {t} = useTranslation();
  const openShop = useOpenShop();
  const query = useListFavouritesQuery();
  return (
    <QueryView query={query} skeleton={<ProductGridSkeleton />}>
      {products =>
        products.length === 0 ? (
          <EmptyState
            icon="heart-outline"
            title={t('account.favourites.emptyTitle')}
            help={t('account.favourites.emptyHelp')}
            action={{label: t('common.tabs.shop'), onPress: openShop}}
          />
        ) : (
          <ProductGrid products={products} query={query} />
        )
      }
    </QueryView>
  );
}

export function FavouritesScreen() {
  const {t} = useTranslation();
  return (
    <Screen header={t('account.favourites.title')}>
      <SignInGate>
        <FavouriteList />
      </SignInGate>
    </Screen>
  );
}
