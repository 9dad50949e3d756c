import {useTranslation} from 'react-i18next';

import {EmptyState} from '@/components/EmptyState';
import {useOpenShop} from '@/hooks/useOpenShop';

export function EmptyCart() {
  const {t} = useTranslation();
  const openShop = useOpenShop();
  return (
    <EmptyState
      icon="cart-outline"
      title={t('cart.emptyTitle')}
      help={t('cart.emptyHelp')}
      action={{label: t('common.tabs.shop'), onPress: openShop}}
    />
  );
}
