import AsyncStorage from '@react-native-async-storage/async-storage';
import {screen} from '@testing-library/react-native';
import {Linking} from 'react-native';

import {renderAccount} from '@/testing/accountActions';
import {pressButton} from '@/testing/interactions';
import {renderApp} from '@/testing/renderApp';
import {API_URL} from '@/utils/apiUrl';

import {accountData, SESSION_TOKEN} from '../../../dev/inMemoryApi/account';
import {buildProduct} from '../../../dev/inMemoryApi/catalog';
import {
  disconnectNetwork,
  recordRequests,
  refuseNextRequest,
  suspendRequests,
} from '../../../dev/inMemoryApi/server';

async function signOut() {
  await pressButton('Sign out');
  await pressButton('Yes, sign out');
  await screen.findByRole('button', {name: 'Sign in'});
}

it('shows the name and number', async () => {
  accountData.profile.display_name = 'Ama';

  await renderAccount();

  expect(await screen.findByText('Ama')).toBeVisible();
  expect(screen.getByText('+233 24 412 3456')).toBeVisible();
});

it('retries a profile that failed to load', async () => {
  refuseNextRequest('get', '/profile', 500, 'internal_error');
  await renderAccount();

  await pressButton('Try again');

  expect(await screen.findByText('+233 24 412 3456')).toBeVisible();
});

it('offers a guest one Sign in button and the links that need no account', async () => {
  await renderApp({tab: 'AccountTab'});

  const buttons = await screen.findAllByRole('button', {
    name: /^(?!Shop|Bundles|Inspire|Cart|Account)\w/,
  });
  expect(buttons.map(button => button.props.accessibilityLabel)).toEqual([
    'Sign in',
    'Ask a designer',
    'My spaces',
    'Privacy',
  ]);
});

it('opens the privacy policy in the browser', async () => {
  await renderApp({tab: 'AccountTab'});

  await pressButton('Privacy');

  expect(Linking.openURL).toHaveBeenCalledWith(`${API_URL}/privacy`);
});

describe('Sign out', () => {
  it('ends the session on the server', async () => {
    const requests = recordRequests('post', '/auth/sign-out');
    await renderAccount();

    await signOut();

    expect(requests[0]?.headers.get('Authorization')).toBe(`Bearer ${SESSION_TOKEN}`);
  });

  it.each([
    ['offline', disconnectNetwork],
    ['when the server does not answer', () => suspendRequests('post', '/auth/sign-out')],
  ])('works %s', async (_case, breakConnection) => {
    breakConnection();
    const {store} = await renderAccount();

    await signOut();

    expect(store.getState().session.token).toBeNull();
  });

  it('erases the number and the token from storage', async () => {
    const {closeApp} = await renderAccount();
    await screen.findByText('+233 24 412 3456');

    await signOut();

    await closeApp();
    const storedText = String(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
    expect(storedText).not.toContain('244123456');
    expect(storedText).not.toContain(SESSION_TOKEN);
  });

  it('keeps the cart', async () => {
    const cart = [{product: buildProduct(), qty: 2}];
    await renderApp({tab: 'AccountTab', isSignedIn: true, cart});

    await signOut();

    expect(screen.getByLabelText('Cart, 2 items')).toBeVisible();
  });
});
