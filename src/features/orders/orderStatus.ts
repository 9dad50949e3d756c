import type {Order} from '@/services/generatedApi';

/** An open order has a valid collection pass, and its collector can change. */
export function isOrderOpen({status}: Order): boolean {
  return status !== 'collected' && status !== 'cancelled';
}

/** Returns null unless the order is ready. A closed order keeps its `collect_by`. */
export function getCollectByDate({status, collect_by}: Order): string | null {
  return status === 'ready_for_collection' ? collect_by : null;
}

export function canCancelOrder({status}: Order): boolean {
  return status === 'submitted';
}
