import {useTranslation} from 'react-i18next';

import {CardList} from '@/components/CardList';
import {EmptyState} from '@/components/EmptyState';
import {QueryView} from '@/components/QueryView';
import {Screen} from '@/components/Screen';
import {CoverListSkeleton} from '@/components/Skeleton';
import {useOpenShop} from '@/hooks/useOpenShop';
import {useListBundlesQuery} from '@/services/catalogApi';

import {BundleCard} from './components/BundleCard';

export function BundlesScreen() {
  const {t} = useTranslation();
  const openShop = useOpenShop();
  const query = useListBundlesQuery();
  return (
    <Screen header={t('bundles.title')}>
      <QueryView query={query} skeleton={<CoverListSkeleton />}>
        {bundles =>
          bundles.length === 0 ? (
            <EmptyState
              icon="sofa-outline"
              title={t('bundles.emptyTitle')}
              help={t('bundles.emptyHelp')}
              action={{label: t('common.tabs.shop'), onPress: openShop}}
            />
          ) : (
            <CardList
              items={bundles}
              query={query}
              renderCard={bundle => <BundleCard bundle={bundle} />}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
