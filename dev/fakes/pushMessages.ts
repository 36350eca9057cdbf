import {
  formatNotification,
  type NotificationContent,
  type NotificationType,
  type Order,
  type PushMessage,
} from '@constancia/domain';
import { generateId } from '../../src/platform/native/ids';

function createContent(type: NotificationType, order: Order | null): NotificationContent {
  if (type === 'alert') {
    const message = 'Av. Arequipa está cerrada por obras. Usa Jr. Risso.';
    return { event: 'operational_alert', senderName: 'Sofía Vargas', message };
  }
  if (!order) {
    return {
      event: type === 'assignment' ? 'orders_assigned' : 'priorities_changed',
      orderCount: 3,
    };
  }
  const { receiptNumber, customer } = order;
  return type === 'assignment'
    ? { event: 'order_assigned', receiptNumber, address: customer.address }
    : { event: 'priority_changed', receiptNumber, priority: 'high' };
}

/** Returns a message about `order` that the server never sent and that changes no order. */
export function createFakePushMessage(type: NotificationType, order: Order | null): PushMessage {
  const content = createContent(type, order);
  return {
    type: 'notification',
    notification: {
      ...formatNotification(content, 'en'),
      id: generateId(),
      orderId: type === 'alert' ? null : (order?.id ?? null),
      content,
      receivedAt: new Date().toISOString(),
      read: false,
    },
  };
}
