import {useCallback, useEffect, useState} from 'react';

import {useDeviceServices} from '@/device/DeviceServices';
import {
  recordPermissionRequest,
  selectHasRequestedPermission,
} from '@/features/notifications/installationSlice';
import {useGetProfileQuery} from '@/services/accountApi';

import {useAppDispatch, useAppSelector} from './storeHooks';
import {useForegroundCount} from './useForegroundCount';

type Permission = 'granted' | 'denied' | 'undetermined';

type PermissionState = {
  /** null until the phone has answered. */
  permission: Permission | null;
  requestPermission: () => Promise<void>;
};

/** Reads the phone's permission on mount, after the prompt and on return to the foreground. */
export function useNotificationPermission(): PermissionState {
  const dispatch = useAppDispatch();
  const {notifications} = useDeviceServices();
  const hasRequested = useAppSelector(selectHasRequestedPermission);
  const foregroundCount = useForegroundCount();
  const [permission, setPermission] = useState<Permission | null>(null);

  useEffect(() => {
    const missingPermission = hasRequested ? 'denied' : 'undetermined';
    notifications
      .hasPermission()
      .then(isGranted => setPermission(isGranted ? 'granted' : missingPermission));
  }, [notifications, hasRequested, foregroundCount]);

  const requestPermission = useCallback(async () => {
    await notifications.requestPermission();
    dispatch(recordPermissionRequest());
  }, [dispatch, notifications]);

  return {permission, requestPermission};
}

/** Shows the permission prompt, unless it was shown before or notifications are switched off. */
export function useFirstPermissionRequest(): void {
  const {permission, requestPermission} = useNotificationPermission();
  const {data: profile} = useGetProfileQuery();
  const shouldRequest = permission === 'undetermined' && profile?.notify === true;

  useEffect(() => {
    if (shouldRequest) {
      requestPermission();
    }
  }, [shouldRequest, requestPermission]);
}
