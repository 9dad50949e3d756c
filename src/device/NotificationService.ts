export type NotificationData = Record<string, unknown>;

export type DeviceNotification = {
  id: string;
  title: string;
  body: string;
  /** Handed to the press listener. */
  data: Record<string, string>;
};

export type PressListener = (data: NotificationData) => void;

export type NotificationService = {
  hasPermission(): Promise<boolean>;
  /** Shows the system's prompt, if the system still allows one, and resolves when it closes. */
  requestPermission(): Promise<void>;
  openSettings(): Promise<void>;
  /** Does nothing without permission. */
  displayNotification(notification: DeviceNotification): Promise<void>;
  clearNotifications(): Promise<void>;
  /** Sets the one listener, which also gets the press that started the app. Returns its remover. */
  subscribeToPresses(listener: PressListener): () => void;
};
