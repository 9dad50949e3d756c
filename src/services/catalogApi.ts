import {
  generatedApi,
  type ListProductsApiArg,
  type Product,
  type ProductPage,
} from './generatedApi';
import {type Cursor, CURSOR_PAGINATION} from './pagination';

export type ProductListArgs = Omit<ListProductsApiArg, 'cursor' | 'limit' | 'ids'>;

export const catalogApi = generatedApi.injectEndpoints({
  endpoints: build => ({
    listProductPages: build.infiniteQuery<ProductPage, ProductListArgs, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({queryArg, pageParam}) => ({
        url: '/products',
        params: {
          category: queryArg.category,
          q: queryArg.q,
          sort: queryArg.sort,
          in_stock: queryArg.inStock,
          min_price_pesewas: queryArg.minPricePesewas,
          max_price_pesewas: queryArg.maxPricePesewas,
          max_width_cm: queryArg.maxWidthCm,
          max_depth_cm: queryArg.maxDepthCm,
          max_height_cm: queryArg.maxHeightCm,
          cursor: pageParam,
        },
      }),
    }),
    /** Takes 1 to 100 ids. Withdrawn products are absent from the result. */
    listProductsByIds: build.query<Product[], string[]>({
      query: ids => ({url: '/products', params: {ids, limit: ids.length}}),
      transformResponse: (page: ProductPage) => page.items,
    }),
  }),
});

export const {
  useGetBundleQuery,
  useGetProductQuery,
  useListAlbumsQuery,
  useListBundlesQuery,
  useListCategoriesQuery,
  useListProductPagesInfiniteQuery,
  useListProductsByIdsQuery,
  useListProductsQuery,
  useListShowroomsQuery,
} = catalogApi;
