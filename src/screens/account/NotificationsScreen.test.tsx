import {screen} from '@testing-library/react-native';

import {renderAccount} from '@/testing/accountActions';
import {pressButton} from '@/testing/interactions';
import {sendSocketMessage} from '@/testing/sockets';

import {buildNotification, notificationData} from '../../../dev/inMemoryApi/notifications';
import {buildOrder, orderData} from '../../../dev/inMemoryApi/orders';

const order = buildOrder();
const notification = buildNotification({body: 'Collect it at Osu.', subject_id: order.id});

async function openNotifications() {
  await renderAccount();
  await pressButton('Notifications');
}

describe('a tapped notification', () => {
  beforeEach(async () => {
    orderData.orders = [order];
    notificationData.notifications = [notification];
    await openNotifications();
    await pressButton(/Collect it at Osu/);
  });

  it('opens its subject', async () => {
    expect(await screen.findByText(order.number)).toBeVisible();
  });

  it('leaves the list under its subject', async () => {
    await screen.findByText(order.number);

    await pressButton('Back');

    expect(await screen.findByText('Collect it at Osu.')).toBeVisible();
  });
});

it('adds a push to the open list', async () => {
  await openNotifications();
  await screen.findByText('No notifications yet');
  notificationData.notifications = [notification];

  await sendSocketMessage({type: 'push', notification});

  expect(await screen.findByText('Collect it at Osu.')).toBeVisible();
});
