import type {Order, OrderEvent, OrderStatus} from '@/services/generatedApi';

const STATUS_SEQUENCE: OrderStatus[] = [
  'submitted',
  'confirmed',
  'ready_for_collection',
  'collected',
];

export type TimelineStep = {
  status: OrderStatus;
  progress: 'done' | 'current' | 'future';
  event?: OrderEvent;
};

/** Returns the order's events, then the statuses still ahead of it. */
export function buildTimeline({status, events}: Order): TimelineStep[] {
  const pastSteps = events.map<TimelineStep>(event => ({
    status: event.status,
    progress: event.status === status ? 'current' : 'done',
    event,
  }));
  const futureStatuses =
    status === 'cancelled' ? [] : STATUS_SEQUENCE.slice(STATUS_SEQUENCE.indexOf(status) + 1);
  const futureSteps = futureStatuses.map<TimelineStep>(futureStatus => ({
    status: futureStatus,
    progress: 'future',
  }));
  return [...pastSteps, ...futureSteps];
}
