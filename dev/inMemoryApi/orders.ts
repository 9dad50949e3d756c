import {nanoid} from '@reduxjs/toolkit';
import {http, HttpResponse} from 'msw';

import type {Order, OrderInput, OrderLine, OrderPage, Product} from '@/services/generatedApi';

import {accountData} from './account';
import {buildProduct, catalogData, SEED_TIMESTAMP, SHOWROOM} from './catalog';
import {buildRecordResponse, getRouteUrl, slicePage} from './responses';
import {createSeededData} from './seededData';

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

export const orderHandlers = [
  http.get(getRouteUrl('/orders'), ({request}) =>
    HttpResponse.json<OrderPage>(slicePage(orderData.orders, request)),
  ),
  http.get(getRouteUrl('/orders/:id'), ({params}) =>
    buildRecordResponse(orderData.orders.find(({id}) => id === params.id)),
  ),
  http.post<never, OrderInput>(getRouteUrl('/orders'), async ({request}) => {
    const input = await request.json();
    const order = buildOrder({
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
