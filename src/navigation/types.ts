import type {NavigatorScreenParams} from '@react-navigation/native';

/** The screens in every tab's stack. They open without leaving the current tab. */
type SharedParamList = {
  ProductDetail: {productId: string};
  BundleDetail: {bundleId: string};
};

type ShopParamList = SharedParamList & {
  Shop: undefined;
  ProductList: {title: string; categorySlug?: string};
  Search: undefined;
};

type BundlesParamList = SharedParamList & {Bundles: undefined};

type InspireParamList = SharedParamList & {Inspire: undefined; Album: {albumId: string}};

type CartParamList = SharedParamList & {Cart: undefined};

type AccountParamList = SharedParamList & {
  Account: undefined;
  Orders: undefined;
  OrderDetail: {orderId: string};
  CollectionPass: {orderId: string};
  MyRequests: {requestId: string} | undefined;
  Favourites: undefined;
  Spaces: undefined;
  Notifications: undefined;
  EditProfile: undefined;
  DeleteAccount: undefined;
};

export type TabStackParamList = ShopParamList &
  BundlesParamList &
  InspireParamList &
  CartParamList &
  AccountParamList;

export type TabParamList = {
  ShopTab: NavigatorScreenParams<ShopParamList> | undefined;
  BundlesTab: NavigatorScreenParams<BundlesParamList> | undefined;
  InspireTab: NavigatorScreenParams<InspireParamList> | undefined;
  CartTab: NavigatorScreenParams<CartParamList> | undefined;
  AccountTab: NavigatorScreenParams<AccountParamList> | undefined;
};

/** The tabs, and the flows that cover them. */
export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  SignIn: undefined;
  ReviewOrder: undefined;
  OrderConfirmation: {orderId: string};
  DesignRequest: undefined;
};

// Types useNavigation() everywhere, so that screens need no import from this directory.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList, TabStackParamList {}
  }
}
