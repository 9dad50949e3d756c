import type {InfiniteData} from '@reduxjs/toolkit/query';

import {MAX_STORED_JSON_LENGTH, takeWithinJsonLength} from '@/features/persistence/sizeLimit';

export type QueryResponse = {cacheKey: string; endpointName: string; arg?: unknown; value: unknown};
export type CacheEntry = QueryResponse & {jsonLength: number};

// One long list, or all searches together, can take this much of the cache.
const MAX_LIST_JSON_LENGTH = MAX_STORED_JSON_LENGTH / 5;
const MAX_SEARCHES_JSON_LENGTH = MAX_STORED_JSON_LENGTH / 4;

/** The tabs' home screens and the showroom picker read these, so they are evicted last. */
const PINNED_ENDPOINT_NAMES = [
  'getProfile',
  'listAlbums',
  'listBundles',
  'listCategories',
  'listProducts',
  'listShowrooms',
];

function isSearch({arg}: CacheEntry): boolean {
  return typeof arg === 'object' && arg !== null && 'q' in arg && Boolean(arg.q);
}

function isPinned(entry: CacheEntry): boolean {
  return PINNED_ENDPOINT_NAMES.includes(entry.endpointName) && !isSearch(entry);
}

function isInfiniteData(value: unknown): value is InfiniteData<unknown, unknown> {
  return typeof value === 'object' && value !== null && 'pageParams' in value;
}

/** Keeps the first page, and the following pages while they fit in MAX_LIST_JSON_LENGTH. */
function truncatePages(data: InfiniteData<unknown, unknown>): InfiniteData<unknown, unknown> {
  let totalLength = 0;
  for (const [index, page] of data.pages.entries()) {
    totalLength += JSON.stringify(page).length;
    if (index > 0 && totalLength > MAX_LIST_JSON_LENGTH) {
      return {pages: data.pages.slice(0, index), pageParams: data.pageParams.slice(0, index)};
    }
  }
  return data;
}

export function createEntry(response: QueryResponse): CacheEntry {
  const value = isInfiniteData(response.value) ? truncatePages(response.value) : response.value;
  const entry = {...response, value};
  return {...entry, jsonLength: JSON.stringify(entry).length};
}

/** Drops the oldest of `entries`, which has the newest first, until they fit in one stored row. */
export function evictEntries(entries: CacheEntry[]): CacheEntry[] {
  const entriesByPriority = [
    ...entries.filter(isPinned),
    ...takeWithinJsonLength(entries.filter(isSearch), MAX_SEARCHES_JSON_LENGTH),
    ...entries.filter(entry => !isPinned(entry) && !isSearch(entry)),
  ];
  const keptEntries = new Set(takeWithinJsonLength(entriesByPriority, MAX_STORED_JSON_LENGTH));
  return entries.filter(entry => keptEntries.has(entry));
}
