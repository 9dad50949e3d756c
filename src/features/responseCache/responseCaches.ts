import * as z from 'zod/mini';

import {persistSlice} from '@/features/persistence/persistSlice';
import {endSession} from '@/features/session/sessionSlice';
import {
  albumSchema,
  bundleListingSchema,
  bundleSchema,
  categorySchema,
  designRequestSchema,
  notificationPageSchema,
  productDetailSchema,
  productPageSchema,
  productSchema,
  profileSchema,
  showroomSchema,
} from '@/services/generatedSchemas/zod.gen';

import type {CacheEntry} from './cacheEntries';
import {createResponseCacheSlice, type ResponseCacheState} from './createResponseCacheSlice';

// Each write serialises the whole cache on the JavaScript thread.
const CATALOG_WRITE_THROTTLE_MS = 5000;

function createInfiniteDataSchema(pageSchema: z.ZodMiniType) {
  return z.object({pages: z.array(pageSchema), pageParams: z.array(z.nullable(z.string()))});
}

const catalogCacheSlice = createResponseCacheSlice({
  name: 'catalogCache',
  responseSchemas: {
    getBundle: bundleSchema,
    getProduct: productDetailSchema,
    listAlbums: z.array(albumSchema),
    listBundles: z.array(bundleListingSchema),
    listCategories: z.array(categorySchema),
    listProductPages: createInfiniteDataSchema(productPageSchema),
    listProducts: productPageSchema,
    listProductsByIds: z.array(productSchema),
    listShowrooms: z.array(showroomSchema),
  },
});

const customerCacheSlice = createResponseCacheSlice({
  name: 'customerCache',
  responseSchemas: {
    getProfile: profileSchema,
    listDesignRequests: z.array(designRequestSchema),
    listFavourites: z.array(productSchema),
    listNotificationPages: createInfiniteDataSchema(notificationPageSchema),
  },
  shouldClear: endSession.match,
});

export const catalogCacheReducer = persistSlice(catalogCacheSlice, {
  schema: catalogCacheSlice.schema,
  version: 1,
  throttleMs: CATALOG_WRITE_THROTTLE_MS,
});

export const customerCacheReducer = persistSlice(customerCacheSlice, {
  schema: customerCacheSlice.schema,
  version: 1,
});

export type ResponseCacheRootState = Record<'catalogCache' | 'customerCache', ResponseCacheState>;

export function selectCacheEntry(
  {catalogCache, customerCache}: ResponseCacheRootState,
  cacheKey: string,
): CacheEntry | undefined {
  const hasCacheKey = (entry: CacheEntry) => entry.cacheKey === cacheKey;
  return catalogCache.entries.find(hasCacheKey) ?? customerCache.entries.find(hasCacheKey);
}
