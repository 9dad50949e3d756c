import {selectCachedProducts} from '@/features/responseCache/cachedProducts';
import {useAppSelector} from '@/hooks/storeHooks';
import {useListProductsByIdsQuery} from '@/services/catalogApi';
import type {Product} from '@/services/generatedApi';

// The limit of GET /products?ids=, and of the products that the staff API links to an album.
const MAX_PRODUCT_COUNT = 100;

export type LinkedProducts = {
  products: Product[];
  isFetching: boolean;
  /** Set when the request failed and the stored responses lack some of the products. */
  error: unknown;
  refetch: () => void;
};

/** Returns the products in the order of `productIds`, from stored responses until they load. */
export function useLinkedProducts(productIds: string[]): LinkedProducts {
  const ids = productIds.slice(0, MAX_PRODUCT_COUNT);
  const {currentData, isFetching, error, refetch} = useListProductsByIdsQuery(ids, {
    skip: ids.length === 0,
  });
  const cachedProducts = useAppSelector(selectCachedProducts);
  const productsById = currentData
    ? new Map(currentData.map(product => [product.id, product]))
    : cachedProducts;
  const products = ids.flatMap(id => productsById.get(id) ?? []);
  return {products, isFetching, error: products.length < ids.length ? error : undefined, refetch};
}
