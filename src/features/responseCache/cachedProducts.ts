import {createSelector} from '@reduxjs/toolkit';

import type {Bundle, DesignRequest, Product, ProductPage} from '@/services/generatedApi';
import {flattenPages} from '@/services/pagination';

import type {CacheEntry} from './cacheEntries';
import type {ResponseCacheRootState} from './responseCaches';

function extractProducts({endpointName, value}: CacheEntry): Product[] {
  switch (endpointName) {
    case 'getProduct':
      return [value as Product];
    case 'getBundle':
      return (value as Bundle).items.map(item => item.product);
    case 'listDesignRequests':
      return (value as DesignRequest[]).flatMap(({items}) => items.map(item => item.product));
    case 'listProducts':
      return (value as ProductPage).items;
    case 'listProductPages':
      return flattenPages(value as {pages: ProductPage[]});
    case 'listFavourites':
    case 'listProductsByIds':
      return value as Product[];
    default:
      return [];
  }
}

/** Maps the id of each product in any stored response to its most recently fetched copy. */
export const selectCachedProducts = createSelector(
  (state: ResponseCacheRootState) => state.catalogCache.entries,
  (state: ResponseCacheRootState) => state.customerCache.entries,
  (catalogEntries, customerEntries) => {
    const oldestFirst = [...catalogEntries, ...customerEntries].flatMap(extractProducts).reverse();
    return new Map(oldestFirst.map(product => [product.id, product]));
  },
);
