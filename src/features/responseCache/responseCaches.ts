import type {UnknownAction} from '@reduxjs/toolkit';

import {persistSlice} from '@/features/persistence/persistSlice';
import {endSession} from '@/features/session/sessionSlice';
import {baseApi} from '@/services/baseApi';
import {catalogApi} from '@/services/catalogApi';
import {generatedApi} from '@/services/generatedApi';
import {notificationsApi} from '@/services/notificationsApi';
import {ordersApi} from '@/services/ordersApi';

import {
  createResponseCacheSlice,
  responseCacheSchema,
  type ResponseCacheState,
} from './createResponseCacheSlice';

const PERSIST_OPTIONS = {schema: responseCacheSchema, version: 1};

const catalogCacheSlice = createResponseCacheSlice({
  name: 'catalogCache',
  endpoints: [
    catalogApi.endpoints.getBundle,
    catalogApi.endpoints.getProduct,
    catalogApi.endpoints.listAlbums,
    catalogApi.endpoints.listBundles,
    catalogApi.endpoints.listCategories,
    catalogApi.endpoints.listProductPages,
    catalogApi.endpoints.listProducts,
    catalogApi.endpoints.listProductsByIds,
    catalogApi.endpoints.listShowrooms,
  ],
});

const customerCacheSlice = createResponseCacheSlice({
  name: 'customerCache',
  endpoints: [
    generatedApi.endpoints.getProfile,
    generatedApi.endpoints.listDesignRequests,
    generatedApi.endpoints.listFavourites,
    notificationsApi.endpoints.listNotificationPages,
    ordersApi.endpoints.getOrder,
    ordersApi.endpoints.listOrderPages,
  ],
  shouldClear: endSession.match,
});

export const catalogCacheReducer = persistSlice(catalogCacheSlice, PERSIST_OPTIONS);
export const customerCacheReducer = persistSlice(customerCacheSlice, PERSIST_OPTIONS);

export type ResponseCacheRootState = Record<'catalogCache' | 'customerCache', ResponseCacheState>;

/** Returns the action that loads every stored response into RTK Query. */
export function restoreCachedResponses(state: ResponseCacheRootState): UnknownAction {
  const entries = [...state.catalogCache.entries, ...state.customerCache.entries];
  // The cast is needed because baseApi's type lists none of the injected endpoints.
  return baseApi.util.upsertQueryEntries(entries as never[]);
}
