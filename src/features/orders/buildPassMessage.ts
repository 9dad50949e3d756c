import {t} from 'i18next';

import type {Order, OrderLine} from '@/services/generatedApi';
import {formatDate} from '@/utils/dates';
import {formatDimensions} from '@/utils/dimensions';
import {formatPesewas} from '@/utils/money';
import {formatPhone} from '@/utils/phone';

import {getCollectByDate} from './orderStatus';

function formatOrderLine({name_snapshot: name, qty, product}: OrderLine): string {
  const dimensions = formatDimensions(product);
  return dimensions
    ? t('orders.message.itemWithSize', {qty, name, dimensions})
    : t('orders.message.item', {qty, name});
}

function formatReadiness(order: Order): string {
  const collectByDate = getCollectByDate(order);
  if (!collectByDate) {
    return t('orders.message.notReady');
  }
  const date = formatDate(collectByDate);
  return t(order.is_overdue ? 'orders.message.overdue' : 'orders.message.ready', {date});
}

/** Returns the collection pass as plain text, for a collector who does not have the app. */
export function buildPassMessage(order: Order): string {
  const {showroom, collector_name: collectorName} = order;
  const paragraphs = [
    [
      t('orders.message.title', {number: order.number}),
      t('orders.message.code', {code: order.collection_code}),
      t('orders.message.amountDue', {amount: formatPesewas(order.subtotal_pesewas)}),
      collectorName && t('orders.message.collector', {name: collectorName}),
      formatReadiness(order),
    ],
    [
      showroom.name,
      showroom.address_line,
      showroom.hours,
      showroom.phone && formatPhone(showroom.phone),
    ],
    order.lines.map(formatOrderLine),
  ];
  return paragraphs.map(lines => lines.filter(Boolean).join('\n')).join('\n\n');
}
