import {fireEvent, screen} from '@testing-library/react-native';

import {selectCartLines} from '@/features/cart/cartSlice';
import {confirmDetails, renderReview, submitReview} from '@/testing/checkoutActions';
import {pressButton} from '@/testing/interactions';
import {renderApp} from '@/testing/renderApp';

import {buildProduct} from '../../../dev/inMemoryApi/catalog';
import {buildOrder, buildOrderLine, orderData} from '../../../dev/inMemoryApi/orders';
import {
  dropNextRequest,
  recordRequests,
  refuseNextRequest,
  stubResponse,
} from '../../../dev/inMemoryApi/server';

const candle = buildProduct({name: 'Shea Candle', price_pesewas: 15000});
const vase = buildProduct({name: 'Ribbed Vase', price_pesewas: 8000});
const cart = [
  {product: candle, qty: 2},
  {product: vase, qty: 1},
];

const getKeys = (requests: Request[]) =>
  requests.map(({headers}) => headers.get('Idempotency-Key'));

it('sends nothing while the checkbox is unticked', async () => {
  await renderReview(cart);

  await pressButton('Submit order');

  expect(await screen.findByText('Tick this box to submit your order.')).toBeVisible();
  expect(orderData.orders).toEqual([]);
});

it('shows the order number and Pay at collection', async () => {
  await renderReview(cart);

  await submitReview();

  expect(await screen.findByText('DZ-270108-0001')).toBeVisible();
  expect(screen.getByText('Pay at collection')).toBeVisible();
});

it('sends one request for a double tap', async () => {
  await renderReview(cart);
  await confirmDetails();
  const submitButton = await screen.findByRole('button', {name: 'Submit order', disabled: false});

  fireEvent.press(submitButton);
  fireEvent.press(submitButton);

  await screen.findByText('Pay at collection');
  expect(orderData.orders).toHaveLength(1);
});

it('submits the new total after price_changed', async () => {
  refuseNextRequest('post', '/orders', 409, 'price_changed', {
    prices: [{product_id: candle.id, price_pesewas: 16000}],
  });
  await renderReview(cart);
  await submitReview();
  await screen.findByText('Price changed from GHS 150.00 to GHS 160.00');

  await pressButton('Submit order');

  await screen.findByText('Pay at collection');
  expect(orderData.orders).toMatchObject([{subtotal_pesewas: 40000}]);
});

it('submits the available units after insufficient_stock', async () => {
  refuseNextRequest('post', '/orders', 409, 'insufficient_stock', {
    stock: [
      {product_id: candle.id, stock_qty: 1},
      {product_id: vase.id, stock_qty: 0},
    ],
  });
  await renderReview(cart);
  await submitReview();
  await screen.findByText('Only 1 left. You asked for 2.');

  await pressButton('Submit order');

  await screen.findByText('Pay at collection');
  expect(orderData.orders).toMatchObject([{lines: [{product_id: candle.id, qty: 1}]}]);
});

it('explains too_many_submitted_orders', async () => {
  refuseNextRequest('post', '/orders', 409, 'too_many_submitted_orders');
  await renderReview(cart);

  await submitReview();

  expect(await screen.findByText(/several orders waiting for us to confirm/)).toBeVisible();
});

it('reuses the idempotency key after a lost response and a restart', async () => {
  dropNextRequest('post', '/orders');
  const requests = recordRequests('post', '/orders');
  const {closeApp} = await renderReview(cart);
  await submitReview();
  await screen.findByText(/couldn’t confirm your order/);
  await closeApp();

  await renderApp({route: {name: 'ReviewOrder'}});
  await submitReview();

  await screen.findByText('Pay at collection');
  const [firstKey, secondKey] = getKeys(requests);
  expect([firstKey, secondKey]).toEqual([expect.any(String), firstKey]);
});

it('uses a new idempotency key after a refusal', async () => {
  refuseNextRequest('post', '/orders', 409, 'too_many_submitted_orders');
  const requests = recordRequests('post', '/orders');
  await renderReview(cart);
  await submitReview();
  await screen.findByText(/several orders waiting/);

  await pressButton('Submit order');

  await screen.findByText('Pay at collection');
  expect(new Set(getKeys(requests)).size).toBe(2);
});

it('removes only the lines of the confirmed order from the cart', async () => {
  const earlierOrder = buildOrder({lines: [buildOrderLine(candle, 2)]});
  orderData.orders = [earlierOrder];
  stubResponse('post', '/orders', earlierOrder);
  const {store} = await renderReview(cart);

  await submitReview();

  await screen.findByText('Pay at collection');
  expect(selectCartLines(store.getState())).toMatchObject([{product_id: vase.id}]);
});

it('asks for sign-in after a 401', async () => {
  refuseNextRequest('post', '/orders', 401, 'unauthorized');
  await renderReview(cart);

  await submitReview();

  expect(await screen.findByText('Sign in to continue')).toBeVisible();
});
