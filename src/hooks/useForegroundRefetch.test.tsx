import {screen} from '@testing-library/react-native';

import {renderOrders} from '@/testing/accountActions';
import {returnToForeground} from '@/testing/appState';

import {buildOrder, changeOrderStatus, orderData} from '../../dev/inMemoryApi/orders';

it('refetches the open screen on return to the foreground', async () => {
  const order = buildOrder();
  orderData.orders = [order];
  await renderOrders();
  await screen.findByText('Submitted');
  changeOrderStatus(order, 'confirmed');

  await returnToForeground();

  expect(await screen.findByText('Confirmed')).toBeVisible();
});
