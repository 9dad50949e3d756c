import {account} from './account';
import {auth} from './auth';
import {bundles} from './bundles';
import {cart} from './cart';
import {checkout} from './checkout';
import {common} from './common';
import {designRequests} from './designRequests';
import {errors} from './errors';
import {inspire} from './inspire';
import {orders} from './orders';
import {shop} from './shop';
import {spaces} from './spaces';

export const en = {
  account,
  auth,
  bundles,
  cart,
  checkout,
  common,
  designRequests,
  errors,
  inspire,
  orders,
  shop,
  spaces,
};
