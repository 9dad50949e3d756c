import {checkFit} from '@/features/spaces/fit';
import type {ProductListArgs} from '@/services/catalogApi';
import type {Category, Product, ProductSort} from '@/services/generatedApi';

import {searchProducts} from './searchProducts';

type Catalog = {products: Product[]; categories: Category[]};

const COMPARATORS: Record<ProductSort, (first: Product, second: Product) => number> = {
  newest: (first, second) => Date.parse(second.created_at) - Date.parse(first.created_at),
  price_asc: (first, second) => first.price_pesewas - second.price_pesewas,
  price_desc: (first, second) => second.price_pesewas - first.price_pesewas,
};

function matchesFilters(product: Product, args: ProductListArgs): boolean {
  const maxDimensions = {
    width_cm: args.maxWidthCm ?? null,
    depth_cm: args.maxDepthCm ?? null,
    height_cm: args.maxHeightCm ?? null,
  };
  return (
    (!args.inStock || product.stock_qty > 0) &&
    product.price_pesewas >= (args.minPricePesewas ?? 0) &&
    product.price_pesewas <= (args.maxPricePesewas ?? Infinity) &&
    checkFit(product, maxDimensions).status === 'fits'
  );
}

/** Answers the arguments of `GET /products` from `catalog`, without a request. */
export function queryProducts({products, categories}: Catalog, args: ProductListArgs): Product[] {
  const category = categories.find(({slug}) => slug === args.category);
  const filteredProducts = products
    .filter(product => product.active && matchesFilters(product, args))
    .filter(product => !args.category || product.category_id === category?.id);
  if (!args.q) {
    return filteredProducts.sort(COMPARATORS[args.sort ?? 'newest']);
  }
  const matches = searchProducts(filteredProducts, categories, args.q);
  return args.sort ? matches.sort(COMPARATORS[args.sort]) : matches;
}
