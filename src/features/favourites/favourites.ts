import {createSelector} from '@reduxjs/toolkit';
import {t} from 'i18next';

import {showToast} from '@/features/toast/toastSlice';
import {isApiError} from '@/services/apiError';
import {favouritesApi} from '@/services/favouritesApi';
import {generatedApi, type Product} from '@/services/generatedApi';
import {getErrorMessage} from '@/services/getErrorMessage';
import type {AppDispatch, RootState} from '@/store';

const {favouriteProduct, unfavouriteProduct} = favouritesApi.endpoints;

/** Both mutations of a product share this key, under which RTK Query tracks only the latest. */
function getMutationKey(productId: string): string {
  return `favourite:${productId}`;
}

const selectFavouritesQuery = generatedApi.endpoints.listFavourites.select();
const selectSavedProductIds = createSelector(
  (state: RootState) => selectFavouritesQuery(state).data,
  products => new Set(products?.map(product => product.id)),
);

/** A pending change overrides the saved list, so a failed change rolls back by itself. */
export function selectIsFavourite(state: RootState, productId: string): boolean {
  const latestMutation = state.api.mutations[getMutationKey(productId)];
  return latestMutation?.status === 'pending'
    ? latestMutation.endpointName === favouriteProduct.name
    : selectSavedProductIds(state).has(productId);
}

export function setFavourite(product: Product, isFavourite: boolean) {
  return async (dispatch: AppDispatch): Promise<void> => {
    const endpoint = isFavourite ? favouriteProduct : unfavouriteProduct;
    const {error} = await dispatch(
      endpoint.initiate(product, {fixedCacheKey: getMutationKey(product.id)}),
    );
    // The end of a session aborts the request, which is not an API error.
    if (isApiError(error)) {
      const titleKey = isFavourite ? 'addFailed' : 'removeFailed';
      const title = t(`account.favourites.${titleKey}`, {name: product.name});
      dispatch(showToast({tone: 'error', title, message: getErrorMessage(error)}));
    }
  };
}
