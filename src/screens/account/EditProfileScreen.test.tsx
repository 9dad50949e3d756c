import {fireEvent, screen} from '@testing-library/react-native';

import {renderAccount} from '@/testing/accountActions';
import {pressButton} from '@/testing/interactions';

import {accountData} from '../../../dev/inMemoryApi/account';
import {refuseNextRequest} from '../../../dev/inMemoryApi/server';

async function typeName(name: string) {
  await renderAccount();
  await pressButton('Edit profile');
  fireEvent.changeText(await screen.findByLabelText('Your name'), name);
}

it('shows the saved name on Account', async () => {
  await typeName('  Ɛfua  ');

  await pressButton('Save');

  expect(await screen.findByText('Ɛfua')).toBeVisible();
  expect(accountData.profile.display_name).toBe('Ɛfua');
});

it('removes the name when the field is blank', async () => {
  accountData.profile.display_name = 'Ama';
  await typeName(' ');

  await pressButton('Save');

  await screen.findByText('Profile saved');
  expect(accountData.profile.display_name).toBeNull();
});

it('keeps the typed name after a failed save', async () => {
  refuseNextRequest('patch', '/profile', 500, 'internal_error');
  await typeName('Ama');

  await pressButton('Save');

  expect(await screen.findByText(/Something went wrong/)).toBeVisible();
  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Ama');
});

it('keeps an unsaved name after Back and Keep editing', async () => {
  await typeName('Ama');

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Ama');
});

it('returns to Account after Back and Discard', async () => {
  await typeName('Ama');

  await pressButton('Back');
  await pressButton('Discard');

  expect(await screen.findByRole('button', {name: 'Edit profile'})).toBeVisible();
});
