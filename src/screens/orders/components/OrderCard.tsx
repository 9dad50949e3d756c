import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {PressableCard} from '@/components/Card';
import {IconTile} from '@/components/IconTile';
import {getCollectByDate} from '@/features/orders/orderStatus';
import type {Order} from '@/services/generatedApi';
import {formatDate} from '@/utils/dates';
import {formatPesewas} from '@/utils/money';

import {ORDER_STATUS_STYLES} from '../orderStatusStyles';
import {OrderStatusBadge} from './OrderStatusBadge';

export function OrderCard({order}: {order: Order}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const collectByDate = getCollectByDate(order);
  return (
    <PressableCard
      className="flex-row gap-3 p-4"
      onPress={() => navigation.navigate('OrderDetail', {orderId: order.id})}>
      <IconTile {...ORDER_STATUS_STYLES[order.status]} />
      <View className="flex-1 gap-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <AppText variant="strong">{order.number}</AppText>
          <AppText variant="supporting">{formatDate(order.created_at)}</AppText>
        </View>
        <AppText variant="supporting" numberOfLines={1}>
          {order.lines.map(line => line.name_snapshot).join(', ')}
        </AppText>
        {collectByDate ? (
          <AppText variant="chip" color={order.is_overdue ? 'warning' : 'foreground'}>
            {t(order.is_overdue ? 'orders.overdue' : 'orders.collectBy', {
              date: formatDate(collectByDate),
            })}
          </AppText>
        ) : null}
        <View className="mt-1 flex-row flex-wrap items-center justify-between gap-2">
          <OrderStatusBadge status={order.status} />
          <AppText variant="price">{formatPesewas(order.subtotal_pesewas)}</AppText>
        </View>
      </View>
    </PressableCard>
  );
}
