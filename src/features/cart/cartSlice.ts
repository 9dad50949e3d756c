import {createSelector, createSlice, type PayloadAction} from '@reduxjs/toolkit';
import * as z from 'zod/mini';

import {isOrderOpen} from '@/features/orders/orderStatus';
import {persistSlice} from '@/features/persistence/persistSlice';
import {endSession} from '@/features/session/sessionSlice';
import {hasErrorCode, isRefusal} from '@/services/apiError';
import {catalogApi} from '@/services/catalogApi';
import type {Order, OrderInput, Product} from '@/services/generatedApi';
import {ordersApi} from '@/services/ordersApi';

import {
  type CartLine,
  cartLineSchema,
  createProductSnapshot,
  getOrderableQty,
  sumLineTotals,
} from './cartLine';

const schema = z.object({lines: z.array(cartLineSchema), showroomId: z.nullable(z.string())});

type CartState = z.infer<typeof schema>;

const initialState: CartState = {lines: [], showroomId: null};

function findLine(state: CartState, productId: string): CartLine | undefined {
  return state.lines.find(line => line.product_id === productId);
}

function updateSnapshot(
  state: CartState,
  productId: string,
  changes: Partial<CartLine['product']>,
) {
  const line = findLine(state, productId);
  if (line) {
    Object.assign(line.product, changes);
  }
}

function applyCurrentProducts(state: CartState, requestedIds: string[], products: Product[]) {
  for (const line of state.lines.filter(({product_id}) => requestedIds.includes(product_id))) {
    const product = products.find(({id}) => id === line.product_id);
    if (product) {
      // The customer's own order may hold the missing units, and its retry must stay possible.
      const stockQty = Math.max(product.stock_qty, line.submitted_qty ?? 0);
      line.product = {...createProductSnapshot(product), stock_qty: stockQty};
    } else {
      line.product.active = false;
    }
  }
}

function setSubmittedQuantities(state: CartState, orderInput: OrderInput) {
  for (const line of state.lines) {
    line.submitted_qty = orderInput.lines.find(
      ({product_id}) => product_id === line.product_id,
    )?.qty;
  }
}

function clearSubmittedQuantities(state: CartState) {
  for (const line of state.lines) {
    delete line.submitted_qty;
  }
}

function applyCheckoutRefusal(state: CartState, error: unknown) {
  if (isRefusal(error)) {
    clearSubmittedQuantities(state);
  }
  if (hasErrorCode(error, 'price_changed')) {
    for (const {product_id, price_pesewas} of error.prices) {
      updateSnapshot(state, product_id, {price_pesewas});
    }
  }
  if (hasErrorCode(error, 'insufficient_stock')) {
    for (const {product_id, stock_qty} of error.stock) {
      updateSnapshot(state, product_id, {stock_qty});
    }
  }
}

/** A replayed order can predate the latest cart changes, so only its own units leave the cart. */
function removeOrderedUnits(state: CartState, order: Order) {
  state.lines = state.lines.flatMap(line => {
    const orderLine = order.lines.find(({product_id}) => product_id === line.product_id);
    if (!orderLine) {
      return [line];
    }
    const remainingQty = getOrderableQty(line) - orderLine.qty;
    return remainingQty > 0 ? [{...line, qty: remainingQty}] : [];
  });
}

const cartSlice = createSlice({
  name: 'cart',
  initialState,
  reducers: {
    upsertCartLine(state, {payload: line}: PayloadAction<CartLine>) {
      const existingLine = findLine(state, line.product_id);
      if (existingLine) {
        Object.assign(existingLine, line);
      } else {
        state.lines.push(line);
      }
    },
    setCartLineQty(state, {payload}: PayloadAction<{productId: string; qty: number}>) {
      const line = findLine(state, payload.productId);
      if (line) {
        line.qty = payload.qty;
      }
    },
    removeCartLine(state, {payload: productId}: PayloadAction<string>) {
      state.lines = state.lines.filter(line => line.product_id !== productId);
    },
    setShowroomId(state, {payload: showroomId}: PayloadAction<string>) {
      state.showroomId = showroomId;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(endSession, clearSubmittedQuantities)
      .addMatcher(catalogApi.endpoints.listProductsByIds.matchFulfilled, (state, {meta, payload}) =>
        applyCurrentProducts(state, meta.arg.originalArgs, payload),
      )
      .addMatcher(ordersApi.endpoints.submitOrder.matchPending, (state, {meta}) =>
        setSubmittedQuantities(state, meta.arg.originalArgs.orderInput),
      )
      .addMatcher(ordersApi.endpoints.submitOrder.matchRejected, (state, {payload}) =>
        applyCheckoutRefusal(state, payload),
      )
      .addMatcher(ordersApi.endpoints.submitOrder.matchFulfilled, (state, {payload: order}) => {
        clearSubmittedQuantities(state);
        if (isOrderOpen(order)) {
          removeOrderedUnits(state, order);
        }
      }),
  selectors: {
    selectCartLines: state => state.lines,
    selectCartLine: findLine,
    selectShowroomId: state => state.showroomId,
    selectSubtotal: state => sumLineTotals(state.lines),
    selectUnitCount: state => state.lines.reduce((sum, line) => sum + getOrderableQty(line), 0),
  },
});

export const cartReducer = persistSlice(cartSlice, {schema, version: 1});
export const {upsertCartLine, setCartLineQty, removeCartLine, setShowroomId} = cartSlice.actions;
export const {selectCartLines, selectCartLine, selectShowroomId, selectSubtotal, selectUnitCount} =
  cartSlice.selectors;

export const selectOrderableLines = createSelector(selectCartLines, lines =>
  lines.filter(line => getOrderableQty(line) > 0),
);

export type CartRootState = {cart: CartState};
