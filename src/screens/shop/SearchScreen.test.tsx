import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import {setOffline} from '@/features/connectivity/connectivitySlice';
import {catalogApi} from '@/services/catalogApi';
import type {AppStore} from '@/store';
import {getTexts, selectChip} from '@/testing/interactions';
import {renderSearch, stubProductPage, typeSearchText} from '@/testing/shopActions';
import {advanceTime} from '@/testing/waiting';

import {buildProduct, catalogData} from '../../../dev/inMemoryApi/catalog';
import {
  apiServer,
  disconnectNetwork,
  recordRequests,
  refuseNextRequest,
  suspendRequests,
} from '../../../dev/inMemoryApi/server';

const CACHE_CAPTION = 'Showing only the products saved on this phone.';

const rattanMirror = buildProduct({name: 'Rattan Mirror', price_pesewas: 78000});
const fringeMirror = buildProduct({name: 'Fringe Mirror', price_pesewas: 54000, tags: ['rattan']});

function getSearchedTexts(store: AppStore) {
  return catalogApi.util
    .selectCachedArgsForQuery(store.getState(), 'listProductPages')
    .map(({q}) => q);
}

/** Opens Search once Shop, which is under it, has loaded and cached its products. */
async function renderLoadedSearch() {
  const app = await renderSearch();
  await screen.findByText('Rattan Mirror', {includeHiddenElements: true});
  await screen.findByText('Reading Corner', {includeHiddenElements: true});
  return app;
}

beforeEach(() => {
  catalogData.products = [fringeMirror, rattanMirror];
});

it('searches once, 300 ms after the last keystroke', async () => {
  const {store} = await renderLoadedSearch();
  const searchField = screen.getByLabelText('Search the shop');

  // These calls are synchronous, so that real time cannot advance the fake clock between them.
  fireEvent.changeText(searchField, 'ra');
  act(() => jest.advanceTimersByTime(299));
  fireEvent.changeText(searchField, 'ratt');
  act(() => jest.advanceTimersByTime(299));
  fireEvent.changeText(searchField, 'rattan');
  await advanceTime(300);

  expect(getSearchedTexts(store)).toEqual(['rattan']);
});

it.each([
  ['r', []],
  [' r ', []],
  ['ra', ['ra']],
])('applies the two-character minimum to %p', async (text, expected) => {
  const {store} = await renderLoadedSearch();

  await typeSearchText(text);
  await advanceTime(300);

  expect(getSearchedTexts(store)).toEqual(expected);
});

it('keeps the previous results, without a skeleton, while the next search loads', async () => {
  await renderSearch();
  await typeSearchText('ratt');
  await screen.findByText('Rattan Mirror');
  suspendRequests('get', '/products');

  await typeSearchText('rattan');

  await screen.findByLabelText('Updating results');
  expect(screen.getByText('Rattan Mirror')).toBeVisible();
  expect(screen.queryByLabelText('Loading')).not.toBeOnTheScreen();
});

it('replaces the previous results with the error of a failed search', async () => {
  await renderSearch();
  await typeSearchText('ratt');
  await screen.findByText('Rattan Mirror');
  refuseNextRequest('get', '/products', 503, 'database_unavailable');

  await typeSearchText('vase');

  expect(await screen.findByText('We couldn’t load this')).toBeVisible();
});

it('shows No matches for an empty result', async () => {
  await renderSearch();

  await typeSearchText('zzqq');

  expect(await screen.findByText('No matches')).toBeVisible();
});

it('names the corrected query', async () => {
  stubProductPage({items: [rattanMirror], corrected_query: 'rattan mirror'});
  await renderSearch();

  await typeSearchText('ratan mirorr');

  expect(await screen.findByText('Showing results for “rattan mirror”')).toBeVisible();
});

it('labels partial matches', async () => {
  stubProductPage({items: [rattanMirror], is_partial_match: true});
  await renderSearch();

  await typeSearchText('rattan sofa');

  expect(await screen.findByText('Closest matches')).toBeVisible();
});

it('names the corrected query of partial matches', async () => {
  stubProductPage({items: [rattanMirror], corrected_query: 'rattan sofa', is_partial_match: true});
  await renderSearch();

  await typeSearchText('ratan sofa');

  expect(await screen.findByText('Closest matches for “rattan sofa”')).toBeVisible();
});

it('sorts by relevance by default', async () => {
  await renderSearch();

  await typeSearchText('rattan');

  await waitFor(() => expect(getTexts(/ Mirror$/)).toEqual(['Rattan Mirror', 'Fringe Mirror']));
  expect(screen.getByRole('radio', {name: 'Best match'})).toBeChecked();
});

it('requests the selected sort', async () => {
  await renderSearch();
  await typeSearchText('rattan');
  await screen.findByText('Rattan Mirror');
  const requests = recordRequests('get', '/products');

  await selectChip('Lowest price');

  await waitFor(() => expect(requests[0]?.url).toMatch(/\?q=rattan&sort=price_asc$/));
});

describe('after 2 s without a response', () => {
  beforeEach(async () => {
    await renderLoadedSearch();
    suspendRequests('get', '/products');
    await typeSearchText('fringe');
    await advanceTime(300);
    await advanceTime(2000);
  });

  it('shows the cached matches', () => {
    expect(getTexts(/ Mirror$/)).toEqual(['Fringe Mirror']);
  });

  it('shows the cached matches of the next search at once', async () => {
    await typeSearchText('rattan');
    await advanceTime(300);

    expect(screen.getByText('Rattan Mirror')).toBeVisible();
  });
});

describe('offline', () => {
  async function restartOffline() {
    const {closeApp} = await renderLoadedSearch();
    await closeApp();
    disconnectNetwork();
    await renderSearch();
  }

  it('searches the products cached before a restart', async () => {
    await restartOffline();

    await typeSearchText('MIRRORS frin');

    await screen.findByText(CACHE_CAPTION);
    expect(getTexts(/ Mirror$/)).toEqual(['Fringe Mirror']);
  });

  it('does not wait for the request to time out', async () => {
    const {store} = await renderLoadedSearch();
    suspendRequests('all', '/*');
    await act(async () => store.dispatch(setOffline(true)));

    await typeSearchText('fringe');
    await advanceTime(300);

    expect(screen.getByText('Fringe Mirror')).toBeVisible();
  });

  it('explains that No matches covers only the cached products', async () => {
    await restartOffline();

    await typeSearchText('vase');

    expect(await screen.findByText(/we looked only at the products saved/)).toBeVisible();
  });

  it('shows the results of the server after reconnection', async () => {
    await restartOffline();
    await typeSearchText('mirror');
    await screen.findByText(CACHE_CAPTION);
    catalogData.products.push(buildProduct({name: 'Brass Mirror'}));

    apiServer.resetHandlers();
    await advanceTime(5000);

    expect(await screen.findByText('Brass Mirror')).toBeVisible();
  });
});
