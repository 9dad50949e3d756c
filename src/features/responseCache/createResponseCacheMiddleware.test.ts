import {baseApi} from '@/services/baseApi';
import {catalogApi} from '@/services/catalogApi';
import type {AppStore} from '@/store';
import {startStore} from '@/testing/startStore';

import {buildProduct, catalogData} from '../../../dev/inMemoryApi/catalog';
import {disconnectNetwork} from '../../../dev/inMemoryApi/server';

const {onFocus, onOnline} = baseApi.internalActions;

const mirror = buildProduct({price_pesewas: 78000});
const vase = buildProduct({name: 'Ribbed Vase'});

let store: AppStore;
let closeStore: () => Promise<void>;

beforeEach(async () => {
  catalogData.products = [mirror, vase];
  ({store, closeStore} = await startStore());
});

/** Subscribes as a screen does, and returns the data that the screen would end up with. */
async function viewProduct(productId: string) {
  const subscription = store.dispatch(catalogApi.endpoints.getProduct.initiate({productId}));
  const {data} = await subscription;
  subscription.unsubscribe();
  return data;
}

async function restartOffline() {
  await closeStore();
  disconnectNetwork();
  ({store, closeStore} = await startStore());
}

it.each([
  ['a return to the foreground', () => store.dispatch(onFocus())],
  ['a reconnection', () => store.dispatch(onOnline())],
  ['two idle minutes', () => jest.advanceTimersByTime(120_000)],
  ['a restart', restartOffline],
])('serves a stored response offline after %s', async (_description, dropUnusedQueries) => {
  await viewProduct(mirror.id);

  await dropUnusedQueries();
  disconnectNetwork();

  expect(await viewProduct(mirror.id)).toMatchObject(mirror);
});

it('leaves no unused response in RTK Query after two minutes', async () => {
  await viewProduct(mirror.id);

  jest.advanceTimersByTime(120_000);

  expect(store.getState().api.queries).toEqual({});
});

it('replaces a stored response with a newer one', async () => {
  await viewProduct(mirror.id);
  catalogData.products = [{...mirror, price_pesewas: 80000}];
  await viewProduct(mirror.id);

  await restartOffline();

  expect(await viewProduct(mirror.id)).toMatchObject({price_pesewas: 80000});
});

it('stores a manual cache update', async () => {
  await viewProduct(mirror.id);
  store.dispatch(
    catalogApi.util.updateQueryData('getProduct', {productId: mirror.id}, product => {
      product.stock_qty = 1;
    }),
  );

  await restartOffline();

  expect(await viewProduct(mirror.id)).toMatchObject({stock_qty: 1});
});

it('does not count a restored response as the most recently fetched', async () => {
  await viewProduct(mirror.id);
  await viewProduct(vase.id);
  await restartOffline();

  await viewProduct(mirror.id);

  expect(store.getState().catalogCache.entries).toMatchObject([{value: vase}, {value: mirror}]);
});

it('removes a stored response after not_found', async () => {
  await viewProduct(mirror.id);
  catalogData.products = [];
  await viewProduct(mirror.id);

  await restartOffline();

  expect(await viewProduct(mirror.id)).toBeUndefined();
});
