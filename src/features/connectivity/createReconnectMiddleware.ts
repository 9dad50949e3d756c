import {createListenerMiddleware} from '@reduxjs/toolkit';

import {baseApi} from '@/services/baseApi';

import {type ConnectivityRootState, selectIsOffline} from './connectivitySlice';

// One route can keep failing while others answer, and then each refetch causes a reconnection.
const MIN_REFETCH_INTERVAL_MS = 5000;

/** Has RTK Query refetch its subscribed queries when the offline state ends. */
export function createReconnectMiddleware() {
  const listener = createListenerMiddleware<ConnectivityRootState>();
  let nextRefetchTimeMs = 0;
  listener.startListening({
    predicate: (_action, state, previousState) =>
      selectIsOffline(previousState) && !selectIsOffline(state),
    effect: async (_action, {cancelActiveListeners, delay, dispatch}) => {
      cancelActiveListeners();
      await delay(Math.max(0, nextRefetchTimeMs - performance.now()));
      nextRefetchTimeMs = performance.now() + MIN_REFETCH_INTERVAL_MS;
      dispatch(baseApi.internalActions.onOnline());
    },
  });
  return listener.middleware;
}
