import {act, screen} from '@testing-library/react-native';

import {enterSignInCode, requestSignInCode} from '@/testing/accountActions';
import {pressButton} from '@/testing/interactions';
import {renderApp} from '@/testing/renderApp';

import {recordRequests, refuseNextRequest} from '../../../dev/inMemoryApi/server';

async function submitPhone(phoneText?: string) {
  const app = await renderApp({tab: 'AccountTab', route: {name: 'Orders'}});
  await pressButton('Sign in');
  await requestSignInCode(phoneText);
  return app;
}

it('normalises the number as typed', async () => {
  await submitPhone('024 412 3456');

  expect(await screen.findByText('We sent a 6-digit code to +233 24 412 3456.')).toBeVisible();
});

it('rejects a landline number', async () => {
  await submitPhone('030 212 3456');

  expect(await screen.findByText(/Enter a Ghana mobile number/)).toBeVisible();
});

it('shows Try again later when the SMS fails', async () => {
  refuseNextRequest('post', '/auth/request-code', 503, 'sms_unavailable');

  await submitPhone();

  expect(await screen.findByText('Try again later')).toBeVisible();
});

it('returns to the previous screen after the code is accepted', async () => {
  await submitPhone();

  await enterSignInCode('123456');

  expect(await screen.findByText('No orders yet')).toBeVisible();
});

it('takes the code from a pasted SMS', async () => {
  const requests = recordRequests('post', '/auth/verify');
  await submitPhone();

  await enterSignInCode('Your Dzifa code is 123456. It expires in 10 minutes.');

  await screen.findByText('No orders yet');
  expect(await requests[0]?.json()).toEqual({phone: '+233244123456', code: '123456'});
});

it.each([
  [400, 'code_incorrect', 'Code incorrect'],
  [429, 'rate_limited', 'Try again later'],
])('maps %i %s to "%s"', async (status, code, expectedMessage) => {
  refuseNextRequest('post', '/auth/verify', status, code);
  await submitPhone();

  await enterSignInCode('123456');

  expect(await screen.findByText(expectedMessage)).toBeVisible();
});

it('counts background time towards the resend delay', async () => {
  await submitPhone();
  await screen.findByRole('button', {name: /Resend code in/, disabled: true});

  jest.setSystemTime(Date.now() + 60_000);
  act(() => jest.advanceTimersByTime(1000));

  expect(screen.getByRole('button', {name: 'Resend code'})).toBeEnabled();
});

it('resumes at the code step after a restart', async () => {
  const {closeApp} = await submitPhone();
  await screen.findByText('Enter your code');
  await closeApp();

  await renderApp({route: {name: 'SignIn'}});

  expect(await screen.findByText('Enter your code')).toBeVisible();
});
