import {useTranslation} from 'react-i18next';

import {Badge} from '@/components/Badge';
import type {OrderStatus} from '@/services/generatedApi';

import {ORDER_STATUS_STYLES} from '../orderStatusStyles';

export function OrderStatusBadge({status}: {status: OrderStatus}) {
  const {t} = useTranslation();
  return <Badge label={t(`orders.status.${status}`)} tone={ORDER_STATUS_STYLES[status].tone} />;
}
