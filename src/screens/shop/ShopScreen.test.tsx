import {screen} from '@testing-library/react-native';

import {pressButton} from '@/testing/interactions';
import {renderApp} from '@/testing/renderApp';

import {disconnectNetwork, refuseNextRequest} from '../../../dev/inMemoryApi/server';

it('shows the featured bundle, categories and new arrivals', async () => {
  await renderApp();

  expect(await screen.findByText('Reading Corner')).toBeVisible();
  expect(await screen.findByText('Mirrors')).toBeVisible();
  expect(await screen.findByText('Rattan Mirror')).toBeVisible();
});

it('loads the catalogue on retry after a failure', async () => {
  refuseNextRequest('get', '/categories', 503, 'database_unavailable');
  await renderApp();

  await pressButton('Try again');

  expect(await screen.findByText('Mirrors')).toBeVisible();
});

it('shows the cached catalogue under the banner after an offline restart', async () => {
  const {closeApp} = await renderApp();
  await screen.findByText('Rattan Mirror');
  await closeApp();

  disconnectNetwork();
  await renderApp();

  expect(await screen.findByText('Offline – prices may be out of date')).toBeVisible();
  expect(screen.getByText('Rattan Mirror')).toBeVisible();
});
