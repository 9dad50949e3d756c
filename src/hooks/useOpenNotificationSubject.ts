import {useCallback} from 'react';

import type {NotificationData} from '@/device/NotificationService';
import {getSubjectRoute} from '@/features/notifications/notificationSubject';

import {useOpenInAccountTab} from './useOpenInAccountTab';

/** Returns a function that opens a notification's subject in the Account tab, from any screen. */
export function useOpenNotificationSubject(): (data: NotificationData) => void {
  const openInAccountTab = useOpenInAccountTab();
  return useCallback(data => openInAccountTab(getSubjectRoute(data)), [openInAccountTab]);
}
