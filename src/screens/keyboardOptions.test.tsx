import {screen} from '@testing-library/react-native';
import {Platform} from 'react-native';

import {requestSignInCode} from '@/testing/accountActions';
import {renderApp} from '@/testing/renderApp';
import {waitForIdleApi} from '@/testing/waiting';

it.each([
  ['SignIn', /^Mobile number/, {inputMode: 'tel', autoComplete: 'tel', enterKeyHint: 'send'}],
  ['ReviewOrder', /collect.*optional/i, {autoComplete: 'name', enterKeyHint: 'next'}],
  ['DesignRequest', /^Budget/, {inputMode: 'decimal', enterKeyHint: 'done'}],
] as const)('sets the keyboard options of %s field %s', async (name, label, expectedProps) => {
  const {store} = await renderApp({route: {name}, isSignedIn: true});
  await waitForIdleApi(store);

  expect(screen.getByLabelText(label).props).toMatchObject(expectedProps);
});

it('requests SMS autofill for the sign-in code', async () => {
  await renderApp({route: {name: 'SignIn'}});
  await requestSignInCode();

  expect((await screen.findByLabelText('6-digit code')).props).toMatchObject({
    inputMode: 'numeric',
    autoComplete: Platform.OS === 'android' ? 'sms-otp' : 'one-time-code',
  });
});
