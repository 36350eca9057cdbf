import type { VisitRequest } from '../contract/visits';
import type { Order, OrderStatus } from '../model/order';
import type { Visit } from '../model/visit';
import { canRecordVisit, isHandoverAllowed } from './order-status';
import { canonicalizeCode } from './receipt-code';

/** Returns why a write conflicts with the order, or null. A supervisor's has no `courierId`. */
export function findWriteConflict(
  order: Pick<Order, 'id' | 'courierId' | 'version'>,
  { version, isResent }: { version: number; isResent?: boolean },
  courierId: string | undefined,
): string | null {
  if (courierId !== undefined && courierId !== order.courierId) {
    return `orderId=${order.id} is no longer assigned to courierId=${courierId}`;
  }
  // A restored order can be behind the version that a resent write names.
  if (isResent ? version < order.version : version !== order.version) {
    return `Version conflict for orderId=${order.id}: expectedVersion=${version}, currentVersion=${order.version}`;
  }
  return null;
}

export function isIncidentStatus(status: OrderStatus): boolean {
  return status === 'rejected' || status === 'rescheduled';
}

/** Returns why a visit's content does not fit the order, whose `status` is the effective one. */
export function findContentConflict(
  order: Pick<Order, 'id' | 'status' | 'qrValue' | 'unattendedAllowed' | 'highValue'>,
  request: VisitRequest | Visit,
): string | null {
  const isDelivery = request.kind === 'delivery';
  // A delivery after an incident has the review reason follows_incident instead.
  if (!canRecordVisit(order.status) && !(isDelivery && isIncidentStatus(order.status))) {
    const outcome = isDelivery ? 'delivered' : request.outcome;
    return `orderId=${order.id} cannot move from status=${order.status} to status=${outcome}`;
  }
  if (!isDelivery) return null;
  const { scannedValue, handoverMethod } = request;
  if (scannedValue && canonicalizeCode(scannedValue) !== canonicalizeCode(order.qrValue)) {
    return `scannedValue differs from the qrValue of orderId=${order.id}`;
  }
  return isHandoverAllowed(order, handoverMethod)
    ? null
    : `handoverMethod=${handoverMethod} is not allowed for orderId=${order.id}`;
}
