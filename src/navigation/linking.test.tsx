import {act, render, screen} from '@testing-library/react-native';
import {Linking} from 'react-native';

import {App} from '@/App';
import {startSession} from '@/features/session/sessionSlice';
import {completeSignIn} from '@/testing/accountActions';
import {pressButton} from '@/testing/interactions';
import {startStore} from '@/testing/startStore';
import {advanceTime} from '@/testing/waiting';

import {SESSION_TOKEN} from '../../dev/inMemoryApi/account';
import {buildBundle, buildProduct, catalogData} from '../../dev/inMemoryApi/catalog';
import {buildOrder, orderData} from '../../dev/inMemoryApi/orders';
import {createStandInServices} from '../../dev/standInServices';
import {linking} from './linking';

const PRODUCT = buildProduct({
  id: '7f3c2a10-5b1e-4c8d-9a6f-0d2e4b6c8a1f',
  name: 'Clay Vase',
  description: 'A hand-thrown vase.',
});
const BUNDLE = buildBundle([buildProduct()], {
  id: 'b81d4fae-7dec-41d0-a765-00a0c91e6bf6',
  title: 'Sunny Veranda',
  description: 'Seats for the evening breeze.',
});
const ORDER = buildOrder({id: 'c56a4180-65aa-42ec-a945-5fd21dec0538', number: 'DZ-270108-0042'});

const NOT_FOUND_TITLE = 'No longer available';
const LINKS = [
  {url: `dzifa://products/${PRODUCT.id}`, expectedText: PRODUCT.description, homeTitle: 'Dzifa'},
  {url: `dzifa://bundles/${BUNDLE.id}`, expectedText: BUNDLE.description, homeTitle: 'Bundles'},
  {url: `dzifa://orders/${ORDER.id}`, expectedText: ORDER.number, homeTitle: 'Account'},
];

/** Runs the timers that the tab navigator starts when it mounts or changes tab. */
async function finishTransition() {
  await act(async () => {});
  await advanceTime(100);
}

async function launchApp(initialUrl: string | null | Promise<string>, {isSignedIn = true} = {}) {
  jest.mocked(Linking.getInitialURL).mockReturnValue(Promise.resolve(initialUrl));
  const deviceServices = createStandInServices();
  const {store, persistor} = await startStore(deviceServices);
  if (isSignedIn) {
    store.dispatch(startSession({token: SESSION_TOKEN}));
  }
  render(
    <App deviceServices={deviceServices} store={store} persistor={persistor} linking={linking} />,
  );
  await finishTransition();
}

async function findShopHeading() {
  return screen.findByRole('heading', {name: 'Dzifa'});
}

async function emitUrlEvent(url: string) {
  const [, listener] = jest.mocked(Linking.addEventListener).mock.lastCall!;
  act(() => listener({url}));
  await finishTransition();
}

beforeEach(() => {
  catalogData.products.push(PRODUCT);
  catalogData.bundles.push(BUNDLE);
  orderData.orders.push(ORDER);
});

describe.each(LINKS)('$url', ({url, expectedText, homeTitle}) => {
  it('opens from a cold start', async () => {
    await launchApp(url);

    expect(await screen.findByText(expectedText)).toBeVisible();
  });

  it('opens while the app is running', async () => {
    await launchApp(null);
    await findShopHeading();

    await emitUrlEvent(url);

    expect(await screen.findByText(expectedText)).toBeVisible();
  });

  it("goes back to its tab's home screen", async () => {
    await launchApp(url);
    await screen.findByText(expectedText);

    await pressButton('Back');

    expect(await screen.findByRole('heading', {name: homeTitle})).toBeVisible();
  });

  it('shows the not-found state when the id is truncated', async () => {
    await launchApp(url.slice(0, -5));

    expect(await screen.findByText(NOT_FOUND_TITLE)).toBeVisible();
  });
});

it('shows an order after a guest signs in', async () => {
  await launchApp(`dzifa://orders/${ORDER.id}`, {isSignedIn: false});

  await pressButton('Sign in');
  await completeSignIn();

  expect(await screen.findByText(ORDER.number)).toBeVisible();
});

it('closes a screen that covers the tabs', async () => {
  await launchApp(`dzifa://orders/${ORDER.id}`, {isSignedIn: false});
  await pressButton('Sign in');
  await screen.findByLabelText('Mobile number');

  await emitUrlEvent(`dzifa://products/${PRODUCT.id}`);

  expect(await screen.findByText(PRODUCT.description)).toBeVisible();
  expect(screen.queryByLabelText('Mobile number', {includeHiddenElements: true})).toBeNull();
});

it.each([
  ['upper case', PRODUCT.id.toUpperCase()],
  ['a trailing slash', `${PRODUCT.id}/`],
  ['a full stop', `${PRODUCT.id}.`],
  ['a query string', `${PRODUCT.id}?utm_source=sms`],
  ['a query parameter named productId', `${PRODUCT.id}?productId=a&productId=b`],
])('accepts an id with %s', async (_description, segment) => {
  await launchApp(`dzifa://products/${segment}`);

  expect(await screen.findByText(PRODUCT.description)).toBeVisible();
});

it('shows the not-found state when the id is a relative API path', async () => {
  await launchApp('dzifa://products/..%2Fshowrooms');

  expect(await screen.findByText(NOT_FOUND_TITLE)).toBeVisible();
});

it.each(['dzifa://', 'dzifa://products', 'dzifa://sofas/1'])('opens Shop for %s', async url => {
  await launchApp(url);

  expect(await findShopHeading()).toBeVisible();
});

it('waits for an initial URL that takes 1 s to arrive', async () => {
  const url = `dzifa://products/${PRODUCT.id}`;

  await launchApp(new Promise(resolve => setTimeout(resolve, 1000, url)));

  expect(await screen.findByText(PRODUCT.description)).toBeVisible();
});

it('opens Shop when the initial URL never arrives', async () => {
  await launchApp(new Promise(() => {}));

  expect(await findShopHeading()).toBeVisible();
});
