import {screen} from '@testing-library/react-native';

import {selectCartLines} from '@/features/cart/cartSlice';
import type {Product} from '@/services/generatedApi';
import {pressButton} from '@/testing/interactions';
import {renderApp} from '@/testing/renderApp';

import {buildBundle, buildProduct, catalogData} from '../../../dev/inMemoryApi/catalog';

const chair = buildProduct({name: 'Lounge Chair'});
const soldOutHanging = buildProduct({
  name: 'Wall Hanging',
  stock_qty: 0,
  availability: 'out_of_stock',
});

async function openBundle(products: Product[]) {
  catalogData.bundles = [buildBundle(products)];
  const app = await renderApp({tab: 'BundlesTab'});
  await pressButton(/Reading Corner/);
  return app;
}

it('lists room type, item count and total', async () => {
  catalogData.bundles = [buildBundle([chair, soldOutHanging], {total_pesewas: 125000})];

  await renderApp({tab: 'BundlesTab'});

  expect(await screen.findByText('Living room · 2 items')).toBeVisible();
  expect(screen.getByText('GHS 1,250.00')).toBeVisible();
});

it('names a skipped item', async () => {
  await openBundle([chair, soldOutHanging]);

  await pressButton('Add bundle to cart');

  expect(screen.getByText('Skipped Wall Hanging: out of stock.')).toBeVisible();
});

it('adds only the available items', async () => {
  const {store} = await openBundle([chair, soldOutHanging]);

  await pressButton('Add bundle to cart');

  expect(selectCartLines(store.getState())).toMatchObject([{product_id: chair.id}]);
});

it('disables Add bundle to cart when no item is available', async () => {
  await openBundle([soldOutHanging]);

  expect(await screen.findByRole('button', {name: 'Add bundle to cart'})).toBeDisabled();
});
