import AsyncStorage from '@react-native-async-storage/async-storage';

import type {AppStore} from '@/store';
import {startStore} from '@/testing/startStore';

import {storeResponse} from './createResponseCacheSlice';
import {selectCacheEntry} from './responseCaches';

const ANDROID_ROW_LIMIT_BYTES = 2_000_000;
const PAGE = 'x'.repeat(18_000);

let store: AppStore;
let closeStore: () => Promise<void>;

beforeEach(async () => {
  ({store, closeStore} = await startStore());
});

/** Stores `count` responses, with the cache keys `endpointName(0)`, `endpointName(1)` and so on. */
function storeResponses(
  count: number,
  endpointName: string,
  fields: {arg?: object; value?: unknown} = {},
) {
  for (let index = 0; index < count; index++) {
    const cacheKey = `${endpointName}(${index})`;
    store.dispatch(storeResponse({cacheKey, endpointName, value: PAGE, ...fields}));
  }
}

const isStored = (cacheKey: string) => selectCacheEntry(store.getState(), cacheKey) !== undefined;

it.each(['₵', '"', '🛋'])('fits in an Android row when the text is all %s', async character => {
  storeResponses(200, 'getProduct', {value: character.repeat(10_000)});

  await closeStore();

  const rowSize = Buffer.byteLength((await AsyncStorage.getItem('persist:catalogCache')) ?? '');
  expect(rowSize).toBeGreaterThan(ANDROID_ROW_LIMIT_BYTES / 2);
  expect(rowSize).toBeLessThan(ANDROID_ROW_LIMIT_BYTES);
});

it('evicts the oldest response first', () => {
  storeResponses(100, 'getProduct');

  expect(['getProduct(0)', 'getProduct(99)'].filter(isStored)).toEqual(['getProduct(99)']);
});

it.each(['listCategories', 'listBundles', 'listProducts', 'listShowrooms', 'listAlbums'])(
  'keeps %s after more browsing than fits',
  endpointName => {
    storeResponses(1, endpointName);

    storeResponses(100, 'getProduct');

    expect(isStored(`${endpointName}(0)`)).toBe(true);
  },
);

it('keeps a product after more searches than fit', () => {
  storeResponses(1, 'getProduct');

  storeResponses(100, 'listProductPages', {arg: {q: 'mirror'}});

  expect(isStored('getProduct(0)')).toBe(true);
});

it('stores a search when the cache is full', () => {
  storeResponses(100, 'getProduct');

  storeResponses(1, 'listProductPages', {arg: {q: 'mirror'}});

  expect(isStored('listProductPages(0)')).toBe(true);
});

it('stores the first pages of a list that is larger than the cache', () => {
  const pages = Array.from({length: 50}, () => PAGE);

  storeResponses(1, 'listProductPages', {value: {pages, pageParams: [...pages.keys()]}});

  expect(selectCacheEntry(store.getState(), 'listProductPages(0)')?.value).toEqual({
    pages: pages.slice(0, 6),
    pageParams: [0, 1, 2, 3, 4, 5],
  });
});
