import {
  buildOrderSearchText,
  listOrderNotifications,
  planReassignment,
  type OrderNotification,
  type OrderStatus,
} from '@constancia/domain';
import type { orders, statusHistory } from '../database/schema/orders';
import type { OrderRecord } from '../orders/order-updates';
import type { OrderChange } from './compare-orders';
import type { RowUpdate } from './upsert';
import { getReassignmentTime } from './version-guard';

interface OrderEffects {
  history: (typeof statusHistory.$inferInsert)[];
  notifications: OrderNotification[];
}

export function planOrderInsert(
  { item, customer }: OrderChange,
  occurredAt: string,
): OrderEffects & { row: typeof orders.$inferInsert } {
  const { cancelled, ...fields } = item;
  const { id, receiptNumber, courierId } = item;
  const status: OrderStatus = cancelled ? 'cancelled' : 'pending';
  return {
    row: Object.assign(fields, {
      status,
      searchText: buildOrderSearchText(receiptNumber, customer),
      statusChangedAt: occurredAt,
      createdAt: occurredAt,
      updatedAt: occurredAt,
    }),
    history: [{ orderId: id, event: cancelled ? 'cancelled' : 'assigned', status, occurredAt }],
    notifications: cancelled
      ? []
      : listOrderNotifications({ id, receiptNumber, courierId, customer }, undefined),
  };
}

function listUpdateNotifications(
  { values, customer }: OrderChange,
  stored: OrderRecord,
  updated: OrderRecord,
): OrderNotification[] {
  const { id: orderId, courierId: userId, receiptNumber } = stored;
  if (values.cancelled)
    return [{ userId, orderId, content: { event: 'order_cancelled', receiptNumber } }];
  // A restored order is announced as a new one.
  return listOrderNotifications(
    { ...updated, customer },
    values.cancelled === false ? undefined : stored,
  );
}

/** `stored` is the row of `change` after any due return to pending. */
export function planOrderUpdate(
  change: OrderChange & { stored: OrderRecord },
  stored: OrderRecord,
  occurredAt: string,
  today: string,
): OrderEffects & RowUpdate<OrderRecord> & { updated: OrderRecord } {
  const { cancelled, ...fields } = change.values;
  const orderId = stored.id;
  // Always advances, so that a resent item cannot match it again.
  const updatedAtMs = Math.max(Date.parse(occurredAt), Date.parse(stored.updatedAt) + 1);
  const changes: Partial<OrderRecord> = {
    ...fields,
    updatedAt: new Date(updatedAtMs).toISOString(),
  };
  const history: OrderEffects['history'] = [];

  function changeStatus(event: 'cancelled' | 'restored', status: OrderStatus): void {
    Object.assign(changes, { status, statusChangedAt: occurredAt, version: stored.version + 1 });
    history.push({ orderId, event, status, occurredAt });
  }

  if (cancelled === false) {
    changeStatus('restored', (stored.rescheduledTo ?? today) > today ? 'rescheduled' : 'pending');
    changes.frozenCustomer = null;
  }
  if (fields.courierId) {
    const plan = planReassignment(
      { ...stored, status: changes.status ?? stored.status },
      fields.courierId,
      occurredAt,
    );
    Object.assign(changes, plan.changes);
    const reassignedAt = getReassignmentTime(change.item, change.stored, occurredAt);
    history.push({ orderId, ...plan.historyEntry, occurredAt: reassignedAt });
  }
  // A queued visit was made at the previous customer's address, so it must conflict.
  if (fields.customerId) changes.version = stored.version + 1;
  if (cancelled) changeStatus('cancelled', 'cancelled');
  if (cancelled === false || fields.receiptNumber || fields.customerId) {
    changes.searchText = buildOrderSearchText(change.item.receiptNumber, change.customer);
  }
  const updated = { ...stored, ...changes };
  return {
    stored,
    changes,
    updated,
    history,
    notifications: listUpdateNotifications(change, stored, updated),
  };
}
