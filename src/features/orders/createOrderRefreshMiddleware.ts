import {createListenerMiddleware} from '@reduxjs/toolkit';

import {ordersApi} from '@/services/ordersApi';

import {type OrdersRootState, selectStoredOrders} from './ordersSlice';
import {isOrderOpen} from './orderStatus';

const {invalidateTags, prefetch} = ordersApi.util;

/**
 * Refetches the stored open orders on a live update. RTK Query refetches only subscribed ones, and
 * a pass opened later without a connection would then show a ready order as not ready.
 */
export function createOrderRefreshMiddleware() {
  const listener = createListenerMiddleware<OrdersRootState>();
  listener.startListening({
    predicate: action => invalidateTags.match(action) && action.payload.includes('Order'),
    effect: (_action, {dispatch, getState}) => {
      for (const order of selectStoredOrders(getState()).filter(isOrderOpen)) {
        dispatch(prefetch('getOrder', {orderId: order.id}, {force: true}));
      }
    },
  });
  return listener.middleware;
}
