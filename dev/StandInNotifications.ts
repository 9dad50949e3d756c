import AsyncStorage from '@react-native-async-storage/async-storage';

import {createPressEmitter} from '@/device/createPressEmitter';
import type {DeviceNotification, NotificationService} from '@/device/NotificationService';

// The permission is stored because a phone keeps it when the app restarts.
const PERMISSION_KEY = 'standIn:notificationPermission';

/** The phone's notification tray. Its user accepts the first permission prompt. */
export class StandInNotifications implements NotificationService {
  displayedNotifications: DeviceNotification[] = [];
  onChange?: () => void;
  private readonly pressEmitter = createPressEmitter();

  subscribeToPresses = this.pressEmitter.subscribeToPresses;

  async hasPermission(): Promise<boolean> {
    return (await AsyncStorage.getItem(PERMISSION_KEY)) === 'granted';
  }

  async requestPermission(): Promise<void> {
    if ((await AsyncStorage.getItem(PERMISSION_KEY)) === null) {
      await this.setPermission('granted');
    }
  }

  async openSettings(): Promise<void> {
    await this.setPermission('granted');
  }

  async displayNotification(notification: DeviceNotification): Promise<void> {
    if (await this.hasPermission()) {
      this.setDisplayedNotifications([...this.displayedNotifications, notification]);
    }
  }

  async clearNotifications(): Promise<void> {
    this.setDisplayedNotifications([]);
  }

  setPermission(permission: 'granted' | 'denied'): Promise<void> {
    return AsyncStorage.setItem(PERMISSION_KEY, permission);
  }

  pressNotification({id, data}: DeviceNotification): void {
    this.setDisplayedNotifications(this.displayedNotifications.filter(other => other.id !== id));
    this.pressEmitter.emitPress(data);
  }

  private setDisplayedNotifications(notifications: DeviceNotification[]): void {
    this.displayedNotifications = notifications;
    this.onChange?.();
  }
}
