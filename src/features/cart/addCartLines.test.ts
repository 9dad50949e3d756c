import {selectToast} from '@/features/toast/toastSlice';
import {type AppStore, createStore} from '@/store';

import {buildProduct} from '../../../dev/inMemoryApi/catalog';
import {createStandInServices} from '../../../dev/standInServices';
import {addCartLines} from './addCartLines';
import {selectCartLines} from './cartSlice';

let store: AppStore;

beforeEach(() => {
  store = createStore(createStandInServices()).store;
});

it('merges additions of one product into one line', () => {
  const product = buildProduct();

  store.dispatch(addCartLines([{product, qty: 2}]));
  store.dispatch(addCartLines([{product, qty: 3, bundleId: 'bundle-1'}]));

  expect(selectCartLines(store.getState())).toMatchObject([{qty: 5, bundle_id: 'bundle-1'}]);
});

it.each([
  [3, 3],
  [50, 20],
])('with stock_qty %i caps qty at %i and names the product', (stockQty, expectedQty) => {
  store.dispatch(addCartLines([{product: buildProduct({stock_qty: stockQty}), qty: 25}]));

  expect(selectCartLines(store.getState())).toMatchObject([{qty: expectedQty}]);
  expect(selectToast(store.getState())?.message).toBe(
    `Rattan Mirror is limited to ${expectedQty} in your cart.`,
  );
});

it('skips products beyond the 100th line', () => {
  const additions = Array.from({length: 101}, () => ({product: buildProduct(), qty: 1}));

  store.dispatch(addCartLines(additions));

  expect(selectCartLines(store.getState())).toHaveLength(100);
});
