import {flushStorage} from '@/features/persistence/flushStorage';

import {useAppDispatch} from './storeHooks';
import {useAppStateListener} from './useAppStateListener';

/** Flushes storage on leaving the foreground, since the phone can then end the app without notice. */
export function useBackgroundFlush(): void {
  const dispatch = useAppDispatch();

  useAppStateListener(appState => {
    if (appState !== 'active') {
      dispatch(flushStorage());
    }
  });
}
