import type {InitialState} from '@react-navigation/native';
import {act, fireEvent, render, screen, waitFor} from '@testing-library/react-native';

import {App} from '@/App';
import {addCartLines} from '@/features/cart/addCartLines';
import {setShowroomId} from '@/features/cart/cartSlice';
import {startSession} from '@/features/session/sessionSlice';
import {dismissToast} from '@/features/toast/toastSlice';
import type {TabParamList} from '@/navigation/types';
import type {Product} from '@/services/generatedApi';
import {type AppStore, createStore} from '@/store';

import {SESSION_TOKEN} from '../../dev/inMemoryApi/account';
import {createStandInServices} from '../../dev/standInServices';

type ParamList = ReactNavigation.RootParamList;
type Route = {[Name in keyof ParamList]: {name: Name; params?: ParamList[Name]}}[keyof ParamList];

type RenderOptions = {
  tab?: keyof TabParamList;
  /** Opens on top of `tab`'s home screen, or on top of the tabs if `tab` is absent. */
  route?: Route;
  isSignedIn?: boolean;
  cart?: {product: Product; qty: number}[];
  showroomId?: string;
  deviceServices?: ReturnType<typeof createStandInServices>;
};

function buildNavigationState({tab, route}: RenderOptions): InitialState {
  const openedRoutes = route ? [route] : [];
  if (!tab) {
    return {routes: [{name: 'Tabs'}, ...openedRoutes]};
  }
  const stackState = {routes: [{name: tab.replace(/Tab$/, '')}, ...openedRoutes]};
  return {routes: [{name: 'Tabs', state: {routes: [{name: tab, state: stackState}]}}]};
}

/** Renders the whole app against the in-memory API, with whatever state is in storage. */
export async function renderApp(options: RenderOptions = {}) {
  const {deviceServices = createStandInServices()} = options;
  const {store, persistor} = createStore(deviceServices);
  await waitFor(() => expect(persistor.getState().bootstrapped).toBe(true));

  if (options.isSignedIn) {
    store.dispatch(startSession({token: SESSION_TOKEN}));
  }
  if (options.cart) {
    store.dispatch(addCartLines(options.cart));
    store.dispatch(dismissToast());
  }
  if (options.showroomId) {
    store.dispatch(setShowroomId(options.showroomId));
  }
  render(
    <App
      deviceServices={deviceServices}
      store={store}
      persistor={persistor}
      initialNavigationState={buildNavigationState(options)}
    />,
  );

  /** Closes the app, so that the next renderApp call is a restart. */
  async function closeApp() {
    await act(() => persistor.flush());
    persistor.pause();
    screen.unmount();
  }
  return {store, deviceServices, closeApp};
}

/** Presses the button named `name` once it is on screen and enabled. */
export async function pressButton(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole('button', {name, disabled: false});
  await act(async () => fireEvent.press(button));
}

/** Completes the Sign-in screen, which must be open. */
export async function completeSignIn(): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText('Mobile number'), '024 412 3456');
  await pressButton('Send code');
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), '123456');
  await waitFor(() => expect(screen.queryByLabelText('6-digit code')).not.toBeOnTheScreen());
}

/** Waits until no request is pending and the last response is rendered. */
export async function waitForIdleApi(store: AppStore): Promise<void> {
  await waitFor(() => {
    const {queries, mutations} = store.getState().api;
    const statuses = Object.values({...queries, ...mutations}).map(request => request?.status);
    expect(statuses).not.toContain('pending');
  });
  // Redux Toolkit batches RTK Query's store notifications until the next frame.
  await act(() => jest.advanceTimersByTimeAsync(100));
}
