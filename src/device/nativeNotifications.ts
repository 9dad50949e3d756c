import notifee, {
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
} from '@notifee/react-native';
import {t} from 'i18next';
import {Linking, Platform} from 'react-native';

import {lightPalette} from '@/theme/palettes';

import {createPressEmitter} from './createPressEmitter';
import type {DeviceNotification, NotificationService} from './NotificationService';

const CHANNEL_ID = 'updates';

async function hasPermission(): Promise<boolean> {
  const {authorizationStatus} = await notifee.getNotificationSettings();
  const isAuthorized = authorizationStatus >= AuthorizationStatus.AUTHORIZED;
  return isAuthorized && !(await notifee.isChannelBlocked(CHANNEL_ID));
}

async function requestPermission(): Promise<void> {
  await notifee.requestPermission();
}

function openSettings(): Promise<void> {
  return Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings();
}

/** notifee parses a notification's text as HTML on Android. */
function escapeText(text: string): string {
  return Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/\n/g, '<br>')
    : text;
}

async function displayNotification({id, title, body, data}: DeviceNotification): Promise<void> {
  if (!(await hasPermission())) {
    return;
  }
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: t('account.notifications.channelName'),
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  await notifee.displayNotification({
    id,
    title: escapeText(title),
    body: escapeText(body),
    data,
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'ic_notification',
      color: lightPalette.accent,
      style: {type: AndroidStyle.BIGTEXT, text: escapeText(body)},
      // Without this action, a press does not open the app.
      pressAction: {id: 'default'},
    },
    ios: {sound: 'default'},
  });
}

/** Call once as the bundle loads: notifee needs its background handler before React mounts. */
export function createNativeNotifications(): NotificationService {
  const pressEmitter = createPressEmitter();
  // The press that starts the app can arrive both as an event and as the initial notification.
  const pressedIds = new Set<string>();

  function handlePress(notification: Notification | undefined) {
    if (notification?.id && !pressedIds.has(notification.id)) {
      pressedIds.add(notification.id);
      pressEmitter.emitPress(notification.data ?? {});
    }
  }

  async function handleEvent({type, detail}: Event) {
    if (type === EventType.PRESS) {
      handlePress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    hasPermission,
    requestPermission,
    openSettings,
    displayNotification,
    clearNotifications: () => notifee.cancelDisplayedNotifications(),
    subscribeToPresses(listener) {
      notifee.getInitialNotification().then(initial => handlePress(initial?.notification));
      return pressEmitter.subscribeToPresses(listener);
    },
  };
}
