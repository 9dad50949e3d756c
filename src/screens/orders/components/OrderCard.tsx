import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {PressableCard} from '@/components/Card';
import {Icon} from '@/components/Icon';
import {RemoteImage} from '@/components/RemoteImage';
import {getCollectByDate} from '@/features/orders/orderStatus';
import type {Order} from '@/services/generatedApi';
import {formatDate} from '@/utils/dates';
import {formatPesewas} from '@/utils/money';

import {OrderStatusBadge} from './OrderStatusBadge';

export function OrderCard({order}: {order: Order}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const collectByDate = getCollectByDate(order);
  return (
    <PressableCard onPress={() => navigation.navigate('OrderDetail', {orderId: order.id})}>
      <View className="flex-row flex-wrap items-center justify-between gap-2 px-3 pt-3">
        <OrderStatusBadge status={order.status} />
        <AppText variant="supporting">{formatDate(order.created_at)}</AppText>
      </View>
      <View className="flex-row items-center gap-3 p-3">
        <RemoteImage
          url={order.lines[0]?.product.thumbnail_url ?? null}
          className="h-[72px] w-[72px] rounded-field"
        />
        <View className="flex-1 gap-1">
          <AppText variant="strong">{order.number}</AppText>
          <AppText variant="supporting" numberOfLines={1}>
            {order.lines.map(line => line.name_snapshot).join(', ')}
          </AppText>
          <AppText variant="price">{formatPesewas(order.subtotal_pesewas)}</AppText>
        </View>
        <Icon name="chevron-right" color="muted" />
      </View>
      {collectByDate ? (
        <View className="border-t border-outline p-3">
          <AppText variant="chip" color={order.is_overdue ? 'warning' : 'foreground'}>
            {t(order.is_overdue ? 'orders.overdue' : 'orders.collectBy', {
              date: formatDate(collectByDate),
            })}
          </AppText>
        </View>
      ) : null}
    </PressableCard>
  );
}
