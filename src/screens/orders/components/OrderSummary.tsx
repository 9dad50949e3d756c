import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Button} from '@/components/Button';
import {Card} from '@/components/Card';
import {Notice} from '@/components/Notice';
import {selectIsOffline} from '@/features/connectivity/connectivitySlice';
import {getCollectByDate, isOrderOpen} from '@/features/orders/orderStatus';
import {useAppSelector} from '@/hooks/storeHooks';
import type {Order} from '@/services/generatedApi';
import {formatDate} from '@/utils/dates';
import {formatPesewas} from '@/utils/money';

import {OrderStatusBadge} from './OrderStatusBadge';
import {ReorderButton} from './ReorderButton';

function CollectByNotice({order}: {order: Order}) {
  const {t} = useTranslation();
  const collectByDate = getCollectByDate(order);
  if (!collectByDate) {
    return null;
  }
  const date = formatDate(collectByDate);
  return order.is_overdue ? (
    <Notice tone="warning" message={t('orders.overdueHelp', {date})} />
  ) : (
    <Notice tone="success" message={t('orders.collectBy', {date})} />
  );
}

function MainAction({order}: {order: Order}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOffline = useAppSelector(selectIsOffline);
  return isOrderOpen(order) ? (
    <Button
      icon="ticket-confirmation-outline"
      label={t('orders.pass.show')}
      onPress={() => navigation.navigate('CollectionPass', {orderId: order.id})}
    />
  ) : (
    <>
      {isOffline && <Notice message={t('orders.offlineClosedOrder')} />}
      <ReorderButton order={order} variant="primary" />
    </>
  );
}

export function OrderSummary({order}: {order: Order}) {
  const {t} = useTranslation();
  return (
    <Card className="gap-3 p-4">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <AppText variant="strong" selectable>
          {order.number}
        </AppText>
        <OrderStatusBadge status={order.status} />
      </View>
      <View accessible>
        <AppText variant="label">
          {t(isOrderOpen(order) ? 'checkout.payAtCollection' : 'orders.total')}
        </AppText>
        <AppText variant="total">{formatPesewas(order.subtotal_pesewas)}</AppText>
      </View>
      <CollectByNotice order={order} />
      <MainAction order={order} />
    </Card>
  );
}
