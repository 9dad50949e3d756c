import {useEffect} from 'react';
import {AppState} from 'react-native';

import {baseApi} from '@/services/baseApi';

import {useAppDispatch} from './storeHooks';

/** Reports AppState to RTK Query, which refetches open queries on return to the foreground. */
export function useForegroundRefetch(): void {
  const dispatch = useAppDispatch();

  useEffect(() => {
    const {onFocus, onFocusLost} = baseApi.internalActions;
    const subscription = AppState.addEventListener('change', appState =>
      dispatch(appState === 'active' ? onFocus() : onFocusLost()),
    );
    return () => subscription.remove();
  }, [dispatch]);
}
