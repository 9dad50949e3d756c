import {AccountScreen} from '@/screens/account/AccountScreen';
import {DeleteAccountScreen} from '@/screens/account/DeleteAccountScreen';
import {EditProfileScreen} from '@/screens/account/EditProfileScreen';
import {FavouritesScreen} from '@/screens/account/FavouritesScreen';
import {NotificationsScreen} from '@/screens/account/NotificationsScreen';
import {MyRequestsScreen} from '@/screens/designRequests/MyRequestsScreen';
import {CollectionPassScreen} from '@/screens/orders/CollectionPassScreen';
import {OrderDetailScreen} from '@/screens/orders/OrderDetailScreen';
import {OrdersScreen} from '@/screens/orders/OrdersScreen';
import {SpacesScreen} from '@/screens/spaces/SpacesScreen';

import {Stack, TabStack} from './TabStack';

export function AccountStack() {
  return (
    <TabStack>
      <Stack.Screen name="Account" component={AccountScreen} />
      <Stack.Screen name="Orders" component={OrdersScreen} />
      <Stack.Screen name="OrderDetail" component={OrderDetailScreen} />
      <Stack.Screen name="CollectionPass" component={CollectionPassScreen} />
      <Stack.Screen name="MyRequests" component={MyRequestsScreen} />
      <Stack.Screen name="Favourites" component={FavouritesScreen} />
      <Stack.Screen name="Notifications" component={NotificationsScreen} />
      <Stack.Screen name="EditProfile" component={EditProfileScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Screen name="Spaces" component={SpacesScreen} />
    </TabStack>
  );
}
