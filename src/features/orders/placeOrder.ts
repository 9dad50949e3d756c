import {sendWithIdempotencyKey} from '@/features/idempotency/idempotencySlice';
import type {Order, OrderInput} from '@/services/generatedApi';
import {ordersApi} from '@/services/ordersApi';
import type {AppDispatch} from '@/store';

import {isOrderOpen} from './orderStatus';

const {submitOrder} = ordersApi.endpoints;

/** Returns a new order, or the open order whose response was lost. Rejects with the API's error. */
export function placeOrder(orderInput: OrderInput) {
  return async (dispatch: AppDispatch): Promise<Order> => {
    const sendOrder = sendWithIdempotencyKey('order', key =>
      dispatch(submitOrder.initiate({'Idempotency-Key': key, orderInput})).unwrap(),
    );
    const order = await dispatch(sendOrder);
    // A stored key can replay an order that was since cancelled or collected. That discards the key.
    return isOrderOpen(order) ? order : dispatch(sendOrder);
  };
}
