import {useEffect} from 'react';
import {AppState} from 'react-native';

import {flushStorage} from '@/features/persistence/flushStorage';
import {baseApi} from '@/services/baseApi';

import {useAppDispatch} from './storeHooks';

/**
 * Reports AppState to RTK Query, which refetches subscribed queries on return to the foreground.
 * Leaving the foreground flushes storage, since the phone can then end the app without notice.
 */
export function useForegroundRefetch(): void {
  const dispatch = useAppDispatch();

  useEffect(() => {
    const {onFocus, onFocusLost} = baseApi.internalActions;
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        dispatch(onFocus());
      } else {
        dispatch(onFocusLost());
        dispatch(flushStorage());
      }
    });
    return () => subscription.remove();
  }, [dispatch]);
}
