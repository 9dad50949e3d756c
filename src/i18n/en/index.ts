import {account} from './account';
import {auth} from './auth';
import {bundles} from './bundles';
import {cart} from './cart';
import {checkout} from './checkout';
import {common} from './common';
import {errors} from './errors';
import {inspire} from './inspire';
import {orders} from './orders';
import {shop} from './shop';

export const en = {account, auth, bundles, cart, checkout, common, errors, inspire, orders, shop};
