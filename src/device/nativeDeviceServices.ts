import type {DeviceServices} from './DeviceServices';
import {createNativeNotifications} from './nativeNotifications';
import {nativeSecureStorage} from './nativeSecureStorage';

export const nativeDeviceServices: DeviceServices = {
  notifications: createNativeNotifications(),
  secureStorage: nativeSecureStorage,
};
