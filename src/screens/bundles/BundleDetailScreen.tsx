import {useTranslation} from 'react-i18next';

import {QueryView} from '@/components/QueryView';
import {Screen} from '@/components/Screen';
import {DetailSkeleton} from '@/components/Skeleton';
import type {ScreenProps} from '@/screens/ScreenProps';
import {useGetBundleQuery} from '@/services/catalogApi';

import {BundleDetails} from './components/BundleDetails';

export function BundleDetailScreen({route}: ScreenProps<'BundleDetail'>) {
  const {t} = useTranslation();
  const query = useGetBundleQuery({bundleId: route.params.bundleId});
  return (
    <Screen header={t('bundles.detailTitle')}>
      <QueryView query={query} skeleton={<DetailSkeleton heroClassName="aspect-[4/3]" />}>
        {bundle => <BundleDetails bundle={bundle} />}
      </QueryView>
    </Screen>
  );
}
