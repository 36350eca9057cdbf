import type { NotificationContent } from '../model/notification';
import type { Priority } from '../model/order';

export interface OrderNotification {
  userId: string;
  orderId: string | null;
  content: NotificationContent;
}

type SummaryEvent = Extract<NotificationContent, { orderCount: number }>['event'];

const SUMMARY_EVENTS: Partial<Record<NotificationContent['event'], SummaryEvent>> = {
  order_assigned: 'orders_assigned',
  order_unassigned: 'orders_unassigned',
  priority_changed: 'priorities_changed',
  order_cancelled: 'orders_cancelled',
  order_reopened: 'orders_reopened',
  order_resolved_by_review: 'orders_resolved_by_review',
  visit_rejected: 'visits_rejected',
};

interface Assignment {
  courierId: string;
  priority?: Priority;
}

/** Announces a new order, courier or priority. `previous` is undefined for a new order. */
export function listOrderNotifications(
  order: Assignment & { id: string; receiptNumber: string; customer: { address: string } },
  previous: Assignment | undefined,
): OrderNotification[] {
  const { id: orderId, courierId: userId, receiptNumber, priority, customer } = order;
  if (userId === previous?.courierId) {
    if (!priority || priority === previous.priority) return [];
    return [{ userId, orderId, content: { event: 'priority_changed', receiptNumber, priority } }];
  }
  const { address } = customer;
  const notifications: OrderNotification[] = [
    { userId, orderId, content: { event: 'order_assigned', receiptNumber, address } },
  ];
  if (previous) {
    const content = { event: 'order_unassigned', receiptNumber } as const;
    notifications.push({ userId: previous.courierId, orderId, content });
  }
  return notifications;
}

/** Leaves each courier one notification of each event, with a count where there were several. */
export function summarizeNotifications(notifications: OrderNotification[]): OrderNotification[] {
  const groups = new Map<string, { notification: OrderNotification; orderCount: number }>();
  for (const notification of notifications) {
    const key = `${notification.content.event},${notification.userId}`;
    groups.set(key, { notification, orderCount: (groups.get(key)?.orderCount ?? 0) + 1 });
  }
  return [...groups.values()].map(({ notification, orderCount }) => {
    const { userId, content } = notification;
    const event = SUMMARY_EVENTS[content.event];
    if (orderCount === 1 || !event) return notification;
    const comment = content.event === 'visit_rejected' ? content.comment : '';
    return {
      userId,
      orderId: null,
      content: event === 'visits_rejected' ? { event, orderCount, comment } : { event, orderCount },
    };
  });
}
