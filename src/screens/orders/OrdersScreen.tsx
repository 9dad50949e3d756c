import {useTranslation} from 'react-i18next';

import {CardList} from '@/components/CardList';
import {EmptyState} from '@/components/EmptyState';
import {QueryView} from '@/components/QueryView';
import {Screen} from '@/components/Screen';
import {SignInGate} from '@/components/SignInGate';
import {CardListSkeleton} from '@/components/Skeleton';
import {selectOrderList} from '@/features/orders/ordersSlice';
import {useAppSelector} from '@/hooks/storeHooks';
import {useOpenShop} from '@/hooks/useOpenShop';
import {useListOrderPagesInfiniteQuery} from '@/services/ordersApi';

import {OrderCard} from './components/OrderCard';

function OrderList() {
  const {t} = useTranslation();
  const openShop = useOpenShop();
  const query = useListOrderPagesInfiniteQuery();
  const currentData = useAppSelector(state => selectOrderList(state, query.currentData));
  return (
    <QueryView query={{...query, currentData}} skeleton={<CardListSkeleton cardClassName="h-32" />}>
      {orders =>
        orders.length === 0 ? (
          <EmptyState
            icon="receipt-text-outline"
            title={t('orders.emptyTitle')}
            help={t('orders.emptyHelp')}
            action={{label: t('common.tabs.shop'), onPress: openShop}}
          />
        ) : (
          <CardList
            items={orders}
            query={query}
            renderCard={order => <OrderCard order={order} />}
          />
        )
      }
    </QueryView>
  );
}

export function OrdersScreen() {
  const {t} = useTranslation();
  return (
    <Screen header={t('orders.title')}>
      <SignInGate>
        <OrderList />
      </SignInGate>
    </Screen>
  );
}
