import {useIsFocused} from '@react-navigation/native';
import {shallowEqual} from 'react-redux';

import {selectCartLines} from '@/features/cart/cartSlice';
import {useAppSelector} from '@/hooks/storeHooks';
import {useListProductsByIdsQuery} from '@/services/catalogApi';

/** Fetches current prices and stock each time the screen gains focus. The cart slice applies them. */
export function useCartRefresh(): {isRefreshing: boolean} {
  const isFocused = useIsFocused();
  const productIds = useAppSelector(
    state => selectCartLines(state).map(line => line.product_id),
    shallowEqual,
  );
  const {isFetching} = useListProductsByIdsQuery(productIds, {
    skip: !isFocused || productIds.length === 0,
  });
  return {isRefreshing: isFetching};
}
