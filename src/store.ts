import {combineReducers, configureStore, createListenerMiddleware} from '@reduxjs/toolkit';
import {type Persistor, persistStore} from 'redux-persist';

import type {DeviceServices} from '@/device/DeviceServices';
import {cartReducer} from '@/features/cart/cartSlice';
import {codeRequestReducer} from '@/features/codeRequest/codeRequestSlice';
import {connectivityReducer} from '@/features/connectivity/connectivitySlice';
import {designRequestDraftReducer} from '@/features/designRequestDraft/designRequestDraftSlice';
import {idempotencyReducer} from '@/features/idempotency/idempotencySlice';
import {installationReducer} from '@/features/installation/installationSlice';
import {recentSearchesReducer} from '@/features/recentSearches/recentSearchesSlice';
import {
  catalogCacheReducer,
  customerCacheReducer,
  restoreCachedResponses,
} from '@/features/responseCache/responseCaches';
import {createSessionReducer, endSession, selectIsSignedIn} from '@/features/session/sessionSlice';
import {spacesReducer} from '@/features/spaces/spacesSlice';
import {toastReducer} from '@/features/toast/toastSlice';
import {baseApi} from '@/services/baseApi';

function createRootReducer({secureStorage}: DeviceServices) {
  return combineReducers({
    [baseApi.reducerPath]: baseApi.reducer,
    cart: cartReducer,
    catalogCache: catalogCacheReducer,
    codeRequest: codeRequestReducer,
    connectivity: connectivityReducer,
    customerCache: customerCacheReducer,
    designRequestDraft: designRequestDraftReducer,
    idempotency: idempotencyReducer,
    installation: installationReducer,
    recentSearches: recentSearchesReducer,
    session: createSessionReducer(secureStorage),
    spaces: spacesReducer,
    toast: toastReducer,
  });
}

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;

/** Erases the customer's responses and aborts their requests, and keeps the catalogue. */
function createSessionEndListener() {
  const listener = createListenerMiddleware<RootState>();
  listener.startListening({
    actionCreator: endSession,
    effect: (_action, {dispatch, getState}) => {
      dispatch(baseApi.util.resetApiState());
      dispatch(restoreCachedResponses(getState()));
    },
  });
  return listener;
}

/** Reports whether storage holds a customer's data although the token is missing or unreadable. */
function hasOrphanedCustomerData(state: RootState): boolean {
  return !selectIsSignedIn(state) && state.customerCache.entries.length > 0;
}

export function createStore(deviceServices: DeviceServices) {
  const flushStorage = (): Promise<void> => persistor.flush();
  const store = configureStore({
    reducer: createRootReducer(deviceServices),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: {flushStorage}},
        // Both checks traverse the whole response cache on every action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(createSessionEndListener().middleware)
        .concat(baseApi.middleware),
  });

  const persistor: Persistor = persistStore(store, null, () => {
    const state = store.getState();
    store.dispatch(hasOrphanedCustomerData(state) ? endSession() : restoreCachedResponses(state));
  });
  return {store, persistor};
}

export type AppStore = ReturnType<typeof createStore>['store'];
export type AppDispatch = AppStore['dispatch'];
