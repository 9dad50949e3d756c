import {t} from 'i18next';
import * as z from 'zod/mini';

import {formatPesewas, parseCedis} from '@/utils/money';

import type {ProductFilters} from './productFilters';

// The server refuses a higher price bound.
const MAX_PRICE_PESEWAS = 10_000_000_000;

/** Converts typed cedis to pesewas. Blank text becomes null. */
function createPriceSchema() {
  const textSchema = z.string().check(
    z.trim(),
    // Without `abort`, the range check would also run, on the unconverted text.
    z.refine(text => text === '' || parseCedis(text) !== null, {
      error: t('shop.filters.priceInvalid'),
      abort: true,
    }),
    z.refine(text => (parseCedis(text) ?? 0) <= MAX_PRICE_PESEWAS, {
      error: t('shop.filters.priceTooHigh', {maxPrice: formatPesewas(MAX_PRICE_PESEWAS)}),
      abort: true,
    }),
  );
  return z.pipe(textSchema, z.transform(parseCedis));
}

function isPriceRangeOrdered({minPricePesewas, maxPricePesewas}: ProductFilters): boolean {
  return (minPricePesewas ?? 0) <= (maxPricePesewas ?? Infinity);
}

/** Converts the form's values, whose prices are text in cedis, to ProductFilters. */
export function createFilterFormSchema() {
  const priceSchema = createPriceSchema();
  return z
    .object({
      minPricePesewas: priceSchema,
      maxPricePesewas: priceSchema,
      isInStockOnly: z.boolean(),
      spaceId: z.nullable(z.string()),
    })
    .check(
      z.refine(isPriceRangeOrdered, {
        path: ['minPricePesewas'],
        error: t('shop.filters.priceRangeInverted'),
      }),
    );
}

export type FilterFormValues = z.input<ReturnType<typeof createFilterFormSchema>>;

/** Omits the currency, separators and `.00`, so that the text stays valid while it is edited. */
function formatPriceText(pricePesewas: number | null): string {
  return pricePesewas === null ? '' : formatPesewas(pricePesewas).replace(/[^\d.]|\.00$/g, '');
}

export function buildFilterFormValues(filters: ProductFilters): FilterFormValues {
  return {
    ...filters,
    minPricePesewas: formatPriceText(filters.minPricePesewas),
    maxPricePesewas: formatPriceText(filters.maxPricePesewas),
  };
}
