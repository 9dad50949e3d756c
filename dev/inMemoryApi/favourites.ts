import {http, HttpResponse} from 'msw';

import type {Product} from '@/services/generatedApi';

import {catalogData} from './catalog';
import {buildErrorResponse, getRouteUrl} from './responses';
import {createSeededData} from './seededData';

export const favouriteData = createSeededData((): {products: Product[]} => ({products: []}));

function omitFavourite(productId: string): Product[] {
  return favouriteData.products.filter(({id}) => id !== productId);
}

export const favouriteHandlers = [
  http.get(getRouteUrl('/favourites'), () => HttpResponse.json(favouriteData.products)),
  http.put<{id: string}>(getRouteUrl('/favourites/:id'), ({params}) => {
    const product = catalogData.products.find(({id}) => id === params.id);
    if (!product) {
      return buildErrorResponse(404, 'not_found');
    }
    favouriteData.products = [product, ...omitFavourite(params.id)];
    return new HttpResponse(null, {status: 204});
  }),
  http.delete<{id: string}>(getRouteUrl('/favourites/:id'), ({params}) => {
    favouriteData.products = omitFavourite(params.id);
    return new HttpResponse(null, {status: 204});
  }),
];
