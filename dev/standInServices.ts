import AsyncStorage from '@react-native-async-storage/async-storage';

import type {DeviceServices} from '@/device/DeviceServices';

import {StandInNotifications} from './StandInNotifications';

type StandInServices = DeviceServices & {notifications: StandInNotifications};

/** Returns device services for the browser preview and for Jest. */
export function createStandInServices(): StandInServices {
  return {notifications: new StandInNotifications(), secureStorage: AsyncStorage};
}
