import {AccountScreen} from '@/screens/account/AccountScreen';
import {OrderDetailScreen} from '@/screens/orders/OrderDetailScreen';
import {OrdersScreen} from '@/screens/orders/OrdersScreen';

import {Stack, TabStack} from './TabStack';

export function AccountStack() {
  return (
    <TabStack>
      <Stack.Screen name="Account" component={AccountScreen} />
      <Stack.Screen name="Orders" component={OrdersScreen} />
      <Stack.Screen name="OrderDetail" component={OrderDetailScreen} />
    </TabStack>
  );
}
