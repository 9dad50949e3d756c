import {generatedApi, type OrderPage} from './generatedApi';
import {type Cursor, CURSOR_PAGINATION} from './pagination';

export const ordersApi = generatedApi
  .enhanceEndpoints({
    addTagTypes: ['Order'],
    endpoints: {
      getOrder: {providesTags: ['Order']},
      // A refusal invalidates too, which shows the status that caused it.
      cancelOrder: {invalidatesTags: ['Order']},
      submitOrder: {invalidatesTags: ['Order']},
      updateOrder: {invalidatesTags: ['Order']},
    },
  })
  .injectEndpoints({
    endpoints: build => ({
      listOrderPages: build.infiniteQuery<OrderPage, void, Cursor>({
        infiniteQueryOptions: CURSOR_PAGINATION,
        query: ({pageParam}) => ({url: '/orders', params: {cursor: pageParam}}),
        providesTags: ['Order'],
      }),
    }),
  });

export const {
  useCancelOrderMutation,
  useGetOrderQuery,
  useListOrderPagesInfiniteQuery,
  useUpdateOrderMutation,
} = ordersApi;
