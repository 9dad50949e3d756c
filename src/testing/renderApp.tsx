import type {InitialState} from '@react-navigation/native';
import {act, render, screen} from '@testing-library/react-native';

import {App} from '@/App';
import {addCartLines} from '@/features/cart/addCartLines';
import {setShowroomId} from '@/features/cart/cartSlice';
import {startSession} from '@/features/session/sessionSlice';
import {dismissToast} from '@/features/toast/toastSlice';
import type {TabParamList} from '@/navigation/types';
import type {Product} from '@/services/generatedApi';

import {SESSION_TOKEN} from '../../dev/inMemoryApi/account';
import {createStandInServices} from '../../dev/standInServices';
import {startStore} from './startStore';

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
  const {store, persistor, closeStore} = await startStore(deviceServices);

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
    await act(closeStore);
    screen.unmount();
  }
  return {store, deviceServices, closeApp};
}
