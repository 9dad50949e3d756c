import NetInfo, {type NetInfoState} from '@react-native-community/netinfo';
import {act, screen, waitFor} from '@testing-library/react-native';
import {http, HttpResponse} from 'msw';

import {endSession} from '@/features/session/sessionSlice';
import {renderApp} from '@/testing/renderApp';
import {advanceTime, waitForIdleApi} from '@/testing/waiting';

import {buildProduct, catalogData} from '../../dev/inMemoryApi/catalog';
import {buildErrorResponse, getRouteUrl} from '../../dev/inMemoryApi/responses';
import {
  apiServer,
  disconnectNetwork,
  dropNextRequest,
  recordRequests,
} from '../../dev/inMemoryApi/server';

const BANNER_TEXT = 'Offline – prices may be out of date';

async function emitNetInfoState(isConnected: boolean) {
  const listener = jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0];
  await act(async () => listener?.({isConnected} as NetInfoState));
}

async function renderOffline() {
  disconnectNetwork();
  const app = await renderApp();
  await screen.findByText('You’re offline');
  await waitForIdleApi(app.store);
  return app;
}

it('shows the banner when NetInfo reports no connection', async () => {
  await renderApp();
  await screen.findByText('Rattan Mirror');
  disconnectNetwork();

  await emitNetInfoState(false);

  expect(screen.getByText(BANNER_TEXT)).toBeVisible();
});

it('recovers through /health after a transient NetInfo disconnection', async () => {
  await renderApp();
  await screen.findByText('Rattan Mirror');
  catalogData.products = [buildProduct({name: 'Ribbed Vase'})];

  await emitNetInfoState(false);

  expect(await screen.findByText('Ribbed Vase')).toBeVisible();
  expect(screen.queryByText(BANNER_TEXT)).toBeNull();
});

it('refetches a request that was lost', async () => {
  dropNextRequest('get', '/categories');

  await renderApp();

  expect(await screen.findByText('Mirrors')).toBeVisible();
});

it('recovers at the next poll when the server returns', async () => {
  await renderOffline();

  apiServer.resetHandlers();
  await advanceTime(5000);

  expect(await screen.findByText('Mirrors')).toBeVisible();
});

it('recovers after a session has ended while offline', async () => {
  const {store} = await renderOffline();
  await act(async () => store.dispatch(endSession()));
  await screen.findByText('You’re offline');

  apiServer.resetHandlers();
  await advanceTime(5000);

  expect(await screen.findByText('Mirrors')).toBeVisible();
});

it('stays offline when NetInfo reports a connection that carries no data', async () => {
  await renderOffline();

  await emitNetInfoState(true);

  expect(screen.getByText(BANNER_TEXT)).toBeVisible();
});

it('stays offline while /health answers 503', async () => {
  const {store} = await renderOffline();
  apiServer.use(http.all('*', () => buildErrorResponse(503, 'database_unavailable')));

  await advanceTime(5000);
  await waitForIdleApi(store);

  expect(screen.getByText(BANNER_TEXT)).toBeVisible();
});

it('counts a carrier’s top-up page as offline', async () => {
  apiServer.use(http.all('*', () => HttpResponse.html('<h1>Buy a data bundle</h1>')));

  await renderApp();

  expect(await screen.findByText(BANNER_TEXT)).toBeVisible();
});

it('does not refetch in a loop while one route is unreachable', async () => {
  apiServer.use(http.get(getRouteUrl('/categories'), () => HttpResponse.error()));
  const requests = recordRequests('get', '/categories');
  const {store} = await renderApp();
  await waitFor(() => expect(requests.length).toBeGreaterThan(1));

  await waitForIdleApi(store);

  expect(requests).toHaveLength(2);
});

it('does not poll /health while online', async () => {
  const healthRequests = recordRequests('get', '/health');
  await renderApp();
  await screen.findByText('Rattan Mirror');

  await emitNetInfoState(true);
  await advanceTime(10_000);

  expect(healthRequests).toEqual([]);
});
