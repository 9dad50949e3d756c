import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import {selectCartLines} from '@/features/cart/cartSlice';
import {setOffline} from '@/features/connectivity/connectivitySlice';
import type {Order, Product} from '@/services/generatedApi';
import {pressButton} from '@/testing/interactions';
import {renderApp} from '@/testing/renderApp';

import {buildProduct, catalogData} from '../../../dev/inMemoryApi/catalog';
import {
  buildOrder,
  buildOrderLine,
  changeOrderStatus,
  orderData,
} from '../../../dev/inMemoryApi/orders';
import {
  disconnectNetwork,
  dropNextRequest,
  refuseNextRequest,
} from '../../../dev/inMemoryApi/server';

async function renderOrder(order: Order, cart?: {product: Product; qty: number}[]) {
  orderData.orders = [order];
  const app = await renderApp({
    tab: 'AccountTab',
    route: {name: 'OrderDetail', params: {orderId: order.id}},
    isSignedIn: true,
    cart,
  });
  await screen.findByText(order.number);
  return app;
}

async function renderOrderOffline(order: Order) {
  const {store} = await renderOrder(order);
  disconnectNetwork();
  await act(async () => store.dispatch(setOffline(true)));
}

const queryButton = (name: string) => screen.queryByRole('button', {name});

it('shows the collect-by date of a ready order', async () => {
  await renderOrder(buildOrder({status: 'ready_for_collection', collect_by: '2027-01-15'}));

  expect(screen.getByText('Collect by 15 Jan 2027')).toBeVisible();
});

it('explains that an overdue order may be cancelled', async () => {
  await renderOrder(
    buildOrder({status: 'ready_for_collection', collect_by: '2027-01-15', is_overdue: true}),
  );

  expect(screen.getByText(/due for collection by 15 Jan 2027.*may cancel it/)).toBeVisible();
});

it.each([
  ['submitted', ['Show collection pass', 'Change collector', 'Reorder', 'Cancel order']],
  ['confirmed', ['Show collection pass', 'Change collector', 'Reorder']],
  ['ready_for_collection', ['Show collection pass', 'Change collector', 'Reorder']],
  ['collected', ['Reorder']],
  ['cancelled', ['Reorder']],
] as const)('with status %s offers %j', async (status, expectedNames) => {
  await renderOrder(buildOrder({status, collector_name: 'Kofi Mensah'}));

  const allNames = ['Show collection pass', 'Change collector', 'Reorder', 'Cancel order'];
  expect(allNames.filter(queryButton)).toEqual(expectedNames);
});

it('says so when the order does not exist', async () => {
  await renderApp({
    tab: 'AccountTab',
    route: {name: 'OrderDetail', params: {orderId: 'unknown'}},
    isSignedIn: true,
  });

  expect(await screen.findByText('No longer available')).toBeVisible();
});

describe('Cancel order', () => {
  async function confirmCancellation() {
    await pressButton('Cancel order');
    await pressButton('Yes, cancel order');
  }

  function refuseCancellation(currentStatus: string) {
    const details = {current_status: currentStatus};
    refuseNextRequest('post', '/orders/:id/cancel', 409, 'invalid_transition', details);
  }

  it('adds Cancelled to the timeline', async () => {
    await renderOrder(buildOrder());

    await confirmCancellation();

    expect(await screen.findByRole('listitem', {name: /Cancelled/})).toBeVisible();
  });

  it('sends nothing after Keep order', async () => {
    await renderOrder(buildOrder());
    await pressButton('Cancel order');

    await pressButton('Keep order');

    expect(screen.queryByText('Cancel this order?')).toBeNull();
    expect(orderData.orders).toMatchObject([{status: 'submitted'}]);
  });

  it('explains a refusal and shows that staff confirmed the order', async () => {
    const order = buildOrder();
    await renderOrder(order);
    changeOrderStatus(order, 'confirmed');
    refuseCancellation('confirmed');

    await confirmCancellation();

    const confirmedStep = screen.getByRole('listitem', {name: /Confirmed/});
    await waitFor(() => expect(confirmedStep).toHaveTextContent(/8 Jan 2027/));
    expect(screen.getByText(/has just confirmed this order/)).toBeVisible();
  });

  it('reports success when the order is already cancelled', async () => {
    const order = buildOrder();
    await renderOrder(order);
    changeOrderStatus(order, 'cancelled');
    refuseCancellation('cancelled');

    await confirmCancellation();

    expect(await screen.findByText('Order cancelled')).toBeVisible();
  });

  it('reports a lost request', async () => {
    await renderOrder(buildOrder());
    dropNextRequest('post', '/orders/:id/cancel');

    await confirmCancellation();

    expect(await screen.findByText(/couldn’t confirm the cancellation/)).toBeVisible();
  });

  it('is disabled offline, with the reason', async () => {
    await renderOrderOffline(buildOrder());

    expect(queryButton('Cancel order')).toBeDisabled();
    expect(screen.getByText(/needs a connection/)).toBeVisible();
  });
});

