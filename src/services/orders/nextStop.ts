import { canRecordVisit, type Order } from '@constancia/domain';

/** True when the order waits for a visit: it is open today, and no delivery of it is in Review. */
export function isDeliverable(order: Pick<Order, 'status' | 'proofIssue'>): boolean {
  return order.proofIssue !== 'in_review' && canRecordVisit(order.status);
}

/**
 * Returns the first deliverable stop of the route. With `lastOrder`, returns the first one from
 * that stop on, and an earlier one only when none follows.
 */
export function findNextStop<Stop extends Order>(
  orders: readonly Stop[],
  lastOrder: Pick<Order, 'routeSequence'> | null = null,
  excludedOrderIds: ReadonlySet<string> = new Set(),
): Stop | undefined {
  const lastSequence = lastOrder?.routeSequence ?? -1;
  const getSequence = (order: Order): number => order.routeSequence ?? Number.MAX_SAFE_INTEGER;
  let firstStop: Stop | undefined;
  let nextStop: Stop | undefined;
  for (const order of orders) {
    if (!isDeliverable(order) || excludedOrderIds.has(order.id)) continue;
    const sequence = getSequence(order);
    if (!firstStop || sequence < getSequence(firstStop)) firstStop = order;
    if (sequence >= lastSequence && (!nextStop || sequence < getSequence(nextStop)))
      nextStop = order;
  }
  return nextStop ?? firstStop;
}
