import {fireEvent, screen, within} from '@testing-library/react-native';

import {pressButton} from '@/testing/interactions';
import {renderApp} from '@/testing/renderApp';

import {buildProduct, catalogData, SHOWROOM} from '../../../dev/inMemoryApi/catalog';
import {disconnectNetwork} from '../../../dev/inMemoryApi/server';

const sheaCandle = buildProduct({name: 'Shea Candle', price_pesewas: 15000});
const coconutCandle = buildProduct({name: 'Coconut Candle', price_pesewas: 8000});
const cart = [
  {product: sheaCandle, qty: 2},
  {product: coconutCandle, qty: 1},
];

const findSubtotal = (amount: string) =>
  within(screen.getByTestId('subtotal-bar')).findByText(amount);

beforeEach(() => {
  catalogData.products = [sheaCandle, coconutCandle];
});

it('shows the empty state without lines', async () => {
  await renderApp({tab: 'CartTab'});

  expect(await screen.findByText('Your cart is empty')).toBeVisible();
});

it('updates the subtotal when a quantity increases', async () => {
  await renderApp({tab: 'CartTab', cart});

  await pressButton('Increase quantity of Coconut Candle');

  expect(await findSubtotal('GHS 460.00')).toBeVisible();
});

it('removes a line after confirmation', async () => {
  await renderApp({tab: 'CartTab', cart});

  await pressButton('Remove Shea Candle');
  await pressButton('Yes, remove it');

  expect(await findSubtotal('GHS 80.00')).toBeVisible();
});

it('keeps a line when its removal is dismissed', async () => {
  await renderApp({tab: 'CartTab', cart});

  await pressButton('Remove Shea Candle');
  await pressButton('Keep it');

  expect(await findSubtotal('GHS 380.00')).toBeVisible();
});

it('keeps its lines after a restart', async () => {
  const {closeApp} = await renderApp({tab: 'CartTab', cart});
  await closeApp();

  await renderApp({tab: 'CartTab'});

  expect(await findSubtotal('GHS 380.00')).toBeVisible();
});

it('shows the old and new price after a price change', async () => {
  catalogData.products = [{...sheaCandle, price_pesewas: 16000}, coconutCandle];

  await renderApp({tab: 'CartTab', cart});

  expect(await screen.findByText('Price changed from GHS 150.00 to GHS 160.00')).toBeVisible();
  expect(await findSubtotal('GHS 400.00')).toBeVisible();
});

it.each([
  ['withdrawn', [], 'No longer sold. Not in your total.'],
  ['sold-out', [{...sheaCandle, stock_qty: 0}], 'Out of stock. Not in your total.'],
])('keeps a %s product as a removable line outside the total', async (_case, products, notice) => {
  catalogData.products = [...products, coconutCandle];

  await renderApp({tab: 'CartTab', cart});

  expect(await screen.findByText(notice)).toBeVisible();
  expect(screen.getByRole('button', {name: 'Remove Shea Candle'})).toBeEnabled();
  expect(await findSubtotal('GHS 80.00')).toBeVisible();
});

it('asks for another showroom when the chosen one is inactive', async () => {
  await renderApp({tab: 'CartTab', cart, showroomId: 'inactive-showroom'});

  expect(await screen.findByText(/Please choose another/)).toBeVisible();
});

it('continues Checkout once a showroom is chosen', async () => {
  await renderApp({tab: 'CartTab', cart, isSignedIn: true});

  await pressButton('Checkout');
  fireEvent.press(await screen.findByRole('radio', {name: /Dzifa Osu/}));

  expect(await screen.findByText('Review order')).toBeVisible();
});

it('disables Checkout with a reason while offline', async () => {
  disconnectNetwork();

  await renderApp({tab: 'CartTab', cart, showroomId: SHOWROOM.id});

  expect(await screen.findByText(/Checkout needs a connection/)).toBeVisible();
  expect(screen.getByRole('button', {name: 'Checkout'})).toBeDisabled();
});
