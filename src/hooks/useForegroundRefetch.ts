import {baseApi} from '@/services/baseApi';

import {useAppDispatch} from './storeHooks';
import {useAppStateListener} from './useAppStateListener';

const {onFocus, onFocusLost} = baseApi.internalActions;

/** Reports AppState to RTK Query, which refetches subscribed queries on return to the foreground. */
export function useForegroundRefetch(): void {
  const dispatch = useAppDispatch();
  useAppStateListener(appState => dispatch(appState === 'active' ? onFocus() : onFocusLost()));
}
