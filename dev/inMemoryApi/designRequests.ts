import {nanoid} from '@reduxjs/toolkit';
import {http, HttpResponse} from 'msw';

import type {
  DesignRequest,
  DesignRequestInput,
  DesignRequestItem,
  Product,
} from '@/services/generatedApi';

import {accountData} from './account';
import {buildRecordResponse, getRouteUrl} from './responses';
import {createSeededData, SEED_TIMESTAMP} from './seededData';

export function buildDesignRequestItem(product: Product, qty = 1): DesignRequestItem {
  return {product_id: product.id, product, qty, line_total_pesewas: product.price_pesewas * qty};
}

export function buildDesignRequest(fields: Partial<DesignRequest> = {}): DesignRequest {
  return {
    id: nanoid(),
    profile_id: accountData.profile.id,
    room_type: 'Living room',
    room_size: '4 × 5 m',
    style: 'boho',
    budget_pesewas: 150000,
    notes: '',
    contact_time: 'Any time',
    status: 'sent',
    reply: null,
    created_at: SEED_TIMESTAMP,
    items: [],
    total_pesewas: 0,
    ...fields,
  };
}

export const designRequestData = createSeededData((): {requests: DesignRequest[]} => ({
  requests: [],
}));

export const designRequestHandlers = [
  http.get(getRouteUrl('/design-requests'), () => HttpResponse.json(designRequestData.requests)),
  http.post<never, DesignRequestInput>(getRouteUrl('/design-requests'), async ({request}) => {
    const designRequest = buildDesignRequest(await request.json());
    designRequestData.requests.unshift(designRequest);
    return HttpResponse.json(designRequest, {status: 201});
  }),
  http.post(getRouteUrl('/design-requests/:id/close'), ({params}) => {
    const designRequest = designRequestData.requests.find(({id}) => id === params.id);
    if (designRequest) {
      designRequest.status = 'closed';
    }
    return buildRecordResponse(designRequest);
  }),
];
