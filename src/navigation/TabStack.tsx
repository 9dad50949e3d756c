import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactNode} from 'react';

import {BundleDetailScreen} from '@/screens/bundles/BundleDetailScreen';
import {ProductDetailScreen} from '@/screens/shop/ProductDetailScreen';

import type {TabStackParamList} from './types';

export const Stack = createNativeStackNavigator<TabStackParamList>();

/** One tab's stack: its own screens, the first of which is its home, then the shared screens. */
export function TabStack({children}: {children: ReactNode}) {
  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      {children}
      <Stack.Screen name="ProductDetail" component={ProductDetailScreen} />
      <Stack.Screen name="BundleDetail" component={BundleDetailScreen} />
    </Stack.Navigator>
  );
}
