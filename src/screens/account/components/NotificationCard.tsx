import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {PressableCard} from '@/components/Card';
import type {IconName} from '@/components/Icon';
import {IconTile} from '@/components/IconTile';
import {useOpenNotificationSubject} from '@/hooks/useOpenNotificationSubject';
import {ORDER_STATUS_STYLES} from '@/screens/orders/orderStatusStyles';
import type {Notification, NotificationKind} from '@/services/generatedApi';
import type {Tone} from '@/theme/tones';
import {formatDateTime} from '@/utils/dates';

const KIND_STYLES: Record<NotificationKind, {icon: IconName; tone: Tone}> = {
  order_confirmed: ORDER_STATUS_STYLES.confirmed,
  order_ready: ORDER_STATUS_STYLES.ready_for_collection,
  order_collected: ORDER_STATUS_STYLES.collected,
  order_cancelled: ORDER_STATUS_STYLES.cancelled,
  collection_reminder: {icon: 'clock-alert-outline', tone: 'warning'},
  design_request_answered: {icon: 'message-text-outline', tone: 'accent-text'},
  back_in_stock: {icon: 'heart-outline', tone: 'accent-text'},
  price_drop: {icon: 'tag-arrow-down-outline', tone: 'accent-text'},
  favourites_updated: {icon: 'heart-multiple-outline', tone: 'accent-text'},
};

export function NotificationCard({notification}: {notification: Notification}) {
  const openSubject = useOpenNotificationSubject();
  return (
    <PressableCard className="flex-row gap-3 p-4" onPress={() => openSubject(notification)}>
      <IconTile {...KIND_STYLES[notification.kind]} />
      <View className="flex-1 gap-1">
        <AppText variant="strong">{notification.title}</AppText>
        <AppText>{notification.body}</AppText>
        <AppText variant="supporting">{formatDateTime(notification.created_at)}</AppText>
      </View>
    </PressableCard>
  );
}
