import type {OrderInput} from '@/services/generatedApi';

import {type CartLine, getOrderableQty, sumLineTotals} from './cartLine';

export type CollectionDetails = Pick<OrderInput, 'showroom_id' | 'collector_name' | 'note'>;

export function buildOrderInput(lines: CartLine[], details: CollectionDetails): OrderInput {
  return {
    ...details,
    lines: lines.map(line => ({
      product_id: line.product_id,
      qty: getOrderableQty(line),
      unit_price_pesewas: line.product.price_pesewas,
    })),
    subtotal_pesewas: sumLineTotals(lines),
    details_confirmed: true,
  };
}
