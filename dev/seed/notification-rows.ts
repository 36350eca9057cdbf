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
export type PlannedNotification = Pick<NotificationRow, 'userId' | 'orderId' | 'content'> & {
  timeMs: number;
};

/** Returns one courier's alert, and their notifications from the company's batches. */
function planNotifications(
  { orders, workingDates, today, nowMs }: PlanContext,
  userId: string,
): PlannedNotification[] {
  const planned: PlannedNotification[] = [];
  const addNotification = (
    timeMs: number,
    content: NotificationContent,
    order?: PlannedOrder,
  ): number => planned.push({ userId, timeMs, content, orderId: order && getOrderId(order) });
  const ownOrders = orders.filter(({ courierId }) => courierId === userId);

  for (const date of workingDates.slice(-ROUTE_NOTIFICATION_DAY_COUNT)) {
    const timeMs = getAssignmentTimeMs(date);
    const batch = ownOrders.filter(({ assignedAtMs }) => assignedAtMs === timeMs);
    addNotification(timeMs, { event: 'orders_assigned', orderCount: batch.length });
    const orderCount = batch.filter(({ priority }) => priority === 'low').length;
    if (date === today && orderCount > 1) {
      addNotification(timeMs + 40 * MINUTE_MS, { event: 'priorities_changed', orderCount });
    }
  }
  addNotification(nowMs - 2 * HOUR_MS, {
    event: 'operational_alert',
    senderName: SUPERVISORS.sofia.name,
    message: ALERT_MESSAGE,
  });
  for (const order of ownOrders) {
    const { receiptNumber, priority, routeStartedAtMs } = order;
    if (!routeStartedAtMs || priority !== 'high') continue;
    addNotification(
      nowMs - 12 * MINUTE_MS,
      { event: 'priority_changed', receiptNumber, priority },
      order,
    );
  }

  const movedOrders = orders.filter(({ reassignment }) => reassignment?.userId === null);
  for (const [event, batch] of [
    [
      'orders_assigned',
      movedOrders.filter(({ reassignment }) => reassignment?.courierId === userId),
    ],
    ['orders_unassigned', movedOrders.filter(({ courierId }) => courierId === userId)],
  ] as const) {
    const timeMs = batch[0]?.reassignment?.timeMs;
    if (timeMs) addNotification(timeMs, { event, orderCount: batch.length });
  }

  const cancelledOrders = ownOrders.filter(({ cancellation }) => cancellation);
  const [order] = cancelledOrders;
  if (order?.cancellation) {
    addNotification(
      order.cancellation.timeMs,
      cancelledOrders.length > 1
        ? { event: 'orders_cancelled', orderCount: cancelledOrders.length }
        : { event: 'order_cancelled', receiptNumber: order.receiptNumber },
    );
  }
  return planned;
}

/** Returns every notification, oldest first. Those of the last hour are unread. */
export function buildNotificationRows(
  context: PlanContext,
  orderNotifications: PlannedNotification[],
): NotificationRow[] {
  return Object.values(COURIERS)
    .flatMap(({ id }) => planNotifications(context, id))
    .concat(orderNotifications)
    .sort((left, right) => left.timeMs - right.timeMs)
    .map(({ timeMs, ...notification }, index) => ({
      ...notification,
      id: `n_${context.today}_${index + 1}`,
      receivedAt: formatTimestamp(timeMs),
      read: context.nowMs - timeMs > HOUR_MS,
    }));
}
