import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {DetailRow} from '@/components/DetailRow';
import {DividedCard} from '@/components/DividedCard';
import {ShowroomSummary} from '@/components/ShowroomSummary';
import type {Order} from '@/services/generatedApi';

export function OrderCollection({order}: {order: Order}) {
  const {t} = useTranslation();
  return (
    <DividedCard>
      <View className="p-4">
        <ShowroomSummary showroom={order.showroom} />
      </View>
      {order.collector_name ? (
        <DetailRow
          icon="account-outline"
          label={t('orders.collector')}
          value={order.collector_name}
        />
      ) : null}
      {order.note ? (
        <DetailRow icon="note-text-outline" label={t('orders.note')} value={order.note} />
      ) : null}
    </DividedCard>
  );
}
