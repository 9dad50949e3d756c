import {createNativeStackNavigator} from '@react-navigation/native-stack';

import {SignInScreen} from '@/screens/auth/SignInScreen';
import {OrderConfirmationScreen} from '@/screens/cart/OrderConfirmationScreen';
import {ReviewOrderScreen} from '@/screens/cart/ReviewOrderScreen';
import {DesignRequestScreen} from '@/screens/designRequests/DesignRequestScreen';

import {Tabs} from './Tabs';
import type {RootStackParamList} from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootStack() {
  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="ReviewOrder" component={ReviewOrderScreen} />
      <Stack.Screen name="OrderConfirmation" component={OrderConfirmationScreen} />
      <Stack.Screen name="DesignRequest" component={DesignRequestScreen} />
    </Stack.Navigator>
  );
}
