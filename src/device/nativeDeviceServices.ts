import EncryptedStorage from 'react-native-encrypted-storage';

import type {DeviceServices} from './DeviceServices';

export const nativeDeviceServices: DeviceServices = {
  secureStorage: EncryptedStorage,
};
