import type { Order, OrderStatus } from '../model/order';
import type { Role } from '../model/organization';
import type { DateRange } from '../model/primitives';
import type { HandoverMethod } from '../model/visit';
import { addCalendarDays } from './business-date';

export const MAX_RESCHEDULE_DAYS = 30;

const ALLOWED_TRANSITIONS: Record<Role, Partial<Record<OrderStatus, OrderStatus[]>>> = {
  courier: {
    pending: ['en_route', 'rescheduled', 'rejected'],
    en_route: ['delivered', 'rejected', 'rescheduled'],
  },
  supervisor: { delivered: ['pending'], rejected: ['pending'], rescheduled: ['pending'] },
};

/** True when `role` may move an order from the effective status `from` to `to`. */
export function validateStatusTransition(from: OrderStatus, to: OrderStatus, role: Role): boolean {
  return ALLOWED_TRANSITIONS[role][from]?.includes(to) ?? false;
}

/** True when a visit applies to an order with this effective status without a supervisor. */
export function canRecordVisit(status: OrderStatus): boolean {
  return status === 'pending' || status === 'en_route';
}

/** A rescheduled order is pending from its new date on, before any write records that. */
export function getEffectiveStatus(
  order: Pick<Order, 'status' | 'rescheduledTo'>,
  businessDate: string,
): OrderStatus {
  const isDue = order.rescheduledTo !== null && order.rescheduledTo <= businessDate;
  return order.status === 'rescheduled' && isDue ? 'pending' : order.status;
}

export function isOpenStatus(status: OrderStatus): boolean {
  return status === 'pending' || status === 'en_route' || status === 'rescheduled';
}

export function isOverdue(order: Pick<Order, 'status' | 'dueDate'>, businessDate: string): boolean {
  return order.dueDate < businessDate && isOpenStatus(order.status);
}

export function getScheduledDate(order: Pick<Order, 'dueDate' | 'rescheduledTo'>): string {
  return order.rescheduledTo ?? order.dueDate;
}

/** Lists sort by this first: work to do now, then work for a later date, then finished work. */
export const STATUS_SORT_RANKS: Record<OrderStatus, number> = {
  pending: 0,
  en_route: 0,
  rescheduled: 1,
  delivered: 2,
  rejected: 2,
  cancelled: 3,
};

export function getRescheduleRange(incidentDate: string): DateRange {
  return {
    from: addCalendarDays(incidentDate, 1),
    to: addCalendarDays(incidentDate, MAX_RESCHEDULE_DAYS),
  };
}

export function isHandoverAllowed(
  order: Pick<Order, 'unattendedAllowed' | 'highValue'>,
  handoverMethod: HandoverMethod,
): boolean {
  return handoverMethod === 'in_person' || (order.unattendedAllowed && !order.highValue);
}
