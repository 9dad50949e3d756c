import {act, screen, waitFor} from '@testing-library/react-native';

import {setOffline} from '@/features/connectivity/connectivitySlice';
import {endSession} from '@/features/session/sessionSlice';
import {renderAccount, renderOrders} from '@/testing/accountActions';
import {returnToForeground} from '@/testing/appState';
import {pressButton} from '@/testing/interactions';
import {renderApp} from '@/testing/renderApp';
import {closeSocket, findOpenSocket, sendSocketMessage} from '@/testing/sockets';
import {advanceTime, waitForIdleApi} from '@/testing/waiting';

import {accountData, SESSION_TOKEN} from '../../dev/inMemoryApi/account';
import {buildDesignRequest, designRequestData} from '../../dev/inMemoryApi/designRequests';
import {notificationData} from '../../dev/inMemoryApi/notifications';
import {buildOrder, orderData} from '../../dev/inMemoryApi/orders';
import {disconnectNetwork, refuseNextRequest} from '../../dev/inMemoryApi/server';

const getSocketStates = () =>
  notificationData.sockets.map(({isOpen}) => (isOpen ? 'open' : 'closed'));

describe('the socket', () => {
  it('sends the session token in its first message', async () => {
    await renderAccount();

    expect((await findOpenSocket()).credentials.token).toBe(SESSION_TOKEN);
  });

  it('stays closed for a guest', async () => {
    const {store} = await renderApp();

    await waitForIdleApi(store);
    expect(getSocketStates()).toEqual([]);
  });

  it('reconnects after the server closes it', async () => {
    await renderAccount();

    await closeSocket(1013);

    await waitFor(() => expect(getSocketStates()).toEqual(['closed', 'open']));
  });

  it('reconnects when the server is not ready within 15 s', async () => {
    const {store} = await renderAccount();
    await waitForIdleApi(store);

    await advanceTime(15_000);

    await waitFor(() => expect(getSocketStates()).toEqual(['closed', 'open']));
  });

  it('reconnects when the fetch of missed notifications fails', async () => {
    refuseNextRequest('get', '/notifications', 500, 'internal_error');
    await renderAccount();

    await sendSocketMessage({type: 'ready'});

    await waitFor(() => expect(getSocketStates()).toEqual(['closed', 'open']));
  });

  it('reconnects at once on return to the foreground', async () => {
    await renderAccount();
    await findOpenSocket();

    await returnToForeground();

    await waitFor(() => expect(getSocketStates()).toEqual(['closed', 'open']));
  });

  it('reconnects when the connection returns', async () => {
    const {store} = await renderAccount();
    await waitForIdleApi(store);

    await act(async () => store.dispatch(setOffline(true)));

    await waitFor(() => expect(getSocketStates()).toEqual(['closed', 'open']));
  });

  it('closes with its session', async () => {
    const {store} = await renderAccount();
    await findOpenSocket();

    await act(async () => store.dispatch(endSession()));
    await advanceTime(60_000);

    expect(getSocketStates()).toEqual(['closed']);
  });

  it('signs the customer out on close code 4401', async () => {
    await renderAccount();

    await closeSocket(4401);

    expect(await screen.findByRole('button', {name: 'Sign in'})).toBeVisible();
  });
});

describe('the push token', () => {
  it('is registered with the profile', async () => {
    await renderAccount();
    const {credentials} = await findOpenSocket();

    await sendSocketMessage({type: 'ready'});

    await waitFor(() => expect(accountData.profile.push_token).toBe(credentials.push_token));
  });

  it('is the same after a restart', async () => {
    const {closeApp} = await renderAccount();
    const {credentials} = await findOpenSocket();
    await closeApp();

    await renderAccount();

    expect((await findOpenSocket()).credentials.push_token).toBe(credentials.push_token);
  });
});

describe('orders', () => {
  const order = buildOrder({status: 'submitted'});

  beforeEach(() => {
    orderData.orders = [order];
  });

  it.each([{type: 'order_updated', order_id: order.id}, {type: 'ready'}] as const)(
    'are refreshed by the $type message',
    async message => {
      await renderOrders();
      await screen.findByText('Submitted');
      orderData.orders = [{...order, status: 'confirmed'}];

      await sendSocketMessage(message);

      expect(await screen.findByText('Confirmed')).toBeVisible();
    },
  );

  it.each([
    ['a socket message', () => sendSocketMessage({type: 'order_updated', order_id: order.id})],
    ['a return to the foreground', returnToForeground],
  ])('still open offline after %s invalidates them', async (_cause, invalidateOrders) => {
    const {store} = await renderOrders();
    await screen.findByText(order.number);
    await pressButton('Back');
    await invalidateOrders();
    await waitForIdleApi(store);
    disconnectNetwork();

    await pressButton('Orders');

    expect(await screen.findByText(order.number)).toBeVisible();
  });
});

it('shows the reply in an open My requests after design_request_updated', async () => {
  const request = buildDesignRequest();
  designRequestData.requests = [request];
  const {store} = await renderAccount();
  await pressButton('My requests');
  await waitForIdleApi(store);
  designRequestData.requests = [{...request, status: 'answered', reply: 'Try a jute rug.'}];

  await sendSocketMessage({type: 'design_request_updated', design_request_id: request.id});

  expect(await screen.findByText('Try a jute rug.')).toBeVisible();
});
