import {CartScreen} from '@/screens/cart/CartScreen';

import {Stack, TabStack} from './TabStack';

export function CartStack() {
  return (
    <TabStack>
      <Stack.Screen name="Cart" component={CartScreen} />
    </TabStack>
  );
}
