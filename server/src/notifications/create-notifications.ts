import { formatNotification, type Language, type Notification } from '@constancia/domain';
import type { QueryExecutor } from '../database/client';
import { notifications } from '../database/schema/notifications';
import { publishEvents, type StoredNotification } from './events';

export type NewNotification = Pick<StoredNotification, 'userId' | 'orderId' | 'content'>;

/** Stores the notifications, and pushes them when the transaction commits. */
export async function createNotifications(
  executor: QueryExecutor,
  newNotifications: NewNotification[],
  now: Date,
): Promise<void> {
  if (newNotifications.length === 0) return;
  const rows = await executor
    .insert(notifications)
    .values(newNotifications.map((values) => ({ ...values, receivedAt: now.toISOString() })))
    .returning();
  await publishEvents(
    executor,
    rows.map((notification) => ({ type: 'notification_created', notification })),
  );
}

export function serializeNotification(
  { id, orderId, content, receivedAt, read }: StoredNotification,
  language: Language,
): Notification {
  return { id, orderId, ...formatNotification(content, language), content, receivedAt, read };
}
