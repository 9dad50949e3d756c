import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';

import type {NotificationData} from '@/device/NotificationService';
import {getSubjectRoute} from '@/features/notifications/notificationSubject';

/** Returns a function that opens a notification's subject in the Account tab, from any screen. */
export function useOpenNotificationSubject(): (data: NotificationData) => void {
  const navigation = useNavigation();
  return useCallback(
    data =>
      navigation.navigate(
        'Tabs',
        {screen: 'AccountTab', params: {...getSubjectRoute(data), initial: false}},
        {pop: true},
      ),
    [navigation],
  );
}
