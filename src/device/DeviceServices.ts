import {createContext, use} from 'react';

import type {NotificationService} from './NotificationService';
import type {SecureStorage} from './SecureStorage';

/** The phone capabilities that an entry point hands to the app. */
export type DeviceServices = {
  notifications: NotificationService;
  secureStorage: SecureStorage;
};

export const DeviceServicesContext = createContext<DeviceServices | null>(null);

export function useDeviceServices(): DeviceServices {
  const deviceServices = use(DeviceServicesContext);
  if (!deviceServices) {
    throw new Error('useDeviceServices must be called inside DeviceServicesContext.');
  }
  return deviceServices;
}
