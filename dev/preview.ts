import {registerApp} from '@/registerApp';

import {mountNotificationBanners} from './notificationBanners';
import {createStandInServices} from './standInServices';

// A phone build links the icon font natively.
const iconFontUrl: string = require('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
document.fonts.add(new FontFace('MaterialDesignIcons', `url("${iconFontUrl}")`));

// react-native-web ignores `thumbColor` while a Switch is on.
document.head.appendChild(document.createElement('style')).textContent =
  'div:has(+ input[role="switch"]) {background-color: white !important}';

const deviceServices = createStandInServices();
mountNotificationBanners(deviceServices.notifications);

// No linking options: React Navigation would rewrite the browser's URL.
registerApp({deviceServices});
