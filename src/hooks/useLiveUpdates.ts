import {useEffect} from 'react';

import {useDeviceServices} from '@/device/DeviceServices';
import {selectIsOffline} from '@/features/connectivity/connectivitySlice';
import {selectPushToken} from '@/features/notifications/installationSlice';
import {handleSocketMessage} from '@/features/notifications/liveUpdates';
import {selectToken} from '@/features/session/sessionSlice';
import {endRevokedSession} from '@/features/session/signOut';
import {openEventSocket} from '@/services/eventSocket';

import {useAppDispatch, useAppSelector} from './storeHooks';
import {useForegroundCount} from './useForegroundCount';

/** Keeps the event socket open while a customer is signed in and online. */
export function useLiveUpdates(): void {
  const dispatch = useAppDispatch();
  const {notifications} = useDeviceServices();
  const token = useAppSelector(selectToken);
  const pushToken = useAppSelector(selectPushToken);
  const isOffline = useAppSelector(selectIsOffline);
  // A suspended app's socket can break without a close event, so each return replaces it.
  const foregroundCount = useForegroundCount();

  useEffect(() => {
    if (token === null || isOffline) {
      return;
    }
    return openEventSocket({
      credentials: {token, push_token: pushToken},
      onMessage: message => dispatch(handleSocketMessage(message, notifications)),
      onSessionEnd: () => dispatch(endRevokedSession(token)),
    });
  }, [dispatch, notifications, token, pushToken, isOffline, foregroundCount]);
}
