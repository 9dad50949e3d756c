import {useEffect, useMemo, useState} from 'react';

import {selectIsOffline} from '@/features/connectivity/connectivitySlice';
import {queryProducts} from '@/features/offlineCatalog/queryProducts';
import {selectCachedProducts} from '@/features/responseCache/cachedProducts';
import {useAppSelector} from '@/hooks/storeHooks';
import {hasErrorCode} from '@/services/apiError';
import {
  catalogApi,
  type ProductListArgs,
  useListProductPagesInfiniteQuery,
} from '@/services/catalogApi';
import type {Product, ProductPage} from '@/services/generatedApi';
import {flattenPages} from '@/services/pagination';

// With an exhausted data bundle, the app learns that it is offline only when a request times out.
const SLOW_RESPONSE_MS = 2000;

export type ProductResults = {
  products: Product[];
  correctedQuery?: string | null;
  isPartialMatch?: boolean;
  /** True if `products` were selected from the cached products, not by the server. */
  isLocal: boolean;
};

function buildServerResults(data: {pages: ProductPage[]}): ProductResults {
  return {
    products: flattenPages(data),
    correctedQuery: data.pages[0]?.corrected_query,
    isPartialMatch: data.pages[0]?.is_partial_match,
    isLocal: false,
  };
}

/** Reports whether `isFetching` has been true for SLOW_RESPONSE_MS, across keystrokes too. */
function useIsResponseSlow(isFetching: boolean): boolean {
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    if (isFetching) {
      const timer = setTimeout(() => setIsSlow(true), SLOW_RESPONSE_MS);
      return () => {
        clearTimeout(timer);
        setIsSlow(false);
      };
    }
  }, [isFetching]);

  return isSlow;
}

function useLocalProducts(args: ProductListArgs, {skip}: {skip: boolean}): Product[] {
  const productsById = useAppSelector(selectCachedProducts);
  const {data: categories} = catalogApi.endpoints.listCategories.useQueryState();
  return useMemo(
    () =>
      skip
        ? []
        : queryProducts({products: [...productsById.values()], categories: categories ?? []}, args),
    [skip, productsById, categories, args],
  );
}

/**
 * Returns the query for `args` (which must be memoised) and the results to show for it now.
 * `results` is undefined while there is nothing to show but the query's skeleton or error.
 */
export function useProductResults(args: ProductListArgs) {
  const query = useListProductPagesInfiniteQuery(args);
  const isOffline = useAppSelector(selectIsOffline) || hasErrorCode(query.error, 'unreachable');
  const isSlow = useIsResponseSlow(query.isFetching);
  const localProducts = useLocalProducts(args, {
    skip: query.currentData !== undefined || !(isOffline || isSlow),
  });

  function getResults(): ProductResults | undefined {
    if (query.currentData) {
      return buildServerResults(query.currentData);
    }
    if (isOffline || localProducts.length > 0) {
      return {products: localProducts, isLocal: true};
    }
    // `data` is the previous search's response, which stays on screen between keystrokes.
    if (args.q && query.isFetching && query.data) {
      return buildServerResults(query.data);
    }
    return undefined;
  }

  return {query, results: getResults()};
}
