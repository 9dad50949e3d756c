import type {Page} from '@playwright/test';

import {API_URL} from '../../e2e/support/environment';

type Transfer = {path: string; sentBytes: number; receivedBytes: number};

function countHeaderBytes(headers: Record<string, string>): number {
  const lines = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`);
  return Buffer.byteLength(lines.join(''));
}

/**
 * Starts counting the headers and encoded bodies that `page` exchanges with the API, and returns
 * a function that lists them. It omits CORS preflights and Metro's files, which a phone does not
 * fetch, and responses served from the HTTP cache.
 */
export async function recordApiTraffic(page: Page): Promise<() => Transfer[]> {
  const transfersById = new Map<string, Transfer>();

  // The events of one request arrive in no fixed order.
  function getTransfer(requestId: string): Transfer {
    const transfer = transfersById.get(requestId) ?? {path: '', sentBytes: 0, receivedBytes: 0};
    transfersById.set(requestId, transfer);
    return transfer;
  }

  function setApiPath(requestId: string, url: string): void {
    const {host, pathname} = new URL(url);
    if (host === new URL(API_URL).host) {
      getTransfer(requestId).path = pathname;
    }
  }

  const session = await page.context().newCDPSession(page);
  session.on('Network.requestWillBeSent', ({requestId, request}) => {
    if (request.method !== 'OPTIONS') {
      setApiPath(requestId, request.url);
      getTransfer(requestId).sentBytes += Buffer.byteLength(request.postData ?? '');
    }
  });
  session.on('Network.requestWillBeSentExtraInfo', ({requestId, headers}) => {
    getTransfer(requestId).sentBytes += countHeaderBytes(headers);
  });
  session.on('Network.loadingFinished', ({requestId, encodedDataLength}) => {
    getTransfer(requestId).receivedBytes += encodedDataLength;
  });
  session.on('Network.webSocketCreated', ({requestId, url}) => setApiPath(requestId, url));
  session.on('Network.webSocketHandshakeResponseReceived', ({requestId, response}) => {
    getTransfer(requestId).sentBytes += countHeaderBytes(response.requestHeaders ?? {});
    getTransfer(requestId).receivedBytes += countHeaderBytes(response.headers);
  });
  session.on('Network.webSocketFrameSent', ({requestId, response}) => {
    getTransfer(requestId).sentBytes += Buffer.byteLength(response.payloadData);
  });
  session.on('Network.webSocketFrameReceived', ({requestId, response}) => {
    getTransfer(requestId).receivedBytes += Buffer.byteLength(response.payloadData);
  });
  await session.send('Network.enable');

  return () => [...transfersById.values()].filter(({path, sentBytes}) => path && sentBytes > 0);
}
