import {registerApp} from './src/registerApp';
import {nativeDeviceServices} from './src/device/nativeDeviceServices';
import {linking} from './src/navigation/linking';

registerApp({deviceServices: nativeDeviceServices, linking});
