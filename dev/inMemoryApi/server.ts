import {http, HttpResponse, type JsonBodyType} from 'msw';
import {setupServer} from 'msw/node';

import type {Health} from '@/services/generatedApi';

import {accountHandlers} from './account';
import {accountDeletionHandlers} from './accountDeletion';
import {albumHandlers} from './albums';
import {catalogHandlers} from './catalog';
import {designRequestHandlers} from './designRequests';
import {favouriteHandlers} from './favourites';
import {notificationHandlers} from './notifications';
import {orderHandlers} from './orders';
import {buildErrorResponse, getRouteUrl} from './responses';

type Method = 'all' | 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The in-memory API. It applies no business rule: a test scripts each refusal. */
export const apiServer = setupServer(
  http.get(getRouteUrl('/health'), () => HttpResponse.json<Health>({status: 'ok'})),
  ...accountHandlers,
  ...accountDeletionHandlers,
  ...albumHandlers,
  ...catalogHandlers,
  ...designRequestHandlers,
  ...favouriteHandlers,
  ...notificationHandlers,
  ...orderHandlers,
);

/** Answers every matching request with `body`. */
export function stubResponse(method: Method, path: string, body: JsonBodyType): void {
  apiServer.use(http[method](getRouteUrl(path), () => HttpResponse.json(body)));
}

export function refuseNextRequest(
  method: Method,
  path: string,
  status: number,
  code: string,
  details?: object,
): void {
  const respond = () => buildErrorResponse(status, code, details);
  apiServer.use(http[method](getRouteUrl(path), respond, {once: true}));
}

export function dropNextRequest(method: Method, path: string): void {
  apiServer.use(http[method](getRouteUrl(path), () => HttpResponse.error(), {once: true}));
}

/** Fails every request until `apiServer.resetHandlers()`. */
export function disconnectNetwork(): void {
  apiServer.use(http.all('*', () => HttpResponse.error()));
}

/** Returns a live array of the matching requests. Call it after scripting their responses. */
export function recordRequests(method: Method, path: string): Request[] {
  const requests: Request[] = [];
  apiServer.use(
    http[method](getRouteUrl(path), ({request}) => {
      requests.push(request.clone());
    }),
  );
  return requests;
}

/** Leaves the matching requests unanswered until the returned function is called. */
export function suspendRequests(method: Method, path: string): () => void {
  let resumeRequests: () => void;
  const resumption = new Promise<void>(resolve => {
    resumeRequests = resolve;
  });
  apiServer.use(http[method](getRouteUrl(path), () => resumption));
  return () => resumeRequests();
}
