import {nanoid} from '@reduxjs/toolkit';
import {http, HttpResponse, type WebSocketHandlerConnection, ws} from 'msw';

import {EVENTS_URL} from '@/services/eventSocket';
import type {
  Notification,
  NotificationPage,
  SocketCredentials,
  SocketMessage,
} from '@/services/generatedApi';

import {getRouteUrl, slicePage} from './responses';
import {createSeededData} from './seededData';

/** The server's end of a socket. It sends nothing unprompted: a test scripts `ready` too. */
export class ServerSocket {
  isOpen = true;

  constructor(
    private readonly client: WebSocketHandlerConnection['client'],
    readonly credentials: SocketCredentials,
  ) {
    client.addEventListener('close', () => {
      this.isOpen = false;
    });
  }

  sendMessage(message: SocketMessage): void {
    this.client.send(JSON.stringify(message));
  }

  close(code: number): void {
    this.client.close(code);
  }
}

export function buildNotification(fields: Partial<Notification> = {}): Notification {
  return {
    id: nanoid(),
    kind: 'order_ready',
    title: 'Ready for collection',
    body: 'Order DZ-270108-0001 is ready for collection.',
    subject_type: 'order',
    subject_id: nanoid(),
    created_at: '2027-01-09T10:00:00Z',
    ...fields,
  };
}

export const notificationData = createSeededData(
  (): {notifications: Notification[]; sockets: ServerSocket[]} => ({
    notifications: [],
    sockets: [],
  }),
);

export const notificationHandlers = [
  http.get(getRouteUrl('/notifications'), ({request}) => {
    const createdAfter = new URL(request.url).searchParams.get('created_after') ?? '';
    const items = notificationData.notifications.filter(item => item.created_at > createdAfter);
    return HttpResponse.json<NotificationPage>(slicePage(items, request));
  }),
  ws.link(EVENTS_URL).addEventListener('connection', ({client}) => {
    client.addEventListener('message', ({data}) => {
      notificationData.sockets.push(new ServerSocket(client, JSON.parse(String(data))));
    });
  }),
];
