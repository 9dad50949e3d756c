import {nanoid} from '@reduxjs/toolkit';
import dayjs from 'dayjs';
import {http, HttpResponse} from 'msw';

import type {
  Order,
  OrderChanges,
  OrderInput,
  OrderLine,
  OrderPage,
  OrderStatus,
  Product,
} from '@/services/generatedApi';

import {accountData} from './account';
import {buildProduct, catalogData, SHOWROOM} from './catalog';
import {buildRecordResponse, getRouteUrl, slicePage} from './responses';
import {createSeededData, SEED_TIMESTAMP} from './seededData';

export function buildOrderLine(product: Product, qty = 1): OrderLine {
  return {
    product_id: product.id,
    name_snapshot: product.name,
    unit_price_pesewas: product.price_pesewas,
    qty,
    product,
  };
}

export function buildOrder(fields: Partial<Order> = {}): Order {
  return {
    id: nanoid(),
    number: 'DZ-270108-0001',
    profile_id: accountData.profile.id,
    showroom_id: SHOWROOM.id,
    showroom: SHOWROOM,
    status: 'submitted',
    collection_code: '482915',
    collect_by: null,
    is_overdue: false,
    collector_name: null,
    note: null,
    subtotal_pesewas: 78000,
    created_at: SEED_TIMESTAMP,
    updated_at: SEED_TIMESTAMP,
    lines: [buildOrderLine(buildProduct())],
    events: [{status: 'submitted', at: SEED_TIMESTAMP, message: null}],
    ...fields,
  };
}

export const orderData = createSeededData((): {orders: Order[]} => ({orders: []}));

function findOrder(orderId: unknown): Order | undefined {
  return orderData.orders.find(({id}) => id === orderId);
}

/** Replaces the seeded order with a copy that has `changes` and a later `updated_at`. */
function updateOrder(order: Order, changes: Partial<Order>): Order {
  const updatedAt = dayjs(order.updated_at).add(1, 'minute').toISOString();
  const updatedOrder = {...order, ...changes, updated_at: updatedAt};
  orderData.orders = orderData.orders.map(other => (other.id === order.id ? updatedOrder : other));
  return updatedOrder;
}

export function changeOrderStatus(order: Order, status: OrderStatus): Order {
  const events = [...order.events, {status, at: order.updated_at, message: null}];
  return updateOrder(order, {status, events});
}

export const orderHandlers = [
  http.get(getRouteUrl('/orders'), ({request}) =>
    HttpResponse.json<OrderPage>(slicePage(orderData.orders, request)),
  ),
  http.get(getRouteUrl('/orders/:id'), ({params}) => buildRecordResponse(findOrder(params.id))),
  http.patch<{id: string}, OrderChanges>(getRouteUrl('/orders/:id'), async ({params, request}) => {
    const order = findOrder(params.id);
    return buildRecordResponse(order && updateOrder(order, await request.json()));
  }),
  http.post(getRouteUrl('/orders/:id/cancel'), ({params}) => {
    const order = findOrder(params.id);
    return buildRecordResponse(order && changeOrderStatus(order, 'cancelled'));
  }),
  http.post<never, OrderInput>(getRouteUrl('/orders'), async ({request}) => {
    const input = await request.json();
    const order = buildOrder({
      number: `DZ-270108-${String(orderData.orders.length + 1).padStart(4, '0')}`,
      showroom_id: input.showroom_id,
      showroom: catalogData.showrooms.find(({id}) => id === input.showroom_id),
      collector_name: input.collector_name || null,
      note: input.note || null,
      subtotal_pesewas: input.subtotal_pesewas,
      lines: input.lines.map(({product_id, qty}) =>
        buildOrderLine(buildProduct(catalogData.products.find(({id}) => id === product_id)), qty),
      ),
    });
    orderData.orders.unshift(order);
    return HttpResponse.json(order, {status: 201});
  }),
];