describe('Reorder', () => {
  const candle = buildProduct({name: 'Shea Candle', price_pesewas: 15000});
  const vase = buildProduct({name: 'Ribbed Vase', price_pesewas: 8000});
  const order = buildOrder({
    status: 'collected',
    lines: [buildOrderLine(candle, 2), buildOrderLine(vase, 1)],
  });

  it('opens the cart with the lines at current prices', async () => {
    catalogData.products = [{...candle, price_pesewas: 16000}, vase];
    await renderOrder(order);

    await pressButton('Reorder');

    expect(await screen.findByTestId('subtotal-bar')).toHaveTextContent(/GHS 400\.00/);
  });

  it('adds to the qty that is already in the cart', async () => {
    catalogData.products = [candle, vase];
    const {store} = await renderOrder(order, [{product: candle, qty: 3}]);

    await pressButton('Reorder');

    await screen.findByText('Subtotal');
    expect(selectCartLines(store.getState())).toMatchObject([{qty: 5}, {qty: 1}]);
  });

  it.each([
    ['out of stock', [candle, {...vase, stock_qty: 0}]],
    ['no longer sold', [candle]],
  ])('names a skipped product that is %s', async (reason, products) => {
    catalogData.products = products;
    await renderOrder(order);

    await pressButton('Reorder');

    expect(await screen.findByText(`Skipped Ribbed Vase: ${reason}.`)).toBeVisible();
  });

  it('stays on the order when nothing can be added', async () => {
    catalogData.products = [];
    await renderOrder(order);

    await pressButton('Reorder');

    await screen.findByText('Nothing was added');
    expect(screen.getByText(order.number)).toBeVisible();
  });

  it('adds nothing from a cached response when the price request fails', async () => {
    catalogData.products = [candle, vase];
    const {closeApp} = await renderOrder(order);
    await pressButton('Reorder');
    await screen.findByText('Subtotal');
    await closeApp();
    const {store} = await renderOrder(order);
    disconnectNetwork();

    await pressButton('Reorder');

    await screen.findByText('We couldn’t check today’s prices');
    expect(selectCartLines(store.getState())).toMatchObject([{qty: 2}, {qty: 1}]);
  });

  it('is disabled offline, with the reason', async () => {
    await renderOrderOffline(order);

    expect(queryButton('Reorder')).toBeDisabled();
    expect(screen.getByText(/^Reordering needs a connection/)).toBeVisible();
  });
});

describe('Change collector', () => {
  async function saveCollector(name: string) {
    await pressButton('Change collector');
    fireEvent.changeText(screen.getByLabelText('Collector’s name'), name);
    await pressButton('Save');
  }

  it('shows the saved name', async () => {
    await renderOrder(buildOrder());

    await saveCollector('Kofi Mensah');

    expect(await screen.findByText('Kofi Mensah')).toBeVisible();
  });

  it('clears collector_name for a blank name', async () => {
    await renderOrder(buildOrder({collector_name: 'Kofi Mensah'}));

    await saveCollector('  ');

    await screen.findByText('Collector saved');
    expect(orderData.orders).toMatchObject([{collector_name: null}]);
  });

  it('keeps the typed name after a failure', async () => {
    await renderOrder(buildOrder());
    refuseNextRequest('patch', '/orders/:id', 503, 'database_unavailable');

    await saveCollector('Kofi Mensah');

    await screen.findByText(/Something went wrong/);
    expect(screen.getByLabelText('Collector’s name')).toHaveDisplayValue('Kofi Mensah');
  });

  it('keeps the typed name after the sheet closes', async () => {
    await renderOrder(buildOrder());
    await pressButton('Change collector');
    fireEvent.changeText(screen.getByLabelText('Collector’s name'), 'Kofi');

    await pressButton('Close');
    await pressButton('Change collector');

    expect(screen.getByLabelText('Collector’s name')).toHaveDisplayValue('Kofi');
  });

  it('explains order_closed', async () => {
    await renderOrder(buildOrder());
    refuseNextRequest('patch', '/orders/:id', 409, 'order_closed');

    await saveCollector('Kofi Mensah');

    expect(await screen.findByText(/has just been collected or cancelled/)).toBeVisible();
  });
});
