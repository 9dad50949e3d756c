import {useTranslation} from 'react-i18next';

import {DetailRow} from '@/components/DetailRow';
import {DividedCard} from '@/components/DividedCard';
import {isOrderOpen} from '@/features/orders/orderStatus';
import type {Order} from '@/services/generatedApi';

import {CollectorRow} from './CollectorRow';
import {ShowroomContact} from './ShowroomContact';

export function OrderCollection({order}: {order: Order}) {
  const {t} = useTranslation();
  return (
    <DividedCard>
      <ShowroomContact showroom={order.showroom} />
      {isOrderOpen(order) || order.collector_name ? <CollectorRow order={order} /> : null}
      {order.note ? (
        <DetailRow icon="note-text-outline" label={t('orders.note')} value={order.note} />
      ) : null}
    </DividedCard>
  );
}
