import {fireEvent, screen} from '@testing-library/react-native';

import {renderAccount} from '@/testing/accountActions';
import {pressButton} from '@/testing/interactions';
import {closeSocket} from '@/testing/sockets';
import {waitForIdleApi} from '@/testing/waiting';

import {
  disconnectNetwork,
  dropNextRequest,
  refuseNextRequest,
  suspendRequests,
} from '../../../dev/inMemoryApi/server';

const getDeleteButton = () => screen.getByRole('button', {name: 'Delete my account'});

async function typeConfirmation(text: string) {
  const app = await renderAccount();
  await pressButton('Delete account');
  fireEvent.changeText(await screen.findByLabelText('Type DELETE to confirm'), text);
  return app;
}

it.each(['', 'DELET', 'DELETED'])('is disabled for the text "%s"', async text => {
  await typeConfirmation(text);

  expect(getDeleteButton()).toBeDisabled();
});

it.each(['DELETE ', 'Delete'])('is enabled for the text "%s"', async text => {
  await typeConfirmation(text);

  expect(getDeleteButton()).toBeEnabled();
});

it('opens Shop after the deletion', async () => {
  await typeConfirmation('DELETE');

  await pressButton('Delete my account');

  expect(await screen.findByText('Shop by category')).toBeVisible();
});

it('signs out after the deletion', async () => {
  const {store} = await typeConfirmation('DELETE');

  await pressButton('Delete my account');
  await screen.findByText('Shop by category');

  expect(store.getState().session.token).toBeNull();
});

it('confirms the deletion when the socket closes before the response', async () => {
  const resumeRequests = suspendRequests('delete', '/account');
  await typeConfirmation('DELETE');
  fireEvent.press(getDeleteButton());

  await closeSocket(4401);
  resumeRequests();

  expect(await screen.findByText('Your account has been deleted')).toBeVisible();
});

it('confirms the deletion when the session is revoked after a lost response', async () => {
  dropNextRequest('delete', '/account');
  const {store} = await typeConfirmation('DELETE');
  await pressButton('Delete my account');
  await waitForIdleApi(store);

  await closeSocket(4401);

  expect(await screen.findByText('Your account has been deleted')).toBeVisible();
});

it('stays signed in after a failure', async () => {
  refuseNextRequest('delete', '/account', 500, 'internal_error');
  await typeConfirmation('DELETE');

  await pressButton('Delete my account');

  expect(await screen.findByText(/Something went wrong/)).toBeVisible();
  expect(getDeleteButton()).toBeEnabled();
});

it('reports no deletion when the session had expired', async () => {
  refuseNextRequest('delete', '/account', 401, 'unauthorized');
  await typeConfirmation('DELETE');

  await pressButton('Delete my account');

  expect(await screen.findByText('Sign in to continue')).toBeVisible();
  expect(screen.queryByText('Your account has been deleted')).not.toBeOnTheScreen();
});

it('is disabled with a reason while offline', async () => {
  disconnectNetwork();

  await typeConfirmation('DELETE');

  expect(await screen.findByText('Deleting your account needs a connection.')).toBeVisible();
  expect(getDeleteButton()).toBeDisabled();
});
