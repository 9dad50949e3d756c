import {screen} from '@testing-library/react-native';

import {renderOrders} from '@/testing/accountActions';
import {renderReview, submitReview} from '@/testing/checkoutActions';
import {pressButton} from '@/testing/interactions';

import {buildProduct} from '../../../dev/inMemoryApi/catalog';
import {buildOrder, changeOrderStatus, orderData} from '../../../dev/inMemoryApi/orders';
import {disconnectNetwork, refuseNextRequest} from '../../../dev/inMemoryApi/server';

const findOrderCard = () => screen.findByRole('button', {name: /DZ-270108-0001/});

it('shows the number, date, status and total of an order', async () => {
  orderData.orders = [buildOrder({subtotal_pesewas: 125000})];

  await renderOrders();

  expect(await findOrderCard()).toHaveTextContent(/Submitted.*8 Jan 2027.*GHS 1,250\.00/);
});

it.each([
  [false, 'Collect by 15 Jan 2027'],
  [true, 'Overdue: was due by 15 Jan 2027'],
])('with is_overdue %s shows "%s" on a ready order', async (isOverdue, expectedText) => {
  orderData.orders = [
    buildOrder({status: 'ready_for_collection', collect_by: '2027-01-15', is_overdue: isOverdue}),
  ];

  await renderOrders();

  expect(await screen.findByText(expectedText)).toBeVisible();
});

it('says so when there are no orders', async () => {
  await renderOrders();

  expect(await screen.findByText('No orders yet')).toBeVisible();
});

it('loads the orders on retry after a failure', async () => {
  orderData.orders = [buildOrder()];
  refuseNextRequest('get', '/orders', 503, 'database_unavailable');
  await renderOrders();

  await pressButton('Try again');

  expect(await findOrderCard()).toBeVisible();
});

it('shows the newer status that Order detail fetched', async () => {
  const order = buildOrder();
  orderData.orders = [order];
  await renderOrders();
  await findOrderCard();
  changeOrderStatus(order, 'cancelled');

  await pressButton(/DZ-270108-0001/);
  await screen.findByText('Total');
  await pressButton('Back');

  expect(await findOrderCard()).toHaveTextContent(/Cancelled/);
});

describe('after an offline restart', () => {
  it('opens the pass of an order that was seen only in the list', async () => {
    orderData.orders = [buildOrder({collection_code: '482915'})];
    const {closeApp} = await renderOrders();
    await findOrderCard();
    await closeApp();
    disconnectNetwork();
    await renderOrders();

    await pressButton(/DZ-270108-0001/);
    await pressButton('Show collection pass');

    expect(await screen.findByLabelText('Collection code: 4, 8, 2, 9, 1, 5')).toBeVisible();
  });

  it('lists an order that was just placed', async () => {
    const {closeApp} = await renderReview([{product: buildProduct(), qty: 1}]);
    await submitReview();
    await screen.findByText('Pay at collection');
    await closeApp();
    disconnectNetwork();

    await renderOrders();

    expect(await findOrderCard()).toBeVisible();
  });
});
