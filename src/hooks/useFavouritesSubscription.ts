import {selectIsSignedIn} from '@/features/session/sessionSlice';
import {favouritesApi} from '@/services/favouritesApi';

import {useAppSelector} from './storeHooks';

/** Keeps a customer's favourites loaded, so that a FavouriteButton sends no request to mount. */
export function useFavouritesSubscription(): void {
  const isSignedIn = useAppSelector(selectIsSignedIn);
  favouritesApi.endpoints.listFavourites.useQuerySubscription(undefined, {skip: !isSignedIn});
}
