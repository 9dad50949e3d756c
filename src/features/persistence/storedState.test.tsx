// fixtures/KEY.vN.json holds slice KEY as version N stores it. A released fixture never changes:
// a new version adds a file with the same data in the new shape.
import AsyncStorage from '@react-native-async-storage/async-storage';
import {screen} from '@testing-library/react-native';

import {selectIsSignedIn} from '@/features/session/sessionSlice';
import {createStore} from '@/store';
import {renderApp} from '@/testing/renderApp';
import {startStore} from '@/testing/startStore';

import {suspendRequests} from '../../../dev/inMemoryApi/server';
import {createStandInServices} from '../../../dev/standInServices';

type SliceState = Record<string, unknown>;

const PERSISTED_SLICES = Object.entries(
  createStore(createStandInServices()).store.getState(),
).flatMap(([key, state]) =>
  '_persist' in state ? [{key, currentVersion: state._persist.version}] : [],
);
const PERSISTED_KEYS = PERSISTED_SLICES.map(({key}) => key);

function loadFixture(key: string, version?: number): SliceState {
  const currentVersion = PERSISTED_SLICES.find(slice => slice.key === key)?.currentVersion;
  return require(`./fixtures/${key}.v${version ?? currentVersion}.json`);
}

function mapValues(state: SliceState, convertValue: (value: unknown) => unknown): SliceState {
  return Object.fromEntries(
    Object.entries(state).map(([name, value]) => [name, convertValue(value)]),
  );
}

/** redux-persist encodes each top-level value, and then the whole. */
function encodeRow(state: SliceState): string {
  return JSON.stringify(mapValues(state, JSON.stringify));
}

const writeRow = (key: string, row: string) => AsyncStorage.setItem(`persist:${key}`, row);

const getItem = jest.mocked(AsyncStorage.getItem);
const readItem = getItem.getMockImplementation()!;

function failReads(keys: string[]) {
  getItem.mockImplementation(storageKey =>
    keys.some(key => storageKey === `persist:${key}`)
      ? Promise.reject(new Error('database is locked'))
      : readItem(storageKey),
  );
}

const FAULTS = {
  truncated: (key: string) => writeRow(key, encodeRow(loadFixture(key)).slice(0, -10)),
  null: (key: string) => writeRow(key, 'null'),
  'wrong-shaped': (key: string) => {
    const {_persist, ...state} = loadFixture(key);
    return writeRow(key, encodeRow({...mapValues(state, () => [[42]]), _persist}));
  },
  unreadable: async (key: string) => failReads([key]),
};

beforeEach(async () => {
  failReads([]);
  await Promise.all(PERSISTED_KEYS.map(key => writeRow(key, encodeRow(loadFixture(key)))));
});

describe.each(PERSISTED_SLICES)('$key', ({key, currentVersion}) => {
  const versions = Array.from({length: currentVersion}, (_, index) => index + 1);

  it.each(versions)('loads version %i', async version => {
    await writeRow(key, encodeRow(loadFixture(key, version)));

    const {store} = await startStore();

    expect(store.getState()).toHaveProperty(key, loadFixture(key));
  });

  it.each(Object.entries(FAULTS))('discards a row that is %s', async (_name, injectFault) => {
    await injectFault(key);

    const {store} = await startStore();

    expect(store.getState()).not.toHaveProperty(key, loadFixture(key));
    expect(JSON.stringify(store.getState())).not.toContain('[[42]]');
  });
});

it.each(Object.entries(FAULTS))(
  'starts as a guest without the customer’s data when the session row is %s',
  async (_name, injectFault) => {
    await injectFault('session');

    const {store} = await startStore();

    expect(store.getState()).toMatchObject({
      session: {token: null},
      customerCache: {entries: []},
      orders: {items: []},
      cart: loadFixture('cart'),
    });
  },
);

it('keeps a guest’s recent searches and request draft', async () => {
  await AsyncStorage.multiRemove(['persist:session', 'persist:customerCache', 'persist:orders']);

  const {store} = await startStore();

  expect(store.getState()).toMatchObject({
    recentSearches: loadFixture('recentSearches'),
    designRequestDraft: loadFixture('designRequestDraft'),
  });
});

it('loads the cart at the launch after a failed read', async () => {
  failReads(['cart']);
  const {closeStore} = await startStore();
  await closeStore();
  failReads([]);

  const {store} = await startStore();

  expect(store.getState().cart).toEqual(loadFixture('cart'));
});

describe('Shop', () => {
  it('shows the stored products before any response', async () => {
    for (const path of ['/categories', '/bundles', '/products']) {
      suspendRequests('get', path);
    }

    await renderApp();

    expect(await screen.findByText('Rattan Mirror')).toBeVisible();
  });

  it.each([
    ['truncated', () => Promise.all(PERSISTED_KEYS.map(FAULTS.truncated))],
    ['wrong-shaped', () => Promise.all(PERSISTED_KEYS.map(FAULTS['wrong-shaped']))],
    ['unreadable', async () => failReads(PERSISTED_KEYS)],
  ])('opens for a guest when every row is %s', async (_name, injectFaults) => {
    await injectFaults();

    const {store} = await renderApp();

    expect(await screen.findByText('Rattan Mirror')).toBeVisible();
    expect(selectIsSignedIn(store.getState())).toBe(false);
  });

  it('opens when each stored response has the wrong shape', async () => {
    for (const key of ['catalogCache', 'customerCache']) {
      const {entries, _persist} = loadFixture(key);
      const invalidEntries = (entries as object[]).map(entry => ({...entry, value: [null]}));
      await writeRow(key, encodeRow({entries: invalidEntries, _persist}));
    }

    await renderApp();

    expect(await screen.findByText('Rattan Mirror')).toBeVisible();
  });
});
