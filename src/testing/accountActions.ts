import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {pressButton} from './interactions';
import {renderApp} from './renderApp';

export function renderAccount() {
  return renderApp({tab: 'AccountTab', isSignedIn: true});
}

export function renderOrders() {
  return renderApp({tab: 'AccountTab', route: {name: 'Orders'}, isSignedIn: true});
}

export async function requestSignInCode(phoneText = '024 412 3456'): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText('Mobile number'), phoneText);
  await pressButton('Send code');
}

export async function enterSignInCode(text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), text);
}

/** Completes the Sign-in screen, which must be open. */
export async function completeSignIn(): Promise<void> {
  await requestSignInCode();
  await enterSignInCode('123456');
  await waitFor(() => expect(screen.queryByLabelText('6-digit code')).not.toBeOnTheScreen());
}
