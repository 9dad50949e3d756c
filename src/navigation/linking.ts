import type {LinkingOptions} from '@react-navigation/native';

export const linking: LinkingOptions<ReactNavigation.RootParamList> = {
  prefixes: ['dzifa://'],
  config: {
    screens: {
      Tabs: {
        screens: {
          ShopTab: {initialRouteName: 'Shop', screens: {ProductDetail: 'products/:productId'}},
          BundlesTab: {initialRouteName: 'Bundles', screens: {BundleDetail: 'bundles/:bundleId'}},
          AccountTab: {initialRouteName: 'Account', screens: {OrderDetail: 'orders/:orderId'}},
        },
      },
    },
  },
};
