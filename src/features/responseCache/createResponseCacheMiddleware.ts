import {createListenerMiddleware, type UnknownAction} from '@reduxjs/toolkit';

import {hasErrorCode} from '@/services/apiError';
import {baseApi} from '@/services/baseApi';

import type {CacheEntry} from './cacheEntries';
import {removeResponse, storeResponse} from './createResponseCacheSlice';
import {type ResponseCacheRootState, selectCacheEntry} from './responseCaches';

type ApiState = ReturnType<typeof baseApi.reducer>;
type QueryState = NonNullable<ApiState['queries'][string]>;

function restoreResponse(entry: CacheEntry): UnknownAction {
  // The cast is needed because baseApi's type lists none of the injected endpoints.
  return baseApi.util.upsertQueryEntries([entry as never], {keepRequestState: true});
}

/** Reports a response or a manual update. Restored data has no `fulfilledTimeStamp`. */
function hasNewData(query: QueryState, previousQuery: QueryState | undefined): boolean {
  return (
    query.fulfilledTimeStamp !== undefined &&
    (query.fulfilledTimeStamp !== previousQuery?.fulfilledTimeStamp ||
      query.data !== previousQuery.data)
  );
}

/**
 * Copies each response into the stored cache, and gives a query its stored response as it starts.
 * Restoring once at launch would not do: RTK Query drops an unsubscribed response after a minute,
 * on tag invalidation, on reconnection and on return to the foreground.
 */
export function createResponseCacheMiddleware() {
  const listener = createListenerMiddleware<ResponseCacheRootState & {api: ApiState}>();
  listener.startListening({
    predicate: (_action, state, previousState) => state.api.queries !== previousState.api.queries,
    effect: (_action, {dispatch, getState, getOriginalState}) => {
      const previousQueries = getOriginalState().api.queries;
      for (const [cacheKey, query] of Object.entries(getState().api.queries)) {
        if (!query?.endpointName || query === previousQueries[cacheKey]) {
          continue;
        }
        const {endpointName, originalArgs, data, error} = query;
        const storedEntry = selectCacheEntry(getState(), cacheKey);
        if (hasNewData(query, previousQueries[cacheKey])) {
          dispatch(storeResponse({cacheKey, endpointName, arg: originalArgs, value: data}));
        } else if (storedEntry && hasErrorCode(error, 'not_found')) {
          dispatch(removeResponse({cacheKey}));
        } else if (storedEntry && data === undefined) {
          dispatch(restoreResponse(storedEntry));
        }
      }
    },
  });
  return listener.middleware;
}
