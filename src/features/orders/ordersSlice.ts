import {createSelector, isAnyOf, type Reducer} from '@reduxjs/toolkit';
import {copyWithStructuralSharing} from '@reduxjs/toolkit/query';
import dayjs from 'dayjs';
import * as z from 'zod/mini';

import {persistSlice} from '@/features/persistence/persistSlice';
import {MAX_STORED_JSON_LENGTH, takeWithinJsonLength} from '@/features/persistence/sizeLimit';
import {endSession} from '@/features/session/sessionSlice';
import {hasErrorCode} from '@/services/apiError';
import type {Order, OrderPage} from '@/services/generatedApi';
import {orderSchema} from '@/services/generatedSchemas/zod.gen';
import {ordersApi} from '@/services/ordersApi';
import {flattenPages} from '@/services/pagination';

import {isOrderOpen} from './orderStatus';

const MAX_CLOSED_ORDER_COUNT = 48;

const schema = z.object({items: z.array(orderSchema)});

/** The newest known copy of each order, whichever route returned it. The latest order is first. */
type OrdersState = {items: Order[]};
export type OrdersRootState = {orders: OrdersState};

const initialState: OrdersState = {items: []};

const {cancelOrder, getOrder, listOrderPages, submitOrder, updateOrder} = ordersApi.endpoints;

const isOrderResponse = isAnyOf(
  cancelOrder.matchFulfilled,
  getOrder.matchFulfilled,
  submitOrder.matchFulfilled,
  updateOrder.matchFulfilled,
);

/** Keeps the copy of each order with the latest `updated_at`. On a tie, the last copy wins. */
function mergeOrders(copies: Order[]): Order[] {
  const ordersById = new Map<string, Order>();
  for (const copy of copies) {
    const knownCopy = ordersById.get(copy.id);
    if (!knownCopy || !dayjs(copy.updated_at).isBefore(knownCopy.updated_at)) {
      ordersById.set(copy.id, copy);
    }
  }
  return [...ordersById.values()].sort((first, second) =>
    dayjs(second.created_at).diff(first.created_at),
  );
}

/** Drops the oldest closed orders first. */
function evictOrders(orders: Order[]): Order[] {
  const closedOrders = orders.filter(order => !isOrderOpen(order)).slice(0, MAX_CLOSED_ORDER_COUNT);
  const sizesByPriority = [...orders.filter(isOrderOpen), ...closedOrders].map(order => ({
    id: order.id,
    jsonLength: JSON.stringify(order).length,
  }));
  const keptIds = takeWithinJsonLength(sizesByPriority, MAX_STORED_JSON_LENGTH).map(({id}) => id);
  return orders.filter(({id}) => keptIds.includes(id));
}

function storeOrders(state: OrdersState, receivedOrders: Order[]): OrdersState {
  const items = evictOrders(mergeOrders([...state.items, ...receivedOrders]));
  // Returning `state` itself for an unchanged response saves a storage write and a render.
  return copyWithStructuralSharing(state, {items});
}

const reducer: Reducer<OrdersState> = (state = initialState, action) => {
  if (isOrderResponse(action)) {
    return storeOrders(state, [action.payload]);
  }
  if (listOrderPages.matchFulfilled(action)) {
    return storeOrders(state, flattenPages(action.payload));
  }
  if (getOrder.matchRejected(action) && hasErrorCode(action.payload, 'not_found')) {
    const {orderId} = action.meta.arg.originalArgs;
    return {items: state.items.filter(({id}) => id !== orderId)};
  }
  return endSession.match(action) ? initialState : state;
};

export const ordersReducer = persistSlice({name: 'orders', reducer}, {schema, version: 1});

export function selectStoredOrders(state: OrdersRootState): Order[] {
  return state.orders.items;
}

export function selectStoredOrder(state: OrdersRootState, orderId: string): Order | undefined {
  return state.orders.items.find(({id}) => id === orderId);
}

/** Merges the stored orders with the fetched pages, which can reach further back. */
export const selectOrderList = createSelector(
  selectStoredOrders,
  (_state: OrdersRootState, data: {pages: OrderPage[]} | undefined) => data,
  (storedOrders, data): Order[] | undefined => {
    if (data) {
      return mergeOrders([...flattenPages(data), ...storedOrders]);
    }
    // An empty store does not mean that the customer has no orders.
    return storedOrders.length > 0 ? storedOrders : undefined;
  },
);
