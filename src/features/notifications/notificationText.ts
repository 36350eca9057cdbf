import { formatNotification, notificationContentSchema } from '@constancia/domain';
import type { Language, Notification } from '@constancia/domain';

/** Falls back to the server's own text for content that this version does not know. */
export function getNotificationText(
  notification: Notification,
  language: Language,
): Pick<Notification, 'type' | 'title' | 'body'> {
  const content = notificationContentSchema.safeParse(notification.content).data;
  return content ? formatNotification(content, language) : notification;
}

/** A supervisor's alert stays on screen until the courier acknowledges it. */
export function needsAcknowledgement({ content, read }: Notification): boolean {
  return content.event === 'operational_alert' && !read;
}
