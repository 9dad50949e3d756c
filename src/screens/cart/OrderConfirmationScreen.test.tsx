import {screen} from '@testing-library/react-native';

import {renderApp} from '@/testing/renderApp';
import {closeSocket} from '@/testing/sockets';
import {waitForIdleApi} from '@/testing/waiting';

import {accountData} from '../../../dev/inMemoryApi/account';
import {buildOrder, orderData} from '../../../dev/inMemoryApi/orders';
import {StandInNotifications} from '../../../dev/StandInNotifications';

const order = buildOrder();
const CONFIRMATION = {route: {name: 'OrderConfirmation', params: {orderId: order.id}}} as const;

const requestPermission = jest.spyOn(StandInNotifications.prototype, 'requestPermission');

async function openAndCloseApp(options: Parameters<typeof renderApp>[0]) {
  const {store, closeApp} = await renderApp({isSignedIn: true, ...options});
  await waitForIdleApi(store);
  await closeApp();
}

beforeEach(() => {
  orderData.orders = [order];
  requestPermission.mockClear();
});

it('offers sign-in when the session ends', async () => {
  await renderApp({isSignedIn: true, ...CONFIRMATION});

  await closeSocket(4401);

  expect(await screen.findByRole('button', {name: 'Sign in'})).toBeVisible();
});

describe('notification permission', () => {
  it('is not requested at launch', async () => {
    await openAndCloseApp({tab: 'AccountTab'});

    expect(requestPermission).not.toHaveBeenCalled();
  });

  it('is requested after the first order', async () => {
    await openAndCloseApp(CONFIRMATION);

    expect(requestPermission).toHaveBeenCalledTimes(1);
  });

  it('is not requested again after a refusal', async () => {
    await new StandInNotifications().setPermission('denied');
    await openAndCloseApp(CONFIRMATION);

    await openAndCloseApp(CONFIRMATION);

    expect(requestPermission).toHaveBeenCalledTimes(1);
  });

  it('is not requested while notifications are switched off', async () => {
    accountData.profile.notify = false;
    await openAndCloseApp({tab: 'AccountTab'});

    await openAndCloseApp(CONFIRMATION);

    expect(requestPermission).not.toHaveBeenCalled();
  });
});
