import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {Platform} from 'react-native';

import {renderAccount} from '@/testing/accountActions';
import {returnToForeground} from '@/testing/appState';
import {pressButton} from '@/testing/interactions';
import {waitForIdleApi} from '@/testing/waiting';

import {accountData} from '../../../../dev/inMemoryApi/account';
import {disconnectNetwork, refuseNextRequest} from '../../../../dev/inMemoryApi/server';

const DENIED_HELP = /open your phone’s settings and allow notifications/;

const getToggle = () => screen.getByRole('switch', {name: 'Notifications'});
// The native control's prop is `on` on Android and `value` on iOS.
const isToggleOn = () => getToggle().props.on ?? getToggle().props.value;
const setToggle = (isOn: boolean) => act(async () => fireEvent(getToggle(), 'valueChange', isOn));

async function renderToggle() {
  const {store, deviceServices} = await renderAccount();
  await waitForIdleApi(store);
  return deviceServices;
}

async function renderDeniedToggle() {
  const {notifications} = await renderToggle();
  await notifications.setPermission('denied');
  await pressButton('Allow notifications');
  await screen.findByText(DENIED_HELP);
  return notifications;
}

it('saves the choice in the profile', async () => {
  await renderToggle();

  await setToggle(false);

  await waitFor(() => expect(accountData.profile.notify).toBe(false));
  expect(isToggleOn()).toBe(false);
});

it('rolls back a failed save', async () => {
  refuseNextRequest('patch', '/profile', 500, 'internal_error');
  await renderToggle();

  await setToggle(false);

  expect(await screen.findByText('We couldn’t change your notifications')).toBeVisible();
  expect(isToggleOn()).toBe(true);
});

it('is disabled with a reason while offline', async () => {
  await renderToggle();
  disconnectNetwork();

  await returnToForeground();

  expect(await screen.findByText('Changing this needs a connection.')).toBeVisible();
  expect(getToggle().props).toMatchObject(
    Platform.OS === 'ios' ? {disabled: true} : {enabled: false},
  );
});

it('asks for permission when it is switched on', async () => {
  accountData.profile.notify = false;
  const {notifications} = await renderToggle();

  await setToggle(true);

  await waitFor(async () => expect(await notifications.hasPermission()).toBe(true));
});

it('links to the phone settings when permission is denied', async () => {
  const openSettings = jest.spyOn(await renderDeniedToggle(), 'openSettings');

  await pressButton('Open phone settings');

  expect(openSettings).toHaveBeenCalled();
});

it('reads the permission again on return to the foreground', async () => {
  const notifications = await renderDeniedToggle();
  await notifications.setPermission('granted');

  await returnToForeground();

  await waitFor(() => expect(screen.queryByText(DENIED_HELP)).not.toBeOnTheScreen());
});
