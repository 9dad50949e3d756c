import notifee, {AuthorizationStatus, EventType} from '@notifee/react-native';
import {Linking, Platform} from 'react-native';

import {createNativeNotifications} from './nativeNotifications';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

const mockNotifee = jest.mocked(notifee);
const notification = {id: 'id-1', title: 'Ready', body: 'At Osu', data: {subject_id: 'order-1'}};
const pressEvent = {type: EventType.PRESS, detail: {notification}};
const initialNotification = {notification, pressAction: {id: 'default'}};

const sendForegroundEvent = (event = pressEvent) =>
  mockNotifee.onForegroundEvent.mock.lastCall?.[0](event);
const sendBackgroundEvent = () => mockNotifee.onBackgroundEvent.mock.lastCall?.[0](pressEvent);

async function subscribeListener(service = createNativeNotifications()) {
  const listener = jest.fn();
  service.subscribeToPresses(listener);
  await mockNotifee.getInitialNotification.mock.results[0]?.value;
  return listener;
}

beforeEach(() => {
  jest.clearAllMocks();
  mockNotifee.getInitialNotification.mockResolvedValue(null);
});

it('displays on the channel it creates, with the icon and the launch action', async () => {
  await createNativeNotifications().displayNotification(notification);

  expect(mockNotifee.displayNotification.mock.lastCall?.[0].android).toMatchObject({
    channelId: mockNotifee.createChannel.mock.lastCall?.[0].id,
    smallIcon: 'ic_notification',
    pressAction: {id: 'default'},
  });
});

it('keeps markup in a message as text', async () => {
  await createNativeNotifications().displayNotification({...notification, body: 'A & <b>'});

  expect(mockNotifee.displayNotification.mock.lastCall?.[0].body).toBe(
    Platform.select({android: 'A &amp; &lt;b>', ios: 'A & <b>'}),
  );
});

it.each([AuthorizationStatus.NOT_DETERMINED, AuthorizationStatus.DENIED])(
  'displays nothing with authorization status %i',
  async authorizationStatus => {
    const settings = await notifee.getNotificationSettings();
    mockNotifee.getNotificationSettings.mockResolvedValueOnce({...settings, authorizationStatus});

    await createNativeNotifications().displayNotification(notification);

    expect(notifee.displayNotification).not.toHaveBeenCalled();
  },
);

it('has no permission while its channel is blocked', async () => {
  mockNotifee.isChannelBlocked.mockResolvedValueOnce(true);

  expect(await createNativeNotifications().hasPermission()).toBe(false);
});

it('opens the settings of its platform', async () => {
  await createNativeNotifications().openSettings();

  expect(
    Platform.select({android: notifee.openNotificationSettings, ios: Linking.openSettings}),
  ).toHaveBeenCalled();
});

it.each([
  ['foreground', sendForegroundEvent],
  ['background', sendBackgroundEvent],
])('reports a press in the %s', async (_appState, sendEvent) => {
  const listener = await subscribeListener();

  await sendEvent();

  expect(listener).toHaveBeenCalledWith(notification.data);
});

it('ignores a dismissal', async () => {
  const listener = await subscribeListener();

  sendForegroundEvent({...pressEvent, type: EventType.DISMISSED});

  expect(listener).not.toHaveBeenCalled();
});

it('reports a press event that precedes the listener', async () => {
  const service = createNativeNotifications();
  sendForegroundEvent();

  expect(await subscribeListener(service)).toHaveBeenCalledWith(notification.data);
});

it('reports the initial notification as a press', async () => {
  mockNotifee.getInitialNotification.mockResolvedValue(initialNotification);

  expect(await subscribeListener()).toHaveBeenCalledWith(notification.data);
});

it('reports a press once when it is both an event and the initial notification', async () => {
  mockNotifee.getInitialNotification.mockResolvedValue(initialNotification);
  const service = createNativeNotifications();
  await sendBackgroundEvent();

  expect(await subscribeListener(service)).toHaveBeenCalledTimes(1);
});
