import type {LinkingOptions} from '@react-navigation/native';
import {Linking} from 'react-native';

const INITIAL_URL_TIMEOUT_MS = 3000;
const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}\b/;
const NIL_UUID = '00000000-0000-0000-0000-000000000000';

/**
 * Returns the UUID that `segment` starts with, ignoring a sentence's closing punctuation. Any other
 * text would be interpolated into an API path, so it becomes NIL_UUID, which the API answers with 404.
 */
function parseId(segment: string): string {
  return segment.toLowerCase().match(UUID_PATTERN)?.[0] ?? NIL_UUID;
}

/** React Navigation's default drops the URL after 150 ms, which a slow phone's start can exceed. */
function getInitialURL(): Promise<string | null> {
  const timeout = new Promise<null>(resolve => setTimeout(resolve, INITIAL_URL_TIMEOUT_MS, null));
  return Promise.race([Linking.getInitialURL(), timeout]);
}

export const linking: LinkingOptions<ReactNavigation.RootParamList> = {
  prefixes: ['dzifa://'],
  getInitialURL,
  config: {
    screens: {
      Tabs: {
        screens: {
          ShopTab: {
            initialRouteName: 'Shop',
            screens: {ProductDetail: {path: 'products/:productId', parse: {productId: parseId}}},
          },
          BundlesTab: {
            initialRouteName: 'Bundles',
            screens: {BundleDetail: {path: 'bundles/:bundleId', parse: {bundleId: parseId}}},
          },
          AccountTab: {
            initialRouteName: 'Account',
            screens: {OrderDetail: {path: 'orders/:orderId', parse: {orderId: parseId}}},
          },
        },
      },
    },
  },
};
