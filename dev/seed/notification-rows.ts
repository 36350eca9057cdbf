import type { NotificationContent } from '@constancia/domain';
import type { notifications } from '../../server/src/database/schema/notifications';
import { formatTimestamp, HOUR_MS, MINUTE_MS } from './business-time';
import { COURIERS, SUPERVISORS } from './organization';
import { getOrderId, type PlannedOrder } from './plan';
import { getAssignmentTimeMs, type PlanContext } from './plan-routes';

const ROUTE_NOTIFICATION_DAY_COUNT = 2;
const ALERT_MESSAGE =
  'Hay obras en Av. Arenales. Tomen las calles paralelas y lleven el fotocheck a la vista.';

export type NotificationRow = typeof notifications.$inferInsert;

/** Returns the notifications that the plan's events caused, oldest first. The last hour's are unread. */
export function buildNotificationRows({
  orders,
  workingDates,
  today,
  nowMs,
}: PlanContext): NotificationRow[] {
  const rows: NotificationRow[] = [];
  function addRow(
    userId: string,
    timeMs: number,
    content: NotificationContent,
    order?: PlannedOrder,
  ): void {
    rows.push({
      id: `n_${today}_${rows.length + 1}`,
      userId,
      orderId: order && getOrderId(order),
      content,
      receivedAt: formatTimestamp(timeMs),
      read: nowMs - timeMs > HOUR_MS,
    });
  }

  for (const { id } of Object.values(COURIERS)) {
    for (const date of workingDates.slice(-ROUTE_NOTIFICATION_DAY_COUNT)) {
      const timeMs = getAssignmentTimeMs(date);
      const batch = orders.filter(
        (order) => order.courierId === id && order.assignedAtMs === timeMs,
      );
      addRow(id, timeMs, { event: 'orders_assigned', orderCount: batch.length });
      const orderCount = batch.filter(({ priority }) => priority === 'low').length;
      if (date === today && orderCount > 1)
        addRow(id, timeMs + 40 * MINUTE_MS, { event: 'priorities_changed', orderCount });
    }
    addRow(id, nowMs - 35 * MINUTE_MS, {
      event: 'operational_alert',
      senderName: SUPERVISORS.sofia.name,
      message: ALERT_MESSAGE,
    });
  }

  const bulkReassignedOrders = orders.filter(({ reassignment }) => reassignment?.userId === null);
  for (const order of orders) {
    const { receiptNumber, courierId, reassignment, priority } = order;
    if (order.routeStartedAtMs && priority === 'high') {
      addRow(
        courierId,
        nowMs - 12 * MINUTE_MS,
        { event: 'priority_changed', receiptNumber, priority },
        order,
      );
    }
    if (reassignment?.userId) {
      const { address } = order.customer;
      addRow(
        reassignment.courierId,
        reassignment.timeMs,
        { event: 'order_assigned', receiptNumber, address },
        order,
      );
      addRow(courierId, reassignment.timeMs, { event: 'order_unassigned', receiptNumber }, order);
    } else if (reassignment && order === bulkReassignedOrders[0]) {
      const orderCount = bulkReassignedOrders.length;
      addRow(reassignment.courierId, reassignment.timeMs, { event: 'orders_assigned', orderCount });
      addRow(courierId, reassignment.timeMs, { event: 'orders_unassigned', orderCount });
    }
    for (const { review } of order.visits) {
      if (!review) continue;
      const { timeMs, comment } = review;
      if (comment)
        addRow(courierId, timeMs, { event: 'visit_rejected', receiptNumber, comment }, order);
      if (review.reopensOrder)
        addRow(courierId, timeMs, { event: 'order_reopened', receiptNumber }, order);
      if (reassignment)
        addRow(
          reassignment.courierId,
          timeMs,
          { event: 'order_resolved_by_review', receiptNumber },
          order,
        );
    }
  }
  return rows.sort((left, right) => left.receivedAt.localeCompare(right.receivedAt));
}
