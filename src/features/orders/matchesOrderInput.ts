import type {Order, OrderInput} from '@/services/generatedApi';

function serializeChoices({showroom_id, collector_name, note, lines}: Order | OrderInput): string {
  return JSON.stringify([
    showroom_id,
    collector_name?.trim() ?? '',
    note?.trim() ?? '',
    lines.map(({product_id, qty}) => [product_id, qty]),
  ]);
}

/** A reused Idempotency-Key returns the first order, which may predate changes to `input`. */
export function matchesOrderInput(order: Order, input: OrderInput): boolean {
  return serializeChoices(order) === serializeChoices(input);
}
