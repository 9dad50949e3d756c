import AsyncStorage from '@react-native-async-storage/async-storage';

import type {DeviceServices} from '@/device/DeviceServices';

/** Returns device services for the browser preview and for Jest. */
export function createStandInServices(): DeviceServices {
  return {secureStorage: AsyncStorage};
}
