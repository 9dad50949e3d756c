import AsyncStorage from '@react-native-async-storage/async-storage';
import {waitFor} from '@testing-library/react-native';

import {addCartLines} from '@/features/cart/addCartLines';
import {selectCartLines} from '@/features/cart/cartSlice';
import {ordersApi} from '@/services/ordersApi';
import type {AppStore} from '@/store';
import {startStore} from '@/testing/startStore';

import {SESSION_TOKEN} from '../../../dev/inMemoryApi/account';
import {buildProduct} from '../../../dev/inMemoryApi/catalog';
import {buildOrder, orderData} from '../../../dev/inMemoryApi/orders';
import {recordRequests, refuseNextRequest, suspendRequests} from '../../../dev/inMemoryApi/server';
import {endSession, selectIsSignedIn, startSession} from './sessionSlice';

const {cancelOrder, getProfile, listOrderPages} = ordersApi.endpoints;

const order = buildOrder();
const CUSTOMER_DATA_PATTERN = new RegExp(`${SESSION_TOKEN}|${order.number}|233244123456`);

let store: AppStore;
let closeStore: () => Promise<void>;

beforeEach(async () => {
  orderData.orders = [order];
  ({store, closeStore} = await startStore());
  store.dispatch(startSession({token: SESSION_TOKEN}));
});

function sendCustomerRequests() {
  return Promise.all([
    store.dispatch(getProfile.initiate()),
    store.dispatch(listOrderPages.initiate()),
    store.dispatch(cancelOrder.initiate({orderId: order.id})),
  ]);
}

async function serializeStateAndStorage(): Promise<string> {
  await closeStore();
  const rows = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return JSON.stringify([store.getState(), rows]);
}

it('erases the customer from memory and storage when the session ends', async () => {
  await sendCustomerRequests();
  await closeStore();
  ({store, closeStore} = await startStore());

  store.dispatch(endSession());

  expect(await serializeStateAndStorage()).not.toMatch(CUSTOMER_DATA_PATTERN);
});

it('discards the responses that were in flight when the session ended', async () => {
  const resumeQuery = suspendRequests('get', '/orders');
  const resumeMutation = suspendRequests('post', '/orders/:id/cancel');
  const requests = recordRequests('post', '/orders/:id/cancel');
  const results = sendCustomerRequests();
  await waitFor(() => expect(requests).toHaveLength(1));

  store.dispatch(endSession());
  resumeQuery();
  resumeMutation();
  await results;

  expect(await serializeStateAndStorage()).not.toMatch(CUSTOMER_DATA_PATTERN);
});

it('keeps the cart when the session ends', () => {
  store.dispatch(addCartLines([{product: buildProduct(), qty: 2}]));

  store.dispatch(endSession());

  expect(selectCartLines(store.getState())).toMatchObject([{qty: 2}]);
});

it('ends the session on a 401', async () => {
  refuseNextRequest('get', '/profile', 401, 'unauthorized');

  await store.dispatch(getProfile.initiate());

  expect(selectIsSignedIn(store.getState())).toBe(false);
});

it('gives the 401 to the caller of a mutation', async () => {
  refuseNextRequest('post', '/orders/:id/cancel', 401, 'unauthorized');

  const {error} = await store.dispatch(cancelOrder.initiate({orderId: order.id}));

  expect(error).toMatchObject({code: 'unauthorized'});
});

it('keeps a new session after a late 401 for the previous token', async () => {
  refuseNextRequest('get', '/profile', 401, 'unauthorized');
  const resumeRequest = suspendRequests('get', '/profile');
  const requests = recordRequests('get', '/profile');
  const result = store.dispatch(getProfile.initiate());
  await waitFor(() => expect(requests).toHaveLength(1));
  store.dispatch(endSession());
  store.dispatch(startSession({token: 'second-token'}));

  resumeRequest();
  await result;

  expect(selectIsSignedIn(store.getState())).toBe(true);
});
