import type { NotificationContent, Priority } from '@constancia/domain';
import type { NewNotification } from '../notifications/create-notifications';

const SUMMARY_EVENTS = {
  order_assigned: 'orders_assigned',
  order_unassigned: 'orders_unassigned',
  priority_changed: 'priorities_changed',
} as const;

interface OrderNotification extends NewNotification {
  content: Extract<NotificationContent, { event: keyof typeof SUMMARY_EVENTS }>;
}

interface Assignment {
  courierId: string;
  priority?: Priority;
}

/** `previous` is undefined for a new order. */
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
export function summarizeNotifications(notifications: OrderNotification[]): NewNotification[] {
  const groups = new Map<string, { notification: OrderNotification; orderCount: number }>();
  for (const notification of notifications) {
    const key = `${notification.content.event},${notification.userId}`;
    groups.set(key, { notification, orderCount: (groups.get(key)?.orderCount ?? 0) + 1 });
  }
  return [...groups.values()].map(({ notification, orderCount }) => {
    if (orderCount === 1) return notification;
    const event = SUMMARY_EVENTS[notification.content.event];
    return { userId: notification.userId, orderId: null, content: { event, orderCount } };
  });
}
