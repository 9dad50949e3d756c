import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Card} from '@/components/Card';
import type {Order} from '@/services/generatedApi';
import {formatPesewas} from '@/utils/money';

import {OrderStatusBadge} from './OrderStatusBadge';

export function OrderSummary({order}: {order: Order}) {
  const {t} = useTranslation();
  const isOpen = order.status !== 'collected' && order.status !== 'cancelled';
  return (
    <Card className="gap-3 p-4">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <AppText variant="strong" selectable>
          {order.number}
        </AppText>
        <OrderStatusBadge status={order.status} />
      </View>
      <View>
        <AppText variant="label">{t(isOpen ? 'checkout.payAtCollection' : 'orders.total')}</AppText>
        <AppText variant="total">{formatPesewas(order.subtotal_pesewas)}</AppText>
      </View>
    </Card>
  );
}
