import {act, screen} from '@testing-library/react-native';

import {endSession} from '@/features/session/sessionSlice';
import type {Notification} from '@/services/generatedApi';
import {completeSignIn} from '@/testing/accountActions';
import {pressButton} from '@/testing/interactions';
import {renderApp} from '@/testing/renderApp';
import {sendSocketMessage} from '@/testing/sockets';
import {waitForIdleApi} from '@/testing/waiting';

import {buildProduct, catalogData} from '../../dev/inMemoryApi/catalog';
import {buildDesignRequest, designRequestData} from '../../dev/inMemoryApi/designRequests';
import {buildNotification, notificationData} from '../../dev/inMemoryApi/notifications';
import {buildOrder, orderData} from '../../dev/inMemoryApi/orders';
import {createStandInServices} from '../../dev/standInServices';

const order = buildOrder();
const product = buildProduct({description: 'Woven by hand.'});
const designRequest = buildDesignRequest({status: 'answered', reply: 'Try a jute rug.'});
const orderReady = buildNotification({title: 'Ready', subject_id: order.id});

let deviceServices = createStandInServices();

const getDisplayedTitles = () =>
  deviceServices.notifications.displayedNotifications.map(({title}) => title);

async function renderConnectedApp() {
  const app = await renderApp({tab: 'CartTab', isSignedIn: true, deviceServices});
  await sendSocketMessage({type: 'ready'});
  await waitForIdleApi(app.store);
  return app;
}

async function pushNotification(notification: Notification) {
  notificationData.notifications.unshift(notification);
  await sendSocketMessage({type: 'push', notification});
}

async function pressDisplayedNotification() {
  const {notifications} = deviceServices;
  await act(async () => notifications.pressNotification(notifications.displayedNotifications[0]!));
}

beforeEach(async () => {
  orderData.orders = [order];
  designRequestData.requests = [designRequest];
  catalogData.products = [product];
  deviceServices = createStandInServices();
  await deviceServices.notifications.setPermission('granted');
});

describe('display', () => {
  it('shows a push that is delivered twice once', async () => {
    await renderConnectedApp();

    await pushNotification(orderReady);
    await sendSocketMessage({type: 'push', notification: orderReady});

    expect(getDisplayedTitles()).toEqual(['Ready']);
  });

  it('shows nothing from before sign-in', async () => {
    notificationData.notifications = [orderReady];
    const {closeApp} = await renderConnectedApp();
    await closeApp();

    await renderConnectedApp();

    expect(getDisplayedTitles()).toEqual([]);
  });

  it('shows what was missed while the app was closed, and repeats no push', async () => {
    const {closeApp} = await renderConnectedApp();
    await pushNotification(buildNotification({title: 'Pushed'}));
    await closeApp();
    notificationData.notifications.unshift(buildNotification({title: 'Missed'}));

    await renderConnectedApp();

    expect(getDisplayedTitles()).toEqual(['Pushed', 'Missed']);
  });

  it('shows only the latest missed notification about an order', async () => {
    const {store} = await renderConnectedApp();
    const orderCancelled = buildNotification({title: 'Cancelled', subject_id: order.id});
    notificationData.notifications = [orderCancelled, orderReady];

    await sendSocketMessage({type: 'ready'});

    await waitForIdleApi(store);
    expect(getDisplayedTitles()).toEqual(['Cancelled']);
  });

  it('clears the tray when the session ends', async () => {
    const {store} = await renderConnectedApp();
    await pushNotification(orderReady);

    await act(async () => store.dispatch(endSession()));

    expect(getDisplayedTitles()).toEqual([]);
  });
});

describe('a press', () => {
  it.each([
    ['order', order.id, order.number],
    ['design_request', designRequest.id, 'Try a jute rug.'],
    ['product', product.id, 'Woven by hand.'],
    ['favourites', null, 'No favourites yet'],
  ] as const)('opens its %s', async (subject_type, subject_id, expectedText) => {
    await renderConnectedApp();
    await pushNotification(buildNotification({subject_type, subject_id}));

    await pressDisplayedNotification();

    expect(await screen.findByText(expectedText)).toBeVisible();
  });

  describe('while the app is closed', () => {
    beforeEach(async () => {
      const {closeApp} = await renderConnectedApp();
      await pushNotification(orderReady);
      await closeApp();
      await pressDisplayedNotification();
    });

    it('opens its order once the app has started', async () => {
      await renderApp({deviceServices});

      expect(await screen.findByText(order.number)).toBeVisible();
    });

    it('leaves Account under the order', async () => {
      await renderApp({deviceServices});

      await pressButton('Back');

      expect(await screen.findByRole('button', {name: 'Edit profile'})).toBeVisible();
    });

    it('opens its order through sign-in when the session is gone', async () => {
      await deviceServices.secureStorage.removeItem('persist:session');
      await renderApp({deviceServices});

      await pressButton('Sign in');
      await completeSignIn();

      expect(await screen.findByText(order.number)).toBeVisible();
    });
  });
});
