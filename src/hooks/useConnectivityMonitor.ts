import NetInfo from '@react-native-community/netinfo';
import {useEffect} from 'react';

import {selectIsOffline, setOffline} from '@/features/connectivity/connectivitySlice';
import {baseApi} from '@/services/baseApi';
import {generatedApi} from '@/services/generatedApi';
import {API_URL} from '@/utils/apiUrl';

import {useAppDispatch, useAppSelector} from './storeHooks';

const HEALTH_POLL_INTERVAL_MS = 5000;

NetInfo.configure({
  // The default URL is Google's. The app's own requests test reachability, so the check is off.
  reachabilityUrl: `${API_URL}/health`,
  reachabilityShouldRun: () => false,
});

/** Follows NetInfo, polls /health while offline, and refetches open queries on reconnection. */
export function useConnectivityMonitor(): void {
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);

  generatedApi.useGetHealthQuery(undefined, {
    skip: !isOffline,
    pollingInterval: HEALTH_POLL_INTERVAL_MS,
    skipPollingIfUnfocused: true,
  });

  useEffect(
    () =>
      NetInfo.addEventListener(({isConnected}) => {
        // An exhausted data bundle reads as connected, so only a response ends the offline state.
        if (isConnected === false) {
          dispatch(setOffline(true));
        }
      }),
    [dispatch],
  );

  useEffect(() => {
    const {onOffline, onOnline} = baseApi.internalActions;
    dispatch(isOffline ? onOffline() : onOnline());
  }, [dispatch, isOffline]);
}
