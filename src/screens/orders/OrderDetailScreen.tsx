import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Notice} from '@/components/Notice';
import {Screen} from '@/components/Screen';
import {ScrollContent} from '@/components/ScrollContent';
import {Section} from '@/components/Section';
import {SignInGate} from '@/components/SignInGate';
import {CardListSkeleton} from '@/components/Skeleton';
import {selectIsOffline} from '@/features/connectivity/connectivitySlice';
import {isOrderOpen} from '@/features/orders/orderStatus';
import {useAppSelector} from '@/hooks/storeHooks';
import type {ScreenProps} from '@/screens/ScreenProps';
import type {Order} from '@/services/generatedApi';

import {OrderCancellation} from './components/OrderCancellation';
import {OrderCollection} from './components/OrderCollection';
import {OrderLines} from './components/OrderLines';
import {OrderQueryView} from './components/OrderQueryView';
import {OrderSummary} from './components/OrderSummary';
import {OrderTimeline} from './components/OrderTimeline';
import {ReorderButton} from './components/ReorderButton';

function OpenOrderActions({order}: {order: Order}) {
  const {t} = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  return (
    <View className="gap-3">
      {isOffline && <Notice message={t('orders.offlineOpenOrder')} />}
      <ReorderButton order={order} variant="outline" />
      <OrderCancellation order={order} />
    </View>
  );
}

export function OrderDetailScreen({route}: ScreenProps<'OrderDetail'>) {
  const {t} = useTranslation();
  return (
    <Screen header={t('orders.detailTitle')}>
      <SignInGate>
        <OrderQueryView
          orderId={route.params.orderId}
          skeleton={<CardListSkeleton cardClassName="h-36" />}>
          {(order, refreshControl) => (
            // A notification or a link can put another order on this screen.
            <ScrollContent key={order.id} refreshControl={refreshControl}>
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
              {isOrderOpen(order) && <OpenOrderActions order={order} />}
            </ScrollContent>
          )}
        </OrderQueryView>
      </SignInGate>
    </Screen>
  );
}
