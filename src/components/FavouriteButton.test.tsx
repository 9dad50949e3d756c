import {screen, waitFor} from '@testing-library/react-native';

import {completeSignIn} from '@/testing/accountActions';
import {pressButton} from '@/testing/interactions';
import {renderApp} from '@/testing/renderApp';
import {waitForIdleApi} from '@/testing/waiting';

import {buildProduct, catalogData} from '../../dev/inMemoryApi/catalog';
import {favouriteData} from '../../dev/inMemoryApi/favourites';
import {
  disconnectNetwork,
  recordRequests,
  refuseNextRequest,
  suspendRequests,
} from '../../dev/inMemoryApi/server';
import * as IconModule from './Icon';

const ADD_LABEL = 'Add Rattan Mirror to favourites';
const REMOVE_LABEL = 'Remove Rattan Mirror from favourites';

const mirror = buildProduct({name: 'Rattan Mirror'});
const vase = buildProduct({name: 'Clay Vase'});

async function renderProductList({isSignedIn = true} = {}) {
  const route = {name: 'ProductList', params: {title: 'Mirrors'}} as const;
  const app = await renderApp({tab: 'ShopTab', route, isSignedIn});
  await waitForIdleApi(app.store);
  return app;
}

beforeEach(() => {
  catalogData.products = [mirror, vase];
});

it('fills the heart before the server answers', async () => {
  const resumeRequests = suspendRequests('all', '/favourites/:id');
  await renderProductList();

  await pressButton(ADD_LABEL);

  expect(await screen.findByRole('button', {name: REMOVE_LABEL})).toBeVisible();
  resumeRequests();
  await waitFor(() => expect(favouriteData.products).toEqual([mirror]));
});

it('rolls back a refused save and gives the reason', async () => {
  refuseNextRequest('put', '/favourites/:id', 409, 'too_many_favourites');
  await renderProductList();

  await pressButton(ADD_LABEL);

  expect(await screen.findByText(/Your favourites are full/)).toBeVisible();
  expect(screen.getByRole('button', {name: ADD_LABEL})).toBeVisible();
});

it('rolls back a failed removal', async () => {
  favouriteData.products = [mirror];
  refuseNextRequest('delete', '/favourites/:id', 500, 'internal_error');
  await renderProductList();

  await pressButton(REMOVE_LABEL);

  expect(await screen.findByText('We couldn’t remove Rattan Mirror')).toBeVisible();
  expect(screen.getByRole('button', {name: REMOVE_LABEL})).toBeVisible();
});

it('sends the second of two rapid taps only after the first is answered', async () => {
  const resumeRequests = suspendRequests('all', '/favourites/:id');
  const requests = recordRequests('all', '/favourites/:id');
  const {store} = await renderProductList();

  await pressButton(ADD_LABEL);
  await pressButton(REMOVE_LABEL);
  await screen.findByRole('button', {name: ADD_LABEL});

  const sentMethods = requests.map(({method}) => method);
  resumeRequests();
  await waitForIdleApi(store);
  expect(sentMethods).toEqual(['PUT']);
});

it('ends in the state of the last tap', async () => {
  const resumeRequests = suspendRequests('all', '/favourites/:id');
  const {store} = await renderProductList();

  await pressButton(ADD_LABEL);
  await pressButton(REMOVE_LABEL);
  await screen.findByRole('button', {name: ADD_LABEL});
  resumeRequests();

  await waitForIdleApi(store);
  expect(favouriteData.products).toEqual([]);
  expect(screen.getByRole('button', {name: ADD_LABEL})).toBeVisible();
});

it('saves the favourite of a guest after sign-in', async () => {
  favouriteData.products = [vase];
  const {store} = await renderProductList({isSignedIn: false});

  await pressButton(ADD_LABEL);
  await completeSignIn();

  await waitFor(() => expect(favouriteData.products).toEqual([mirror, vase]));
  await waitForIdleApi(store);
  expect(screen.getAllByRole('button', {name: /from favourites$/})).toHaveLength(2);
});

it('reloads a list that had failed to load after a save', async () => {
  favouriteData.products = [vase];
  refuseNextRequest('get', '/favourites', 500, 'internal_error');
  await renderProductList();

  await pressButton(ADD_LABEL);

  expect(await screen.findByRole('button', {name: /^Remove Clay Vase/})).toBeVisible();
});

it('gives a reason while offline', async () => {
  const {closeApp} = await renderProductList();
  await closeApp();
  disconnectNetwork();
  await renderProductList();

  await pressButton(ADD_LABEL);

  expect(screen.getByText('Changing your favourites needs a connection.')).toBeVisible();
});

it('shows a new favourite after an offline restart', async () => {
  const {store, closeApp} = await renderProductList();
  await pressButton(ADD_LABEL);
  await waitForIdleApi(store);
  await closeApp();
  disconnectNetwork();

  await renderProductList();

  expect(await screen.findByRole('button', {name: REMOVE_LABEL})).toBeVisible();
});

it('downloads the list once for 24 hearts and a save', async () => {
  catalogData.products = [mirror, ...Array.from({length: 23}, () => buildProduct({name: 'Rug'}))];
  const requests = recordRequests('get', '/favourites');
  const {store} = await renderProductList();

  await pressButton(ADD_LABEL);

  await waitForIdleApi(store);
  expect(requests).toHaveLength(1);
});

it('re-renders only the tapped heart', async () => {
  const renderIcon = jest.spyOn(IconModule, 'Icon');
  const {store} = await renderProductList();
  await screen.findByRole('button', {name: ADD_LABEL});
  renderIcon.mockClear();

  await pressButton(ADD_LABEL);

  await waitForIdleApi(store);
  // Any other heart would add 'heart-outline', and any card 'image-outline'.
  const renderedIconNames = new Set(renderIcon.mock.calls.map(([props]) => props.name));
  expect([...renderedIconNames]).toEqual(['heart']);
});
