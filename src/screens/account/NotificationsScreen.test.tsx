import {screen} from '@testing-library/react-native';

import {pressButton, renderApp} from '@/testing/renderApp';
import {sendSocketMessage} from '@/testing/sockets';

import {buildNotification, notificationData} from '../../../dev/inMemoryApi/notifications';
import {buildOrder, orderData} from '../../../dev/inMemoryApi/orders';

const order = buildOrder();
const notification = buildNotification({body: 'Collect it at Osu.', subject_id: order.id});

async function openNotifications() {
  await renderApp({tab: 'AccountTab', isSignedIn: true});
  await pressButton('Notifications');
}

it('opens the subject of a notification above the list', async () => {
  orderData.orders = [order];
  notificationData.notifications = [notification];
  await openNotifications();

  await pressButton(/Collect it at Osu/);

  expect(await screen.findByText(order.number)).toBeVisible();
  await pressButton('Back');
  expect(await screen.findByText('Collect it at Osu.')).toBeVisible();
});

it('adds a push to the open list', async () => {
  await openNotifications();
  await screen.findByText('No notifications yet');
  notificationData.notifications = [notification];

  await sendSocketMessage({type: 'push', notification});

  expect(await screen.findByText('Collect it at Osu.')).toBeVisible();
});
