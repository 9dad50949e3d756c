import {BundlesScreen} from '@/screens/bundles/BundlesScreen';

import {Stack, TabStack} from './TabStack';

export function BundlesStack() {
  return (
    <TabStack>
      <Stack.Screen name="Bundles" component={BundlesScreen} />
    </TabStack>
  );
}
