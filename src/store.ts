import {combineReducers, configureStore} from '@reduxjs/toolkit';
import {type Persistor, persistStore} from 'redux-persist';

import type {DeviceServices} from '@/device/DeviceServices';
import {cartReducer} from '@/features/cart/cartSlice';
import {codeRequestReducer} from '@/features/codeRequest/codeRequestSlice';
import {connectivityReducer} from '@/features/connectivity/connectivitySlice';
import {createReconnectMiddleware} from '@/features/connectivity/createReconnectMiddleware';
import {designRequestDraftReducer} from '@/features/designRequests/designRequestDraftSlice';
import {idempotencyReducer} from '@/features/idempotency/idempotencySlice';
import {installationReducer} from '@/features/notifications/installationSlice';
import {createOrderRefreshMiddleware} from '@/features/orders/createOrderRefreshMiddleware';
import {ordersReducer, selectStoredOrders} from '@/features/orders/ordersSlice';
import {recentSearchesReducer} from '@/features/recentSearches/recentSearchesSlice';
import {createResponseCacheMiddleware} from '@/features/responseCache/createResponseCacheMiddleware';
import {catalogCacheReducer, customerCacheReducer} from '@/features/responseCache/responseCaches';
import {createSessionMiddleware} from '@/features/session/createSessionMiddleware';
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
    orders: ordersReducer,
    recentSearches: recentSearchesReducer,
    session: createSessionReducer(secureStorage),
    spaces: spacesReducer,
    toast: toastReducer,
  });
}

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;

/** Reports whether storage holds a customer's data although the token is missing or unreadable. */
function hasOrphanedCustomerData(state: RootState): boolean {
  const hasCustomerData =
    state.customerCache.entries.length > 0 || selectStoredOrders(state).length > 0;
  return hasCustomerData && !selectIsSignedIn(state);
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
        .prepend(
          createSessionMiddleware(),
          createOrderRefreshMiddleware(),
          createReconnectMiddleware(),
          createResponseCacheMiddleware(),
        )
        .concat(baseApi.middleware),
  });

  const persistor: Persistor = persistStore(store, null, () => {
    if (hasOrphanedCustomerData(store.getState())) {
      store.dispatch(endSession());
    }
  });
  return {store, persistor};
}

export type AppStore = ReturnType<typeof createStore>['store'];
export type AppDispatch = AppStore['dispatch'];
