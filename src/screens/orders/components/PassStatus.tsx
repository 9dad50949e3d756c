import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Icon} from '@/components/Icon';
import type {StatusMessageProps} from '@/components/StatusMessage';
import {selectIsOffline} from '@/features/connectivity/connectivitySlice';
import {getCollectByDate} from '@/features/orders/orderStatus';
import {useAppSelector} from '@/hooks/storeHooks';
import type {Order} from '@/services/generatedApi';
import {TINT_CLASSES} from '@/theme/tones';
import {formatDate} from '@/utils/dates';

function StatusRow({icon, tone, title, help}: Required<StatusMessageProps>) {
  return (
    <View accessible className={`flex-row items-center gap-3 px-5 py-3 ${TINT_CLASSES[tone]}`}>
      <Icon name={icon} size={24} color={tone} />
      <View className="flex-1">
        <AppText variant="strong" color={tone}>
          {title}
        </AppText>
        <AppText variant="supporting" color={tone}>
          {help}
        </AppText>
      </View>
    </View>
  );
}

/** Tells the holder of an open order's pass whether the order can be collected now. */
export function PassStatus({order}: {order: Order}) {
  const {t} = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  const collectByDate = getCollectByDate(order);
  const status = t(`orders.status.${order.status}`);

  if (!collectByDate) {
    return (
      <StatusRow
        icon="clock-outline"
        tone="warning"
        title={t('orders.pass.notReady', {status})}
        help={t(isOffline ? 'orders.pass.notReadyOfflineHelp' : 'orders.pass.notReadyHelp')}
      />
    );
  }
  if (order.is_overdue) {
    const help = t('orders.overdueHelp', {date: formatDate(collectByDate)});
    return (
      <StatusRow icon="alert-outline" tone="warning" title={t('orders.pass.overdue')} help={help} />
    );
  }
  return (
    <StatusRow
      icon="check-circle-outline"
      tone="success"
      title={status}
      help={t('orders.pass.readyHelp')}
    />
  );
}
