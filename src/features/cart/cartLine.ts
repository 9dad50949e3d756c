import * as z from 'zod/mini';

import type {Product} from '@/services/generatedApi';

const MAX_LINE_QTY = 20;
export const MAX_LINE_COUNT = 100;

export const cartLineSchema = z.object({
  product_id: z.string(),
  qty: z.int(),
  added_price_pesewas: z.int(),
  bundle_id: z.optional(z.string()),
  // The qty in a submitted order whose outcome is unknown.
  submitted_qty: z.optional(z.int()),
  // The latest known values, so that a line keeps its name offline or after withdrawal.
  product: z.object({
    name: z.string(),
    thumbnail_url: z.nullable(z.string()),
    price_pesewas: z.int(),
    stock_qty: z.int(),
    active: z.boolean(),
  }),
});

export type CartLine = z.infer<typeof cartLineSchema>;
type ProductSnapshot = CartLine['product'];

export function createProductSnapshot(product: Product): ProductSnapshot {
  const {name, thumbnail_url, price_pesewas, stock_qty, active} = product;
  return {name, thumbnail_url, price_pesewas, stock_qty, active};
}

export function getMaxQty(product: ProductSnapshot): number {
  return product.active ? Math.min(product.stock_qty, MAX_LINE_QTY) : 0;
}

export function countAvailableItems(items: {product: ProductSnapshot}[]): number {
  return items.filter(item => getMaxQty(item.product) > 0).length;
}

/** Returns `line.qty` capped by current stock: 0 for a withdrawn or sold-out product. */
export function getOrderableQty(line: CartLine): number {
  return Math.min(line.qty, getMaxQty(line.product));
}

function getLineTotal(line: CartLine): number {
  return line.product.price_pesewas * getOrderableQty(line);
}

export function hasPriceChanged(line: CartLine): boolean {
  return line.product.price_pesewas !== line.added_price_pesewas;
}

export function sumLineTotals(lines: CartLine[]): number {
  return lines.reduce((sum, line) => sum + getLineTotal(line), 0);
}
