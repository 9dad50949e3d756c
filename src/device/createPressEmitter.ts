import type {NotificationData, PressListener} from './NotificationService';

/** Passes presses to one listener, and buffers the latest press while there is none. */
export function createPressEmitter() {
  let currentListener: PressListener | null = null;
  let bufferedData: NotificationData | null = null;

  function emitPress(data: NotificationData): void {
    bufferedData = currentListener ? null : data;
    currentListener?.(data);
  }

  function subscribeToPresses(listener: PressListener): () => void {
    currentListener = listener;
    if (bufferedData) {
      emitPress(bufferedData);
    }
    return () => {
      currentListener = null;
    };
  }

  return {emitPress, subscribeToPresses};
}
