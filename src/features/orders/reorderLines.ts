import {addCartLines} from '@/features/cart/addCartLines';
import {catalogApi} from '@/services/catalogApi';
import type {OrderLine} from '@/services/generatedApi';
import type {AppDispatch} from '@/store';

/** Merges an order's lines into the cart at current prices. It rejects with the API's error. */
export function reorderLines(lines: OrderLine[]) {
  return async (dispatch: AppDispatch): Promise<{addedUnitCount: number}> => {
    const products = await dispatch(
      catalogApi.endpoints.listProductsByIds.initiate(
        lines.map(line => line.product_id),
        {forceRefetch: true, subscribe: false},
      ),
    ).unwrap();

    const additions = [];
    const withdrawnNames = [];
    for (const {product_id, name_snapshot, qty} of lines) {
      const product = products.find(({id}) => id === product_id);
      if (product) {
        additions.push({product, qty});
      } else {
        withdrawnNames.push(name_snapshot);
      }
    }
    return dispatch(addCartLines(additions, withdrawnNames));
  };
}
