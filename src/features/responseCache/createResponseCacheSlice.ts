import {type Action, createAction, type Reducer} from '@reduxjs/toolkit';
import * as z from 'zod/mini';

import {type CacheEntry, createEntry, evictEntries, type QueryResponse} from './cacheEntries';

/** `entries` has the most recently fetched response first. */
export type ResponseCacheState = {entries: CacheEntry[]};

/** Maps the name of each cached endpoint to the schema of its response. */
type ResponseSchemas = Record<string, z.ZodMiniType>;

export const storeResponse = createAction<QueryResponse>('responseCache/storeResponse');
export const removeResponse = createAction<{cacheKey: string}>('responseCache/removeResponse');

const initialState: ResponseCacheState = {entries: []};

const entrySchema = z.object({
  cacheKey: z.string(),
  endpointName: z.string(),
  arg: z.optional(z.unknown()),
  value: z.unknown(),
  jsonLength: z.int(),
});

function createStateSchema(responseSchemas: ResponseSchemas) {
  const hasValidValue = ({endpointName, value}: CacheEntry) =>
    responseSchemas[endpointName]?.safeParse(value).success;
  return z.object({
    entries: z.pipe(
      z.array(entrySchema),
      z.transform(entries => entries.filter(hasValidValue)),
    ),
  });
}

function addResponse(entries: CacheEntry[], response: QueryResponse): CacheEntry[] {
  const storedEntry = entries.find(({cacheKey}) => cacheKey === response.cacheKey);
  // RTK Query keeps the reference of an unchanged response, which needs no second measurement.
  const entry =
    storedEntry && storedEntry.value === response.value ? storedEntry : createEntry(response);
  return evictEntries([entry, ...entries.filter(otherEntry => otherEntry !== storedEntry)]);
}

/** Creates a slice that keeps the latest responses of the endpoints in `responseSchemas`. */
export function createResponseCacheSlice(options: {
  name: string;
  responseSchemas: ResponseSchemas;
  shouldClear?: (action: Action) => boolean;
}) {
  const {name, responseSchemas, shouldClear} = options;

  // Not createSlice: Immer would draft every entry, and deep-freeze the whole cache after launch.
  const reducer: Reducer<ResponseCacheState> = (state = initialState, action) => {
    if (storeResponse.match(action) && action.payload.endpointName in responseSchemas) {
      return {entries: addResponse(state.entries, action.payload)};
    }
    if (removeResponse.match(action)) {
      return {entries: state.entries.filter(({cacheKey}) => cacheKey !== action.payload.cacheKey)};
    }
    return shouldClear?.(action) ? initialState : state;
  };
  return {name, reducer, schema: createStateSchema(responseSchemas)};
}
