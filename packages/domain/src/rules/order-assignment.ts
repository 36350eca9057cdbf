import type { Order, StatusHistoryEntry } from '../model/order';
import type { User } from '../model/organization';

export type Assignee = Pick<User, 'role' | 'zoneIds'> & { active: boolean };

/** Returns why `user`, whose id is `courierId`, cannot be given an order of `zoneId`, or null. */
export function findAssigneeDefect(
  user: Assignee | undefined,
  { courierId, zoneId }: Pick<Order, 'courierId' | 'zoneId'>,
): string | null {
  if (!user) return `Unknown user with id=${courierId}`;
  if (user.role !== 'courier' || !user.active) {
    return `The user with id=${courierId} is not an active courier`;
  }
  return user.zoneIds.includes(zoneId)
    ? null
    : `The zoneIds of the courier with id=${courierId} do not include zoneId=${zoneId}`;
}

export interface AssignedOrder extends Pick<
  Order,
  'courierId' | 'status' | 'statusChangedAt' | 'version'
> {
  /** Earlier assignees, who may still upload what they recorded offline. */
  formerCourierIds: string[];
}

export function wasEverAssigned(
  order: Pick<AssignedOrder, 'courierId' | 'formerCourierIds'>,
  courierId: string,
): boolean {
  return order.courierId === courierId || order.formerCourierIds.includes(courierId);
}

export interface ReassignmentPlan {
  changes: Omit<AssignedOrder, 'status' | 'statusChangedAt'> & Partial<AssignedOrder>;
  historyEntry: Pick<StatusHistoryEntry, 'event' | 'status' | 'occurredAt'> & {
    fromCourierId: string;
    toCourierId: string;
  };
}

/** Returns what a move to another courier does to an order whose `status` is the effective one. */
export function planReassignment(
  order: AssignedOrder,
  courierId: string,
  occurredAt: string,
): ReassignmentPlan {
  const isEnRoute = order.status === 'en_route';
  const status = isEnRoute ? 'pending' : order.status;
  return {
    changes: {
      courierId,
      formerCourierIds: [...order.formerCourierIds, order.courierId].filter(
        (id) => id !== courierId,
      ),
      version: order.version + 1,
      ...(isEnRoute && { status, statusChangedAt: occurredAt }),
    },
    historyEntry: {
      event: 'reassigned',
      status,
      occurredAt,
      fromCourierId: order.courierId,
      toCourierId: courierId,
    },
  };
}
