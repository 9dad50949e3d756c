import {API_URL} from '@/utils/apiUrl';

import type {SocketCredentials, SocketMessage} from './generatedApi';

export const EVENTS_URL = `${API_URL.replace(/^http/, 'ws')}/events`;

const SESSION_ENDED_CLOSE_CODE = 4401;
const READY_TIMEOUT_MS = 15_000;
const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

/** Doubles with each failure. The jitter spreads the reconnections after a server restart. */
export function getRetryDelayMs(failureCount: number): number {
  const maxDelayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return (maxDelayMs * (1 + Math.random())) / 2;
}

type Options = {
  credentials: SocketCredentials;
  /** A rejection reconnects the socket, so that the next `ready` recovers what was missed. */
  onMessage: (message: SocketMessage) => Promise<void>;
  onSessionEnd: () => void;
};

/** Keeps a socket to /events open until its session ends. Returns the function that closes it. */
export function openEventSocket({credentials, onMessage, onSessionEnd}: Options): () => void {
  let currentSocket: WebSocket | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function disconnectSocket() {
    clearTimeout(timer);
    if (currentSocket) {
      currentSocket.onopen = null;
      currentSocket.onmessage = null;
      currentSocket.onclose = null;
      currentSocket.close();
      currentSocket = null;
    }
  }

  function scheduleReconnection() {
    disconnectSocket();
    failureCount += 1;
    timer = setTimeout(connectSocket, getRetryDelayMs(failureCount));
  }

  function connectSocket() {
    const socket = new WebSocket(EVENTS_URL);
    currentSocket = socket;
    timer = setTimeout(scheduleReconnection, READY_TIMEOUT_MS);

    socket.onopen = () => socket.send(JSON.stringify(credentials));
    socket.onmessage = async ({data}) => {
      clearTimeout(timer);
      try {
        await onMessage(JSON.parse(data));
        failureCount = 0;
      } catch {
        if (socket === currentSocket) {
          scheduleReconnection();
        }
      }
    };
    socket.onclose = ({code}) => {
      if (code === SESSION_ENDED_CLOSE_CODE) {
        disconnectSocket();
        onSessionEnd();
      } else {
        scheduleReconnection();
      }
    };
  }

  connectSocket();
  return disconnectSocket;
}
