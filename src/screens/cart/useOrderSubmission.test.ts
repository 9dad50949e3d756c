import {act, fireEvent, screen} from '@testing-library/react-native';
import {http, HttpResponse} from 'msw';

import {selectCartLines} from '@/features/cart/cartSlice';
import {endSession} from '@/features/session/sessionSlice';
import type {OrderStatus} from '@/services/generatedApi';
import {completeSignIn} from '@/testing/accountActions';
import {confirmDetails, renderReview, submitReview} from '@/testing/checkoutActions';
import {pressButton} from '@/testing/interactions';
import {renderApp} from '@/testing/renderApp';
import {waitForIdleApi} from '@/testing/waiting';

import {buildProduct, catalogData} from '../../../dev/inMemoryApi/catalog';
import {buildOrder, buildOrderLine, orderData} from '../../../dev/inMemoryApi/orders';
import {getRouteUrl} from '../../../dev/inMemoryApi/responses';
import {
  apiServer,
  dropNextRequest,
  refuseNextRequest,
  suspendRequests,
} from '../../../dev/inMemoryApi/server';

const sofa = buildProduct({name: 'Linen Sofa', stock_qty: 1});
const cart = [{product: sofa, qty: 1}];

async function submitCart() {
  const app = await renderReview(cart);
  await submitReview();
  return app;
}

function replayNextOrder(status: OrderStatus) {
  const order = buildOrder({number: 'DZ-261201-0007', status, lines: [buildOrderLine(sofa)]});
  orderData.orders = [order];
  apiServer.use(http.post(getRouteUrl('/orders'), () => HttpResponse.json(order), {once: true}));
}

describe('after a lost response for the last unit', () => {
  async function loseResponse() {
    dropNextRequest('post', '/orders');
    const app = await submitCart();
    await screen.findByText(/couldn’t confirm your order/);
    await waitForIdleApi(app.store);
    catalogData.products = [{...sofa, stock_qty: 0}];
    return app;
  }

  async function retryAfterRestart() {
    const {store} = await renderApp({route: {name: 'ReviewOrder'}});
    await waitForIdleApi(store);
    await submitReview();
  }

  it('allows a retry although stock_qty is 0', async () => {
    const {closeApp} = await loseResponse();
    await closeApp();

    await retryAfterRestart();

    expect(await screen.findByText('Pay at collection')).toBeVisible();
  });

  it('shows the line as out of stock once the retry is refused', async () => {
    const {closeApp} = await loseResponse();
    await closeApp();
    const stock = [{product_id: sofa.id, stock_qty: 0}];
    refuseNextRequest('post', '/orders', 409, 'insufficient_stock', {stock});

    await retryAfterRestart();

    expect(await screen.findByText('Out of stock. Not in your total.')).toBeVisible();
  });

  it('shows the line as out of stock once the session has ended', async () => {
    const {store, closeApp} = await loseResponse();
    await act(async () => store.dispatch(endSession()));
    await closeApp();

    await renderApp({tab: 'CartTab'});

    expect(await screen.findByText('Out of stock. Not in your total.')).toBeVisible();
  });
});

it.each(['cancelled', 'collected'] as const)(
  'places a new order when the key replays a %s order',
  async status => {
    replayNextOrder(status);

    await submitCart();

    expect(await screen.findByText('DZ-270108-0002')).toBeVisible();
  },
);

it('keeps the cart when the order that follows a closed replay is refused', async () => {
  refuseNextRequest('post', '/orders', 409, 'too_many_submitted_orders');
  replayNextOrder('cancelled');

  const {store} = await submitCart();

  await screen.findByText(/several orders waiting/);
  expect(selectCartLines(store.getState())).toMatchObject([{product_id: sofa.id, qty: 1}]);
});

it('warns when the replayed order lacks the latest changes', async () => {
  replayNextOrder('submitted');
  await renderReview(cart);
  await confirmDetails();
  fireEvent.changeText(screen.getByLabelText('Note (optional)'), 'Please wrap it.');

  await pressButton('Submit order');

  expect(await screen.findByText('Your earlier order did reach us')).toBeVisible();
});

it('shows no warning when the replayed order matches the cart', async () => {
  replayNextOrder('submitted');

  await submitCart();

  await screen.findByText('Pay at collection');
  expect(screen.queryByText('Your earlier order did reach us')).not.toBeOnTheScreen();
});

it('stays busy after a double tap', async () => {
  suspendRequests('post', '/orders');
  await renderReview(cart);
  await confirmDetails();
  const submitButton = await screen.findByRole('button', {name: 'Submit order', disabled: false});

  await act(async () => {
    fireEvent.press(submitButton);
    fireEvent.press(submitButton);
  });

  expect(submitButton).toBeBusy();
});

it('shows no signed-out notice after the sign-in that follows a 401', async () => {
  refuseNextRequest('post', '/orders', 401, 'unauthorized');
  await submitCart();

  await pressButton('Sign in');
  await completeSignIn();

  await screen.findByRole('button', {name: 'Submit order', disabled: false});
  expect(screen.queryByText(/been signed out/)).not.toBeOnTheScreen();
});
