import type {ProductListArgs} from '@/services/catalogApi';
import type {Dimensions} from '@/utils/dimensions';

export type ProductFilters = {
  minPricePesewas: number | null;
  maxPricePesewas: number | null;
  isInStockOnly: boolean;
  spaceId: string | null;
};

export const EMPTY_FILTERS: ProductFilters = {
  minPricePesewas: null,
  maxPricePesewas: null,
  isInStockOnly: false,
  spaceId: null,
};

/** The price range counts once. `space` is undefined if `spaceId` is null or was deleted. */
export function countActiveFilters(filters: ProductFilters, space: Dimensions | undefined): number {
  const hasPriceRange = filters.minPricePesewas !== null || filters.maxPricePesewas !== null;
  return [hasPriceRange, filters.isInStockOnly, space !== undefined].filter(Boolean).length;
}

/** An inactive filter is undefined, which keeps it out of the URL and the cache key. */
export function buildFilterArgs(
  filters: ProductFilters,
  space: Dimensions | undefined,
): ProductListArgs {
  return {
    minPricePesewas: filters.minPricePesewas ?? undefined,
    maxPricePesewas: filters.maxPricePesewas ?? undefined,
    inStock: filters.isInStockOnly || undefined,
    maxWidthCm: space?.width_cm ?? undefined,
    maxDepthCm: space?.depth_cm ?? undefined,
    maxHeightCm: space?.height_cm ?? undefined,
  };
}
