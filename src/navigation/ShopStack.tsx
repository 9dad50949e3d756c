import {ProductListScreen} from '@/screens/shop/ProductListScreen';
import {SearchScreen} from '@/screens/shop/SearchScreen';
import {ShopScreen} from '@/screens/shop/ShopScreen';

import {Stack, TabStack} from './TabStack';

export function ShopStack() {
  return (
    <TabStack>
      <Stack.Screen name="Shop" component={ShopScreen} />
      <Stack.Screen name="ProductList" component={ProductListScreen} />
      <Stack.Screen name="Search" component={SearchScreen} />
    </TabStack>
  );
}
