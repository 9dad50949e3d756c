import type {DeviceNotification, NotificationData} from '@/device/NotificationService';
import type {Notification} from '@/services/generatedApi';

export function buildDeviceNotification(notification: Notification): DeviceNotification {
  const {id, title, body, subject_type, subject_id} = notification;
  return {id, title, body, data: {subject_type, subject_id: subject_id ?? ''}};
}

/** Returns the screen that a notification opens. An unknown subject opens the list. */
export function getSubjectRoute({subject_type, subject_id}: NotificationData) {
  const subjectId = String(subject_id);
  switch (subject_type) {
    case 'order':
      return {screen: 'OrderDetail', params: {orderId: subjectId}} as const;
    case 'design_request':
      return {screen: 'MyRequests', params: {requestId: subjectId}} as const;
    case 'product':
      return {screen: 'ProductDetail', params: {productId: subjectId}} as const;
    case 'favourites':
      return {screen: 'Favourites'} as const;
    default:
      return {screen: 'Notifications'} as const;
  }
}
