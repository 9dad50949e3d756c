import {screen} from '@testing-library/react-native';

import {pressButton} from '@/testing/interactions';
import {renderApp} from '@/testing/renderApp';

import {albumData} from '../../../dev/inMemoryApi/albums';
import {disconnectNetwork, refuseNextRequest} from '../../../dev/inMemoryApi/server';

it('lists photo albums and videos', async () => {
  await renderApp({tab: 'InspireTab'});

  expect(await screen.findByRole('button', {name: /Sunlit/})).toHaveTextContent(/2 photos/);
  expect(screen.getByRole('button', {name: /House Tour/})).toHaveTextContent(/Video/);
});

it('shows an empty state without albums', async () => {
  albumData.albums = [];

  await renderApp({tab: 'InspireTab'});

  expect(await screen.findByText('No albums yet')).toBeVisible();
});

it('opens the designer request form although the albums failed to load', async () => {
  refuseNextRequest('get', '/albums', 503, 'database_unavailable');
  await renderApp({tab: 'InspireTab'});
  await screen.findByText('We couldn’t load this');

  await pressButton(/Ask a designer/);

  expect(await screen.findByLabelText('Budget in GHS')).toBeVisible();
});

it('lists the cached albums after an offline restart', async () => {
  const {closeApp} = await renderApp({tab: 'InspireTab'});
  await screen.findByText('Sunlit Living Room');
  await closeApp();

  disconnectNetwork();
  await renderApp({tab: 'InspireTab'});

  await screen.findByText('Offline – prices may be out of date');
  expect(screen.getByText('Sunlit Living Room')).toBeVisible();
});

it('reports an album that was removed', async () => {
  await renderApp({tab: 'InspireTab', route: {name: 'Album', params: {albumId: 'removed'}}});

  expect(await screen.findByText('No longer available')).toBeVisible();
});
