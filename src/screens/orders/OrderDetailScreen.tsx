import {useTranslation} from 'react-i18next';

import {QueryView} from '@/components/QueryView';
import {Screen} from '@/components/Screen';
import {ScrollContent} from '@/components/ScrollContent';
import {Section} from '@/components/Section';
import {SignInGate} from '@/components/SignInGate';
import {CardListSkeleton} from '@/components/Skeleton';
import {useRefreshControl} from '@/hooks/useRefreshControl';
import type {ScreenProps} from '@/screens/ScreenProps';
import {useGetOrderQuery} from '@/services/ordersApi';

import {OrderCollection} from './components/OrderCollection';
import {OrderLines} from './components/OrderLines';
import {OrderSummary} from './components/OrderSummary';
import {OrderTimeline} from './components/OrderTimeline';

function OrderDetails({orderId}: {orderId: string}) {
  const {t} = useTranslation();
  const query = useGetOrderQuery({orderId});
  const refreshControl = useRefreshControl(query.refetch);
  return (
    <QueryView query={query} skeleton={<CardListSkeleton cardClassName="h-36" />}>
      {order => (
        <ScrollContent refreshControl={refreshControl}>
          <OrderSummary order={order} />
          <Section title={t('orders.progress')}>
            <OrderTimeline order={order} />
          </Section>
          <Section title={t('orders.items')}>
            <OrderLines lines={order.lines} />
          </Section>
          <Section title={t('orders.collection')}>
            <OrderCollection order={order} />
          </Section>
        </ScrollContent>
      )}
    </QueryView>
  );
}

export function OrderDetailScreen({route}: ScreenProps<'OrderDetail'>) {
  const {t} = useTranslation();
  return (
    <Screen header={t('orders.detailTitle')}>
      <SignInGate>
        <OrderDetails orderId={route.params.orderId} />
      </SignInGate>
    </Screen>
  );
}
