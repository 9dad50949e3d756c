import {waitFor} from '@testing-library/react-native';
import dayjs from 'dayjs';

import {MAX_STORED_JSON_LENGTH} from '@/features/persistence/sizeLimit';
import type {Order} from '@/services/generatedApi';
import {ordersApi} from '@/services/ordersApi';
import type {AppStore} from '@/store';
import {startStore} from '@/testing/startStore';

import {buildProduct} from '../../../dev/inMemoryApi/catalog';
import {
  buildOrder,
  buildOrderLine,
  changeOrderStatus,
  orderData,
} from '../../../dev/inMemoryApi/orders';
import {SEED_TIMESTAMP} from '../../../dev/inMemoryApi/seededData';
import {selectOrderList, selectStoredOrder, selectStoredOrders} from './ordersSlice';

const {getOrder, listOrderPages} = ordersApi.endpoints;

let store: AppStore;

beforeEach(async () => {
  ({store} = await startStore());
});

async function receiveOrder(order: Order) {
  orderData.orders = [order];
  await store.dispatch(getOrder.initiate({orderId: order.id}, {subscribe: false}));
}

async function receiveAllPages(orders: Order[]) {
  orderData.orders = orders;
  let result = await store.dispatch(listOrderPages.initiate());
  while (result.hasNextPage) {
    result = await store.dispatch(listOrderPages.initiate(undefined, {direction: 'forward'}));
  }
  return result.data;
}

/** Returns collected orders that were placed after SEED_TIMESTAMP, the latest first. */
function buildCollectedOrders(orderCount: number, fields: Partial<Order> = {}): Order[] {
  return Array.from({length: orderCount}, (_, index) => {
    const createdAt = dayjs(SEED_TIMESTAMP).add(orderCount - index, 'day');
    return buildOrder({status: 'collected', created_at: createdAt.toISOString(), ...fields});
  });
}

it('ignores an older copy that arrives late', async () => {
  const order = buildOrder({status: 'submitted', updated_at: '2027-01-08T10:00:00Z'});
  await receiveOrder({...order, status: 'confirmed', updated_at: '2027-01-08T10:00:00.250000Z'});

  await receiveAllPages([order]);

  expect(selectStoredOrder(store.getState(), order.id)?.status).toBe('confirmed');
});

it('takes is_overdue from a later response with the same updated_at', async () => {
  const order = buildOrder({is_overdue: false});
  await receiveOrder(order);

  await receiveAllPages([{...order, is_overdue: true}]);

  expect(selectStoredOrder(store.getState(), order.id)?.is_overdue).toBe(true);
});

it('keeps the state reference when a response is unchanged', async () => {
  const order = buildOrder();
  await receiveOrder(order);
  const previousState = store.getState().orders;

  await receiveAllPages([order]);

  expect(store.getState().orders).toBe(previousState);
});

it('stores an old open order and the latest 48 closed ones', async () => {
  const openOrder = buildOrder({status: 'ready_for_collection'});
  const closedOrders = buildCollectedOrders(60);

  await receiveAllPages([...closedOrders, openOrder]);

  expect(selectStoredOrders(store.getState())).toEqual([...closedOrders.slice(0, 48), openOrder]);
});

it('drops closed orders before an open one to stay within the size limit', async () => {
  const openOrder = buildOrder({status: 'confirmed'});
  const lines = Array.from({length: 100}, () => buildOrderLine(buildProduct()));

  await receiveAllPages([...buildCollectedOrders(20, {lines}), openOrder]);

  const storedOrders = selectStoredOrders(store.getState());
  expect(JSON.stringify(storedOrders).length).toBeLessThan(MAX_STORED_JSON_LENGTH);
  expect(storedOrders).toContainEqual(openOrder);
});

it('lists fetched orders that are too old to be stored', async () => {
  const orders = buildCollectedOrders(60);

  const data = await receiveAllPages(orders);

  expect(selectOrderList(store.getState(), data)).toEqual(orders);
});

it('removes an order after not_found', async () => {
  const order = buildOrder();
  await receiveOrder(order);
  orderData.orders = [];

  await store.dispatch(getOrder.initiate({orderId: order.id}));

  expect(selectStoredOrders(store.getState())).toEqual([]);
});

it('refreshes an open order on a live update, although no screen shows it', async () => {
  const order = buildOrder({status: 'confirmed'});
  await receiveOrder(order);
  changeOrderStatus(order, 'ready_for_collection');

  store.dispatch(ordersApi.util.invalidateTags(['Order']));

  await waitFor(() =>
    expect(selectStoredOrder(store.getState(), order.id)?.status).toBe('ready_for_collection'),
  );
});
