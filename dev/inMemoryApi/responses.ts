import {HttpResponse, type JsonBodyType} from 'msw';

import {API_URL} from '@/utils/apiUrl';

export function getRouteUrl(path: string): string {
  return API_URL + path;
}

export function buildErrorResponse(status: number, code: string, details: object = {}): Response {
  return HttpResponse.json({code, message: code, ...details}, {status});
}

export function buildRecordResponse(record: JsonBodyType): Response {
  return record ? HttpResponse.json(record) : buildErrorResponse(404, 'not_found');
}

/** Returns the page of `items` that the request's `limit` and `cursor` select. */
export function slicePage<Item>(items: Item[], request: Request) {
  const {searchParams} = new URL(request.url);
  const startIndex = Number(searchParams.get('cursor') ?? 0);
  const endIndex = startIndex + Number(searchParams.get('limit') ?? 24);
  return {
    items: items.slice(startIndex, endIndex),
    next_cursor: endIndex < items.length ? String(endIndex) : null,
  };
}
