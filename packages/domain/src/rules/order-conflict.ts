import type { Order } from '../model/order';
import type { HandoverMethod, VisitOutcome } from '../model/visit';
import { isHandoverAllowed, planVisitTransitions } from './order-status';
import { canonicalizeCode } from './receipt-code';

/** Returns why a write conflicts with the order, or null. A supervisor's has no `courierId`. */
export function findWriteConflict(
  order: Pick<Order, 'id' | 'courierId' | 'version'>,
  write: { courierId?: string; version: number },
): string | null {
  if (write.courierId !== undefined && write.courierId !== order.courierId) {
    return `orderId=${order.id} is no longer assigned to courierId=${write.courierId}`;
  }
  if (write.version !== order.version) {
    return `Version conflict for orderId=${order.id}: expectedVersion=${write.version}, currentVersion=${order.version}`;
  }
  return null;
}

export interface VisitAttempt {
  courierId: string;
  version: number;
  outcome: VisitOutcome;
  scannedValue?: string | null;
  handoverMethod?: HandoverMethod;
}

/** Returns why a visit cannot be applied to the order, whose `status` is the effective one. */
export function findVisitConflict(
  order: Pick<
    Order,
    'id' | 'courierId' | 'version' | 'status' | 'qrValue' | 'unattendedAllowed' | 'highValue'
  >,
  attempt: VisitAttempt,
): string | null {
  const writeConflict = findWriteConflict(order, attempt);
  if (writeConflict) return writeConflict;
  if (!planVisitTransitions(order.status, attempt.outcome)) {
    return `orderId=${order.id} cannot move from status=${order.status} to status=${attempt.outcome}`;
  }
  if (
    attempt.scannedValue &&
    canonicalizeCode(attempt.scannedValue) !== canonicalizeCode(order.qrValue)
  ) {
    return `scannedValue differs from the qrValue of orderId=${order.id}`;
  }
  if (attempt.handoverMethod && !isHandoverAllowed(order, attempt.handoverMethod)) {
    return `handoverMethod=${attempt.handoverMethod} is not allowed for orderId=${order.id}`;
  }
  return null;
}
