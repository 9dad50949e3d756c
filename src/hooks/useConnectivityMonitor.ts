import NetInfo from '@react-native-community/netinfo';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {selectIsOffline, setOffline} from '@/features/connectivity/connectivitySlice';
import {generatedApi} from '@/services/generatedApi';
import {API_URL} from '@/utils/apiUrl';

import {useAppSelector, useAppStore} from './storeHooks';
import {useAnnouncement} from './useAnnouncement';

const HEALTH_POLL_INTERVAL_MS = 5000;

NetInfo.configure({
  // The default URL is Google's. The app's own requests test reachability, so the check is off.
  reachabilityUrl: `${API_URL}/health`,
  reachabilityShouldRun: () => false,
});

/** Follows NetInfo, and polls /health while offline. */
export function useConnectivityMonitor(): void {
  const {t} = useTranslation();
  const store = useAppStore();
  const isOffline = useAppSelector(selectIsOffline);
  // Announced here because every mounted screen has its own OfflineBanner.
  useAnnouncement(isOffline ? t('common.offlineBanner') : undefined);

  generatedApi.useGetHealthQuery(undefined, {
    skip: !isOffline,
    pollingInterval: HEALTH_POLL_INTERVAL_MS,
    skipPollingIfUnfocused: true,
  });

  useEffect(
    () =>
      NetInfo.addEventListener(({isConnected}) => {
        if (isConnected === false) {
          store.dispatch(setOffline(true));
        } else if (selectIsOffline(store.getState())) {
          // An exhausted data bundle reads as connected, so only a response ends the offline state.
          store.dispatch(generatedApi.util.prefetch('getHealth', undefined, {force: true}));
        }
      }),
    [store],
  );
}
