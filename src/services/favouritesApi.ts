import type {BaseQueryApi} from '@reduxjs/toolkit/query';

import type {ApiError} from './apiError';
import {axiosBaseQuery} from './axiosBaseQuery';
import {generatedApi, type Product} from './generatedApi';

const taggedApi = generatedApi.enhanceEndpoints({
  addTagTypes: ['Favourite'],
  endpoints: {listFavourites: {providesTags: ['Favourite']}},
});

type WriteMethod = 'PUT' | 'DELETE';
type WriteResult = {data: null} | {error: ApiError};

/** Sends one change and applies it to the cached list, which saves downloading the list again. */
async function writeFavourite(
  method: WriteMethod,
  product: Product,
  api: BaseQueryApi,
): Promise<WriteResult> {
  const {error} = await axiosBaseQuery({url: `/favourites/${product.id}`, method}, api, {});
  if (error) {
    return {error};
  }
  // Waits for a list that is loading, which may predate this change, and loads a missing one.
  await api.dispatch(taggedApi.endpoints.listFavourites.initiate(undefined, {subscribe: false}));
  api.dispatch(
    taggedApi.util.updateQueryData('listFavourites', undefined, products => {
      const otherProducts = products.filter(({id}) => id !== product.id);
      return method === 'PUT' ? [product, ...otherProducts] : otherProducts;
    }),
  );
  return {data: null};
}

let lastWrite: Promise<unknown> = Promise.resolve();

/** Runs writes one at a time, so that the server applies rapid taps in order. */
function enqueueWrite(write: () => Promise<WriteResult>): Promise<WriteResult> {
  const result = lastWrite.then(write, write);
  lastWrite = result;
  return result;
}

export const favouritesApi = taggedApi.injectEndpoints({
  endpoints: build => ({
    favouriteProduct: build.mutation<null, Product>({
      queryFn: (product, api) => enqueueWrite(() => writeFavourite('PUT', product, api)),
    }),
    unfavouriteProduct: build.mutation<null, Product>({
      queryFn: (product, api) => enqueueWrite(() => writeFavourite('DELETE', product, api)),
    }),
  }),
});

export const {useListFavouritesQuery} = favouritesApi;
