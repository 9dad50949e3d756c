import {useEffect} from 'react';

import {useDeviceServices} from '@/device/DeviceServices';
import {selectIsSignedIn} from '@/features/session/sessionSlice';

import {useAppSelector} from './storeHooks';
import {useOpenNotificationSubject} from './useOpenNotificationSubject';

/** Opens the subject of a pressed notification, and clears the tray when a session ends. */
export function useDeviceNotifications(): void {
  const {notifications} = useDeviceServices();
  const openSubject = useOpenNotificationSubject();
  const isSignedIn = useAppSelector(selectIsSignedIn);

  useEffect(() => notifications.subscribeToPresses(openSubject), [notifications, openSubject]);

  useEffect(() => {
    if (!isSignedIn) {
      notifications.clearNotifications();
    }
  }, [notifications, isSignedIn]);
}
