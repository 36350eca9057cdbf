import type { NotificationContent, StatusHistoryEvent } from '@constancia/domain';
import { eq } from 'drizzle-orm';
import { recordAudit } from '../audit/record-audit';
import { canSuperviseZone, type Caller } from '../auth/caller';
import type { QueryExecutor } from '../database/client';
import { orders, statusHistory } from '../database/schema/orders';
import { getToday, type AppDependencies } from '../dependencies';
import { runIdempotentWrite, type IdentifiedRequest } from '../http/idempotency';
import { createNotifications } from '../notifications/create-notifications';
import { publishChanges } from '../notifications/publish-changes';
import { buildNextUpdatedAt } from './order-expressions';
import { createOrderNotFoundError } from './read-order';
import { returnDueOrdersToPending } from './return-to-pending';

export type OrderRecord = typeof orders.$inferSelect;

/** A transaction that holds the lock on `order`. */
export interface OrderWrite {
  transaction: QueryExecutor;
  caller: Caller;
  order: OrderRecord;
  now: Date;
  today: string;
}

export function wasEverAssigned(
  order: Pick<OrderRecord, 'courierId' | 'formerCourierIds'>,
  courierId: string,
): boolean {
  return order.courierId === courierId || order.formerCourierIds.includes(courierId);
}

/** Locks an order that the caller may write, and runs `operation` once per request id. */
export function runOrderWrite<Result>(
  dependencies: AppDependencies,
  caller: Caller,
  request: IdentifiedRequest & { orderId: string },
  operation: (write: OrderWrite) => Promise<Result>,
): Promise<Result> {
  const { orderId } = request;
  return runIdempotentWrite(dependencies.database, caller, request, async (transaction) => {
    await returnDueOrdersToPending(transaction, dependencies, orderId);
    const [order] = await transaction
      .select()
      .from(orders)
      .where(eq(orders.id, orderId))
      .for('no key update');
    const isPermitted =
      order &&
      (caller.role === 'courier'
        ? wasEverAssigned(order, caller.id)
        : canSuperviseZone(caller, order.zoneId));
    if (!isPermitted) throw createOrderNotFoundError(orderId);
    return operation({
      transaction,
      caller,
      order,
      now: dependencies.clock.now(),
      today: getToday(dependencies),
    });
  });
}

export interface OrderUpdate {
  auditAction: string;
  changes: Partial<Pick<OrderRecord, 'status' | 'rescheduledTo' | 'courierId' | 'priority'>>;
  /** Given for a change of status or courier, which are the changes that increase the version. */
  history?: { event: StatusHistoryEvent; occurredAt: string; userId: string };
  notifications?: { userId: string; content: NotificationContent }[];
}

/** Writes the change together with its history, audit entry, notifications and push events. */
export async function updateOrder(
  { transaction, caller, order, now }: OrderWrite,
  { auditAction, changes, history, notifications = [] }: OrderUpdate,
): Promise<void> {
  const { courierId = order.courierId, status = order.status } = changes;
  await transaction
    .update(orders)
    .set({
      ...changes,
      formerCourierIds: [...order.formerCourierIds, order.courierId].filter(
        (id) => id !== courierId,
      ),
      updatedAt: buildNextUpdatedAt(now.toISOString()),
      statusChangedAt: changes.status && history?.occurredAt,
      version: history && order.version + 1,
    })
    .where(eq(orders.id, order.id));
  if (history)
    await transaction.insert(statusHistory).values({ ...history, orderId: order.id, status });
  await recordAudit(transaction, caller, {
    action: auditAction,
    entityId: order.id,
    at: now,
    details: changes,
  });
  await createNotifications(
    transaction,
    notifications.map((notification) => ({ ...notification, orderId: order.id })),
    now,
  );
  const affectedCourierIds = [order.courierId, courierId].filter((id) => id !== caller.id);
  await publishChanges(transaction, { zoneIds: [order.zoneId], userIds: affectedCourierIds });
}
