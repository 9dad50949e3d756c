import { baseApi as api } from "./baseApi";
const injectedRtkApi = api.injectEndpoints({
  endpoints: (build) => ({
    listCategories: build.query<
      ListCategoriesApiResponse,
      ListCategoriesApiArg
    >({
      query: () => ({ url: `/categories` }),
    }),
    listProducts: build.query<ListProductsApiResponse, ListProductsApiArg>({
      query: (queryArg) => ({
        url: `/products`,
        params: {
          limit: queryArg.limit,
          cursor: queryArg.cursor,
          category: queryArg.category,
          q: queryArg.q,
          sort: queryArg.sort,
          ids: queryArg.ids,
          in_stock: queryArg.inStock,
          min_price_pesewas: queryArg.minPricePesewas,
          max_price_pesewas: queryArg.maxPricePesewas,
          max_width_cm: queryArg.maxWidthCm,
          max_depth_cm: queryArg.maxDepthCm,
          max_height_cm: queryArg.maxHeightCm,
        },
      }),
    }),
    getProduct: build.query<GetProductApiResponse, GetProductApiArg>({
      query: (queryArg) => ({ url: `/products/${queryArg.productId}` }),
    }),
    listBundles: build.query<ListBundlesApiResponse, ListBundlesApiArg>({
      query: () => ({ url: `/bundles` }),
    }),
    getBundle: build.query<GetBundleApiResponse, GetBundleApiArg>({
      query: (queryArg) => ({ url: `/bundles/${queryArg.bundleId}` }),
    }),
    listShowrooms: build.query<ListShowroomsApiResponse, ListShowroomsApiArg>({
      query: () => ({ url: `/showrooms` }),
    }),
    listAlbums: build.query<ListAlbumsApiResponse, ListAlbumsApiArg>({
      query: () => ({ url: `/albums` }),
    }),
    submitOrder: build.mutation<SubmitOrderApiResponse, SubmitOrderApiArg>({
      query: (queryArg) => ({
        url: `/orders`,
        method: "POST",
        body: queryArg.orderInput,
        headers: {
          "Idempotency-Key": queryArg["Idempotency-Key"],
        },
      }),
    }),
    listOrders: build.query<ListOrdersApiResponse, ListOrdersApiArg>({
      query: (queryArg) => ({
        url: `/orders`,
        params: {
          limit: queryArg.limit,
          cursor: queryArg.cursor,
        },
      }),
    }),
    getOrder: build.query<GetOrderApiResponse, GetOrderApiArg>({
      query: (queryArg) => ({ url: `/orders/${queryArg.orderId}` }),
    }),
    updateOrder: build.mutation<UpdateOrderApiResponse, UpdateOrderApiArg>({
      query: (queryArg) => ({
        url: `/orders/${queryArg.orderId}`,
        method: "PATCH",
        body: queryArg.orderChanges,
      }),
    }),
    cancelOrder: build.mutation<CancelOrderApiResponse, CancelOrderApiArg>({
      query: (queryArg) => ({
        url: `/orders/${queryArg.orderId}/cancel`,
        method: "POST",
      }),
    }),
    requestCode: build.mutation<RequestCodeApiResponse, RequestCodeApiArg>({
      query: (queryArg) => ({
        url: `/auth/request-code`,
        method: "POST",
        body: queryArg.codeRequest,
      }),
    }),
    verifyCode: build.mutation<VerifyCodeApiResponse, VerifyCodeApiArg>({
      query: (queryArg) => ({
        url: `/auth/verify`,
        method: "POST",
        body: queryArg.codeVerification,
      }),
    }),
    signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
      query: () => ({ url: `/auth/sign-out`, method: "POST" }),
    }),
    getProfile: build.query<GetProfileApiResponse, GetProfileApiArg>({
      query: () => ({ url: `/profile` }),
    }),
    updateProfile: build.mutation<
      UpdateProfileApiResponse,
      UpdateProfileApiArg
    >({
      query: (queryArg) => ({
        url: `/profile`,
        method: "PATCH",
        body: queryArg.profileChanges,
      }),
    }),
    listFavourites: build.query<
      ListFavouritesApiResponse,
      ListFavouritesApiArg
    >({
      query: () => ({ url: `/favourites` }),
    }),
    addFavourite: build.mutation<AddFavouriteApiResponse, AddFavouriteApiArg>({
      query: (queryArg) => ({
        url: `/favourites/${queryArg.productId}`,
        method: "PUT",
      }),
    }),
    removeFavourite: build.mutation<
      RemoveFavouriteApiResponse,
      RemoveFavouriteApiArg
    >({
      query: (queryArg) => ({
        url: `/favourites/${queryArg.productId}`,
        method: "DELETE",
      }),
    }),
    listNotifications: build.query<
      ListNotificationsApiResponse,
      ListNotificationsApiArg
    >({
      query: (queryArg) => ({
        url: `/notifications`,
        params: {
          limit: queryArg.limit,
          cursor: queryArg.cursor,
          created_after: queryArg.createdAfter,
        },
      }),
    }),
    requireSocketUpgrade: build.query<
      RequireSocketUpgradeApiResponse,
      RequireSocketUpgradeApiArg
    >({
      query: () => ({ url: `/events` }),
    }),
    submitDesignRequest: build.mutation<
      SubmitDesignRequestApiResponse,
      SubmitDesignRequestApiArg
    >({
      query: (queryArg) => ({
        url: `/design-requests`,
        method: "POST",
        body: queryArg.designRequestInput,
        headers: {
          "Idempotency-Key": queryArg["Idempotency-Key"],
        },
      }),
    }),
    listDesignRequests: build.query<
      ListDesignRequestsApiResponse,
      ListDesignRequestsApiArg
    >({
      query: () => ({ url: `/design-requests` }),
    }),
    closeDesignRequest: build.mutation<
      CloseDesignRequestApiResponse,
      CloseDesignRequestApiArg
    >({
      query: (queryArg) => ({
        url: `/design-requests/${queryArg.requestId}/close`,
        method: "POST",
      }),
    }),
    deleteAccount: build.mutation<
      DeleteAccountApiResponse,
      DeleteAccountApiArg
    >({
      query: () => ({ url: `/account`, method: "DELETE" }),
    }),
    getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
      query: () => ({ url: `/health` }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as generatedApi };
export type ListCategoriesApiResponse =
  /** status 200 Successful Response */ Category[];
export type ListCategoriesApiArg = void;
export type ListProductsApiResponse =
  /** status 200 Successful Response */ ProductPage;
export type ListProductsApiArg = {
  limit?: number;
  cursor?: string | null;
  category?: string | null;
  q?: string | null;
  sort?: ProductSort | null;
  ids?: string[];
  inStock?: boolean;
  minPricePesewas?: number | null;
  maxPricePesewas?: number | null;
  maxWidthCm?: number | null;
  maxDepthCm?: number | null;
  maxHeightCm?: number | null;
};
export type GetProductApiResponse =
  /** status 200 Successful Response */ ProductDetail;
export type GetProductApiArg = {
  productId: string;
};
export type ListBundlesApiResponse =
  /** status 200 Successful Response */ BundleListing[];
export type ListBundlesApiArg = void;
export type GetBundleApiResponse = /** status 200 Successful Response */ Bundle;
export type GetBundleApiArg = {
  bundleId: string;
};
export type ListShowroomsApiResponse =
  /** status 200 Successful Response */ Showroom[];
export type ListShowroomsApiArg = void;
export type ListAlbumsApiResponse =
  /** status 200 Successful Response */ Album[];
export type ListAlbumsApiArg = void;
export type SubmitOrderApiResponse =
  /** status 201 Successful Response */ Order;
export type SubmitOrderApiArg = {
  "Idempotency-Key"?: string | null;
  orderInput: OrderInput;
};
export type ListOrdersApiResponse =
  /** status 200 Successful Response */ OrderPage;
export type ListOrdersApiArg = {
  limit?: number;
  cursor?: string | null;
};
export type GetOrderApiResponse = /** status 200 Successful Response */ Order;
export type GetOrderApiArg = {
  orderId: string;
};
export type UpdateOrderApiResponse =
  /** status 200 Successful Response */ Order;
export type UpdateOrderApiArg = {
  orderId: string;
  orderChanges: OrderChanges;
};
export type CancelOrderApiResponse =
  /** status 200 Successful Response */ Order;
export type CancelOrderApiArg = {
  orderId: string;
};
export type RequestCodeApiResponse =
  /** status 200 Successful Response */ CodeReceipt;
export type RequestCodeApiArg = {
  codeRequest: CodeRequest;
};
export type VerifyCodeApiResponse =
  /** status 200 Successful Response */ SignInResult;
export type VerifyCodeApiArg = {
  codeVerification: CodeVerification;
};
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type GetProfileApiResponse =
  /** status 200 Successful Response */ Profile;
export type GetProfileApiArg = void;
export type UpdateProfileApiResponse =
  /** status 200 Successful Response */ Profile;
export type UpdateProfileApiArg = {
  profileChanges: ProfileChanges;
};
export type ListFavouritesApiResponse =
  /** status 200 Successful Response */ Product[];
export type ListFavouritesApiArg = void;
export type AddFavouriteApiResponse = unknown;
export type AddFavouriteApiArg = {
  productId: string;
};
export type RemoveFavouriteApiResponse = unknown;
export type RemoveFavouriteApiArg = {
  productId: string;
};
export type ListNotificationsApiResponse =
  /** status 200 Successful Response */ NotificationPage;
export type ListNotificationsApiArg = {
  limit?: number;
  cursor?: string | null;
  createdAfter?: string | null;
};
export type RequireSocketUpgradeApiResponse = unknown;
export type RequireSocketUpgradeApiArg = void;
export type SubmitDesignRequestApiResponse =
  /** status 201 Successful Response */ DesignRequest;
export type SubmitDesignRequestApiArg = {
  "Idempotency-Key"?: string | null;
  designRequestInput: DesignRequestInput;
};
export type ListDesignRequestsApiResponse =
  /** status 200 Successful Response */ DesignRequest[];
export type ListDesignRequestsApiArg = void;
export type CloseDesignRequestApiResponse =
  /** status 200 Successful Response */ DesignRequest;
export type CloseDesignRequestApiArg = {
  requestId: string;
};
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = void;
export type GetHealthApiResponse = /** status 200 Successful Response */ Health;
export type GetHealthApiArg = void;
export type Category = {
  id: string;
  name: string;
  slug: string;
  sort: number;
  image_url: string | null;
  thumbnail_url: string | null;
  active: boolean;
};
export type FieldError = {
  field: string;
  message: string;
};
export type InvalidInputBody = {
  code: "invalid_input";
  message: string;
  fields: FieldError[];
};
export type ErrorBody = {
  code: string;
  message: string;
};
export type Availability = "in_stock" | "low_stock" | "out_of_stock";
export type Product = {
  id: string;
  sku: string;
  category_id: string;
  name: string;
  description: string;
  price_pesewas: number;
  stock_qty: number;
  availability: Availability;
  width_cm: number | null;
  depth_cm: number | null;
  height_cm: number | null;
  materials: string | null;
  tags: string[];
  image_urls: string[];
  thumbnail_url: string | null;
  active: boolean;
  created_at: string;
  updated_at: string;
};
export type ProductPage = {
  items: Product[];
  next_cursor: string | null;
  /** The words that were searched, if `q` was misspelled. */
  corrected_query: string | null;
  /** No product has every word of `q`; these are the closest. */
  is_partial_match: boolean;
};
export type ProductSort = "newest" | "price_asc" | "price_desc";
export type BundleSummary = {
  id: string;
  title: string;
  room_type: string;
  cover_url: string | null;
  thumbnail_url: string | null;
};
export type ProductDetail = {
  id: string;
  sku: string;
  category_id: string;
  name: string;
  description: string;
  price_pesewas: number;
  stock_qty: number;
  availability: Availability;
  width_cm: number | null;
  depth_cm: number | null;
  height_cm: number | null;
  materials: string | null;
  tags: string[];
  image_urls: string[];
  thumbnail_url: string | null;
  active: boolean;
  created_at: string;
  updated_at: string;
  bundles: BundleSummary[];
};
export type BundleListing = {
  id: string;
  title: string;
  room_type: string;
  cover_url: string | null;
  thumbnail_url: string | null;
  description: string;
  active: boolean;
  item_count: number;
  total_pesewas: number;
};
export type BundleItem = {
  product_id: string;
  qty: number;
  line_total_pesewas: number;
  product: Product;
};
export type Bundle = {
  id: string;
  title: string;
  room_type: string;
  cover_url: string | null;
  thumbnail_url: string | null;
  description: string;
  active: boolean;
  item_count: number;
  total_pesewas: number;
  items: BundleItem[];
};
export type Showroom = {
  id: string;
  name: string;
  area: string;
  address_line: string;
  hours: string;
  phone: string | null;
  active: boolean;
};
export type AlbumKind = "photo" | "video";
export type PhotoTag = {
  product_id: string;
  x: number;
  y: number;
};
export type AlbumPhoto = {
  url: string;
  thumbnail_url: string;
  caption: string | null;
  tags: PhotoTag[];
};
export type Album = {
  id: string;
  title: string;
  kind: AlbumKind;
  cover_url: string | null;
  /** Of the cover, or else of the first photo. */
  thumbnail_url: string | null;
  media_urls: string[];
  product_ids: string[];
  /** One per entry of media_urls; none for a video. */
  photos: AlbumPhoto[];
  active: boolean;
};
export type OrderStatus =
  | "submitted"
  | "confirmed"
  | "ready_for_collection"
  | "collected"
  | "cancelled";
export type OrderLineProduct = {
  sku: string;
  thumbnail_url: string | null;
  width_cm: number | null;
  depth_cm: number | null;
  height_cm: number | null;
};
export type OrderLine = {
  product_id: string;
  name_snapshot: string;
  unit_price_pesewas: number;
  qty: number;
  product: OrderLineProduct;
};
export type OrderEvent = {
  status: OrderStatus;
  at: string;
  message: string | null;
};
export type Order = {
  id: string;
  number: string;
  profile_id: string | null;
  showroom_id: string;
  status: OrderStatus;
  collector_name: string | null;
  note: string | null;
  subtotal_pesewas: number;
  collect_by: string | null;
  is_overdue: boolean;
  created_at: string;
  updated_at: string;
  showroom: Showroom;
  lines: OrderLine[];
  collection_code: string;
  events: OrderEvent[];
};
export type ProductStock = {
  product_id: string;
  stock_qty: number;
};
export type InsufficientStockBody = {
  code: "insufficient_stock";
  message: string;
  product_ids: string[];
  stock: ProductStock[];
};
export type ProductPrice = {
  product_id: string;
  price_pesewas: number;
};
export type PriceChangedBody = {
  code: "price_changed";
  message: string;
  prices: ProductPrice[];
  subtotal_pesewas: number;
};
export type TooManySubmittedOrdersBody = {
  code: "too_many_submitted_orders";
  message: string;
  max_submitted_orders: number;
};
export type ShowroomUnavailableBody = {
  code: "showroom_unavailable";
  message: string;
};
export type OrderLineInput = {
  product_id: string;
  qty: number;
  unit_price_pesewas: number;
};
export type OrderInput = {
  showroom_id: string;
  lines: OrderLineInput[];
  subtotal_pesewas: number;
  details_confirmed: true;
  collector_name?: string | null;
  note?: string | null;
};
export type OrderPage = {
  items: Order[];
  next_cursor: string | null;
};
export type OrderClosedBody = {
  code: "order_closed";
  message: string;
};
export type OrderChanges = {
  collector_name?: string | null;
};
export type InvalidTransitionBody = {
  code: "invalid_transition";
  message: string;
  current_status: string;
};
export type CodeReceipt = {
  resend_after_seconds: number;
};
export type RateLimitedBody = {
  code: "rate_limited";
  message: string;
  retry_after_seconds: number;
};
export type CodeRequest = {
  phone: string;
};
export type SignInResult = {
  token: string;
  profile_id: string;
};
export type CodeVerification = {
  phone: string;
  code: string;
};
export type Profile = {
  id: string;
  phone: string;
  display_name: string | null;
  push_token: string | null;
  notify: boolean;
  created_at: string;
};
export type ProfileChanges = {
  display_name?: string | null;
  push_token?: string | null;
  notify?: boolean;
};
export type TooManyFavouritesBody = {
  code: "too_many_favourites";
  message: string;
  max_favourites: number;
};
export type NotificationKind =
  | "order_confirmed"
  | "order_ready"
  | "order_collected"
  | "order_cancelled"
  | "collection_reminder"
  | "design_request_answered"
  | "back_in_stock"
  | "price_drop"
  | "favourites_updated";
export type SubjectType = "order" | "design_request" | "product" | "favourites";
export type Notification = {
  id: string;
  kind: NotificationKind;
  title: string;
  body: string;
  subject_type: SubjectType;
  subject_id: string | null;
  created_at: string;
};
export type NotificationPage = {
  items: Notification[];
  next_cursor: string | null;
};
export type SocketCredentials = {
  token: string;
  push_token?: string | null;
};
export type ReadyMessage = {
  type: "ready";
};
export type OrderUpdatedMessage = {
  type: "order_updated";
  order_id: string;
};
export type DesignRequestUpdatedMessage = {
  type: "design_request_updated";
  design_request_id: string;
};
export type PushMessage = {
  type: "push";
  notification: Notification;
};
export type SocketMessage =
  | ReadyMessage
  | OrderUpdatedMessage
  | DesignRequestUpdatedMessage
  | PushMessage;
export type SocketProtocol = {
  client_message: SocketCredentials;
  server_message: SocketMessage;
};
export type DesignStyle =
  | "modern"
  | "minimalist"
  | "African contemporary"
  | "boho"
  | "classic"
  | "Scandinavian"
  | "other";
export type DesignRequestStatus = "sent" | "in_review" | "answered" | "closed";
export type DesignRequestItem = {
  product_id: string;
  qty: number;
  line_total_pesewas: number;
  product: Product;
};
export type DesignRequest = {
  id: string;
  profile_id: string;
  room_type: string;
  room_size: string;
  style: DesignStyle;
  budget_pesewas: number;
  notes: string;
  contact_time: string;
  status: DesignRequestStatus;
  reply: string | null;
  created_at: string;
  items: DesignRequestItem[];
  total_pesewas: number;
};
export type TooManyOpenRequestsBody = {
  code: "too_many_open_requests";
  message: string;
  max_sent_requests: number;
};
export type DesignRequestInput = {
  room_type: string;
  room_size: string;
  style: DesignStyle;
  budget_pesewas: number;
  notes?: string;
  contact_time: string;
};
export type Health = {
  status: "ok";
};
