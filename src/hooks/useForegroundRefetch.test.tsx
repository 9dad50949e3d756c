import AsyncStorage from '@react-native-async-storage/async-storage';
import {act, screen} from '@testing-library/react-native';
import {AppState, type AppStateStatus} from 'react-native';

import {renderApp} from '@/testing/renderApp';

import {buildOrder, changeOrderStatus, orderData} from '../../dev/inMemoryApi/orders';

const addEventListener = jest.mocked(AppState.addEventListener);

beforeEach(() => addEventListener.mockClear());

async function emitAppState(appState: AppStateStatus) {
  const listenerCalls = addEventListener.mock.calls.filter(([type]) => type === 'change');
  await act(async () => listenerCalls.forEach(([, listener]) => listener(appState)));
}

it('refetches the open screen on return to the foreground', async () => {
  const order = buildOrder();
  orderData.orders = [order];
  await renderApp({tab: 'AccountTab', route: {name: 'Orders'}, isSignedIn: true});
  await screen.findByText('Submitted');
  await emitAppState('background');
  changeOrderStatus(order, 'confirmed');

  await emitAppState('active');

  expect(await screen.findByText('Confirmed')).toBeVisible();
});

it('writes the catalogue cache on leaving the foreground', async () => {
  await renderApp();
  await screen.findByText('Rattan Mirror');

  await emitAppState('background');

  expect(await AsyncStorage.getItem('persist:catalogCache')).toContain('Rattan Mirror');
});
