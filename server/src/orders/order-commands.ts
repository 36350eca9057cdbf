import {
  findWriteConflict,
  isOpenStatus,
  validateStatusTransition,
  type Priority,
  type StatusRequest,
} from '@constancia/domain';
import { and, desc, eq, inArray } from 'drizzle-orm';
import { users } from '../database/schema/organization';
import { visits } from '../database/schema/visits';
import { ProblemError } from '../http/problem';
import { updateOrder, type OrderWrite } from './order-updates';
import { readOrder } from './read-order';

async function reopenOrder(write: OrderWrite, occurredAt: string): Promise<void> {
  const { transaction, caller, order } = write;
  const latestAppliedVisit = transaction
    .select({ id: visits.id })
    .from(visits)
    .where(and(eq(visits.orderId, order.id), eq(visits.outcomeState, 'applied')))
    .orderBy(desc(visits.orderVersion))
    .limit(1);
  await transaction
    .update(visits)
    .set({ outcomeState: 'reopened' })
    .where(inArray(visits.id, latestAppliedVisit));
  await updateOrder(write, {
    auditAction: 'order.reopened',
    changes: { status: 'pending', rescheduledTo: null },
    history: { event: 'reopened', occurredAt, userId: caller.id },
    notifications: [
      {
        userId: order.courierId,
        content: { event: 'order_reopened', receiptNumber: order.receiptNumber },
      },
    ],
  });
}

export async function changeOrderStatus(
  write: OrderWrite,
  { status, version, occurredAt }: StatusRequest,
): Promise<void> {
  const { transaction, caller, order, today } = write;
  const courierId = caller.role === 'courier' ? caller.id : undefined;
  const conflict = findWriteConflict(order, { courierId, version });
  if (conflict) {
    const isReadable = !courierId || courierId === order.courierId;
    throw new ProblemError('order_conflict', conflict, {
      order: isReadable ? await readOrder(transaction, order.id, today) : undefined,
    });
  }
  if (!validateStatusTransition(order.status, status, courierId ? 'courier' : 'supervisor')) {
    throw new ProblemError(
      'invalid_transition',
      `role=${caller.role} cannot move orderId=${order.id} from status=${order.status} to status=${status}`,
    );
  }
  if (status === 'pending') return reopenOrder(write, occurredAt);
  if (status !== 'en_route') {
    throw new ProblemError(
      'invalid_transition',
      `status=${status} is set by POST /deliveries or POST /incidents`,
    );
  }
  await updateOrder(write, {
    auditAction: 'order.route_started',
    changes: { status },
    history: { event: 'status_changed', occurredAt, userId: caller.id },
  });
}

export async function reassignOrder(write: OrderWrite, courierId: string): Promise<void> {
  const { transaction, caller, order, now, today } = write;
  if (!isOpenStatus(order.status)) {
    throw new ProblemError(
      'invalid_transition',
      `orderId=${order.id} with status=${order.status} cannot be reassigned`,
    );
  }
  if (courierId === order.courierId) return;
  const [courier] = await transaction.select().from(users).where(eq(users.id, courierId));
  if (courier?.role !== 'courier' || !courier.active || !courier.zoneIds.includes(order.zoneId)) {
    throw new ProblemError(
      'courier_not_eligible',
      `courierId=${courierId} is not an active courier of zoneId=${order.zoneId}`,
    );
  }
  const { receiptNumber, customer } = await readOrder(transaction, order.id, today);
  await updateOrder(write, {
    auditAction: 'order.reassigned',
    changes: { courierId },
    history: { event: 'reassigned', occurredAt: now.toISOString(), userId: caller.id },
    notifications: [
      {
        userId: courierId,
        content: { event: 'order_assigned', receiptNumber, address: customer.address },
      },
      { userId: order.courierId, content: { event: 'order_unassigned', receiptNumber } },
    ],
  });
}

export async function changeOrderPriority(write: OrderWrite, priority: Priority): Promise<void> {
  const { courierId, receiptNumber } = write.order;
  if (priority === write.order.priority) return;
  await updateOrder(write, {
    auditAction: 'order.priority_changed',
    changes: { priority },
    notifications: [
      { userId: courierId, content: { event: 'priority_changed', receiptNumber, priority } },
    ],
  });
}
