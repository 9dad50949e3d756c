import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Icon} from '@/components/Icon';
import {getCollectByDate} from '@/features/orders/orderStatus';
import type {Order} from '@/services/generatedApi';
import {formatDate} from '@/utils/dates';
import {formatPesewas} from '@/utils/money';

import {CollectionCode} from './CollectionCode';
import {CollectorRow} from './CollectorRow';
import {PassStatus} from './PassStatus';
import {ShowroomContact} from './ShowroomContact';

const DASH_COUNT = 22;
const NOTCH_CLASSES = 'h-6 w-6 rounded-full border border-outline bg-canvas';

function PassHeader({orderNumber}: {orderNumber: string}) {
  const {t} = useTranslation();
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2 rounded-t-bar bg-accent px-5 py-4">
      <View className="flex-row items-center gap-2">
        <Icon name="ticket-confirmation" size={24} color="on-accent" />
        <AppText variant="amount" color="on-accent">
          {t('common.appName')}
        </AppText>
      </View>
      <View accessible>
        <AppText variant="label" color="on-accent">
          {t('checkout.orderNumber')}
        </AppText>
        <AppText variant="count" color="on-accent" selectable>
          {orderNumber}
        </AppText>
      </View>
    </View>
  );
}

/** A dashed line between two half-circle notches. */
function Perforation() {
  return (
    <View aria-hidden className="flex-row items-center gap-2 overflow-hidden bg-surface">
      <View className={`-ml-3 ${NOTCH_CLASSES}`} />
      <View className="flex-1 flex-row gap-1.5">
        {Array.from({length: DASH_COUNT}, (_, index) => (
          <View key={index} className="h-0.5 flex-1 rounded-full bg-outline" />
        ))}
      </View>
      <View className={`-mr-3 ${NOTCH_CLASSES}`} />
    </View>
  );
}

function PassField({label, value}: {label: string; value: string}) {
  return (
    <View accessible className="gap-0.5">
      <AppText variant="label">{label}</AppText>
      <AppText variant="amount">{value}</AppText>
    </View>
  );
}

export function PassTicket({order}: {order: Order}) {
  const {t} = useTranslation();
  const collectByDate = getCollectByDate(order);
  return (
    <View>
      <PassHeader orderNumber={order.number} />
      <View className="border-x border-outline bg-surface">
        <PassStatus order={order} />
        <View className="gap-2 px-4 pb-2 pt-4">
          <CollectionCode code={order.collection_code} />
          <AppText variant="supporting" className="text-center">
            {t('orders.pass.codeHelp')}
          </AppText>
        </View>
      </View>
      <Perforation />
      <View className="rounded-b-bar border-x border-b border-outline bg-surface pb-1">
        <View className="flex-row flex-wrap justify-between gap-3 px-4 pb-4 pt-2">
          <PassField
            label={t('orders.pass.amountDue')}
            value={formatPesewas(order.subtotal_pesewas)}
          />
          {collectByDate ? (
            <PassField label={t('orders.pass.collectBy')} value={formatDate(collectByDate)} />
          ) : null}
        </View>
        <View className="border-y border-outline">
          <ShowroomContact showroom={order.showroom} />
        </View>
        <CollectorRow order={order} />
      </View>
    </View>
  );
}
