import {useTranslation} from 'react-i18next';

import {EmptyState} from '@/components/EmptyState';
import {EMPTY_FILTERS} from '@/features/productFilters/productFilters';
import {useOpenShop} from '@/hooks/useOpenShop';

import type {ListControls} from '../useListControls';

type Props = {
  controls: ListControls;
  /** True if only the cached products were examined, so the shop may still have matches. */
  isLocal: boolean;
  onRetry: () => void;
};

export function EmptyResults({controls, isLocal, onRetry}: Props) {
  const {t} = useTranslation();
  const openShop = useOpenShop();
  const shopAction = {label: t('shop.backToShop'), onPress: openShop};
  const retryAction = {label: t('common.retry'), onPress: onRetry};

  if (controls.activeFilterCount > 0) {
    return (
      <EmptyState
        icon="filter-variant-remove"
        title={t('shop.noMatchesTitle')}
        help={t(isLocal ? 'shop.noCachedMatchesHelp' : 'shop.filters.emptyHelp')}
        action={{label: t('shop.filters.clear'), onPress: () => controls.setFilters(EMPTY_FILTERS)}}
      />
    );
  }
  if (controls.queryArgs.q) {
    return (
      <EmptyState
        icon="magnify-close"
        title={t('shop.noMatchesTitle')}
        help={t(isLocal ? 'shop.noCachedMatchesHelp' : 'shop.noMatchesHelp')}
        action={isLocal ? retryAction : shopAction}
      />
    );
  }
  if (isLocal) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        title={t('common.offlineTitle')}
        help={t('shop.noCachedProductsHelp')}
        action={retryAction}
      />
    );
  }
  return (
    <EmptyState
      icon="package-variant"
      title={t('shop.emptyTitle')}
      help={t('shop.emptyHelp')}
      action={shopAction}
    />
  );
}
