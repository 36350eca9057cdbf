import type { Order, OrderStatus, StatusHistoryEntry } from '../model/order';
import { getVisitOutcome, getVisitTime, type Visit } from '../model/visit';

export interface StatusChange {
  status: OrderStatus;
  occurredAt: string;
  rescheduledTo?: string | null;
}

export function getVisitStatusChange(visit: Visit): StatusChange {
  return {
    status: getVisitOutcome(visit),
    occurredAt: getVisitTime(visit),
    rescheduledTo: visit.kind === 'incident' ? visit.rescheduledTo : null,
  };
}

export interface StatusChangePlan {
  changes: Pick<Order, 'status' | 'statusChangedAt' | 'rescheduledTo'>;
  history: Pick<StatusHistoryEntry, 'event' | 'status' | 'occurredAt'>[];
}

/** Returns what a permitted change does to an order whose `status` is the effective one. */
export function planStatusChange(
  order: Pick<Order, 'status' | 'rescheduledTo'>,
  { status, occurredAt, rescheduledTo }: StatusChange,
): StatusChangePlan {
  const isReopening = status === 'pending';
  const isRouteStartImplied = status === 'delivered' && order.status === 'pending';
  const statuses: OrderStatus[] = isRouteStartImplied ? ['en_route', status] : [status];
  const event = isReopening ? 'reopened' : 'status_changed';
  return {
    changes: {
      status,
      statusChangedAt: occurredAt,
      rescheduledTo: isReopening ? null : (rescheduledTo ?? order.rescheduledTo),
    },
    history: statuses.map((entryStatus) => ({ event, status: entryStatus, occurredAt })),
  };
}
