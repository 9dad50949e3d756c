import AsyncStorage from '@react-native-async-storage/async-storage';
import {screen} from '@testing-library/react-native';

import {returnToForeground} from '@/testing/appState';
import {renderApp} from '@/testing/renderApp';

import {buildOrder, changeOrderStatus, orderData} from '../../dev/inMemoryApi/orders';

it('refetches the open screen on return to the foreground', async () => {
  const order = buildOrder();
  orderData.orders = [order];
  await renderApp({tab: 'AccountTab', route: {name: 'Orders'}, isSignedIn: true});
  await screen.findByText('Submitted');
  changeOrderStatus(order, 'confirmed');

  await returnToForeground();

  expect(await screen.findByText('Confirmed')).toBeVisible();
});
