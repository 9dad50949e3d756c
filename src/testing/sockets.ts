import {act, waitFor} from '@testing-library/react-native';

import type {SocketMessage} from '@/services/generatedApi';

import {notificationData, type ServerSocket} from '../../dev/inMemoryApi/notifications';

export function findOpenSocket(): Promise<ServerSocket> {
  return waitFor(() => {
    const socket = notificationData.sockets.find(({isOpen}) => isOpen);
    if (!socket) {
      throw new Error('The app has no open socket.');
    }
    return socket;
  });
}

/** Sends `message` from the server once the app has connected. */
export async function sendSocketMessage(message: SocketMessage): Promise<void> {
  const socket = await findOpenSocket();
  await act(async () => socket.sendMessage(message));
}

/** Closes the socket from the server once the app has connected. */
export async function closeSocket(closeCode: number): Promise<void> {
  const socket = await findOpenSocket();
  await act(async () => socket.close(closeCode));
}
