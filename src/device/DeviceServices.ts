import {createContext, use} from 'react';

import type {SecureStorage} from './SecureStorage';

/** The phone capabilities that an entry point hands to the app. */
export type DeviceServices = {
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
