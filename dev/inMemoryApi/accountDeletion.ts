import {http, HttpResponse} from 'msw';

import {accountData, buildProfile} from './account';
import {designRequestData} from './designRequests';
import {favouriteData} from './favourites';
import {notificationData} from './notifications';
import {orderData} from './orders';
import {getRouteUrl} from './responses';

export const accountDeletionHandlers = [
  http.delete(getRouteUrl('/account'), () => {
    accountData.profile = buildProfile();
    designRequestData.requests = [];
    favouriteData.products = [];
    notificationData.notifications = [];
    orderData.orders = [];
    return new HttpResponse(null, {status: 204});
  }),
];
