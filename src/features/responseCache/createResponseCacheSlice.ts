import {type Action, createSlice, type UnknownAction} from '@reduxjs/toolkit';
import * as z from 'zod/mini';

import {hasErrorCode} from '@/services/apiError';

export const responseCacheSchema = z.object({
  // Most recently fetched first.
  entries: z.array(
    z.object({
      cacheKey: z.string(),
      endpointName: z.string(),
      arg: z.optional(z.unknown()),
      value: z.unknown(),
      jsonLength: z.int(),
    }),
  ),
});

export type ResponseCacheState = z.infer<typeof responseCacheSchema>;
export type CacheEntry = ResponseCacheState['entries'][number];

type QueryAction = UnknownAction & {
  payload: unknown;
  meta: {arg: {endpointName: string; originalArgs: unknown; queryCacheKey: string}};
};

type Endpoint = Record<'matchFulfilled' | 'matchRejected', (action: unknown) => boolean>;

// Android cannot read a stored entry over about 2 MB, and a character takes at most 3 bytes.
export const MAX_JSON_LENGTH = 600_000;

function takeEntriesWithinLimit(entries: CacheEntry[]): CacheEntry[] {
  let totalLength = 0;
  return entries.filter(entry => {
    if (totalLength + entry.jsonLength > MAX_JSON_LENGTH) {
      return false;
    }
    totalLength += entry.jsonLength;
    return true;
  });
}

function createEntry({meta, payload}: QueryAction): CacheEntry {
  const {queryCacheKey, endpointName, originalArgs} = meta.arg;
  const entry = {cacheKey: queryCacheKey, endpointName, arg: originalArgs, value: payload};
  return {...entry, jsonLength: JSON.stringify(entry).length};
}

function omitEntry(entries: CacheEntry[], {meta}: QueryAction): CacheEntry[] {
  return entries.filter(entry => entry.cacheKey !== meta.arg.queryCacheKey);
}

/** Creates a slice that keeps the latest responses of `endpoints`, for use after a restart. */
export function createResponseCacheSlice(options: {
  name: string;
  endpoints: Endpoint[];
  shouldClear?: (action: Action) => boolean;
}) {
  const {name, endpoints, shouldClear = () => false} = options;
  const initialState: ResponseCacheState = {entries: []};

  const isResponse = (action: UnknownAction): action is QueryAction =>
    endpoints.some(endpoint => endpoint.matchFulfilled(action));
  const isNotFound = (action: UnknownAction): action is QueryAction =>
    hasErrorCode(action.payload, 'not_found') &&
    endpoints.some(endpoint => endpoint.matchRejected(action));

  return createSlice({
    name,
    initialState,
    reducers: {},
    extraReducers: builder =>
      builder
        .addMatcher(isResponse, (state, action) => {
          const otherEntries = omitEntry(state.entries, action);
          state.entries = takeEntriesWithinLimit([createEntry(action), ...otherEntries]);
        })
        .addMatcher(isNotFound, (state, action) => {
          state.entries = omitEntry(state.entries, action);
        })
        .addMatcher(shouldClear, () => initialState),
  });
}
