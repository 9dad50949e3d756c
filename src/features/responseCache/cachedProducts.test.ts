import {buildProduct} from '../../../dev/inMemoryApi/catalog';
import {selectCachedProducts} from './cachedProducts';

const product = buildProduct();

/** `values` are responses of `endpointName`, most recent first. */
function getCachedProduct(endpointName: string, values: unknown[]) {
  const entries = values.map(value => ({cacheKey: '', endpointName, value, jsonLength: 0}));
  const state = {catalogCache: {entries}, customerCache: {entries: []}};
  return selectCachedProducts(state).get(product.id);
}

it.each([
  ['getProduct', product],
  ['getBundle', {items: [{product}]}],
  ['listDesignRequests', [{items: [{product}]}]],
  ['listFavourites', [product]],
  ['listProductPages', {pages: [{items: []}, {items: [product]}]}],
  ['listProducts', {items: [product]}],
  ['listProductsByIds', [product]],
])('finds a product in a %s response', (endpointName, value) => {
  expect(getCachedProduct(endpointName, [value])).toBe(product);
});

it('returns the most recently fetched copy', () => {
  const repricedProduct = {...product, price_pesewas: 99000};

  expect(getCachedProduct('getProduct', [repricedProduct, product])).toBe(repricedProduct);
});
