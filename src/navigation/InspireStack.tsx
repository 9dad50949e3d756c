import {AlbumScreen} from '@/screens/inspire/AlbumScreen';
import {InspireScreen} from '@/screens/inspire/InspireScreen';

import {Stack, TabStack} from './TabStack';

export function InspireStack() {
  return (
    <TabStack>
      <Stack.Screen name="Inspire" component={InspireScreen} />
      <Stack.Screen name="Album" component={AlbumScreen} />
    </TabStack>
  );
}
