import type { TFunction } from 'i18next';
import type { LocalNotifications } from '../../platform/device';
import type { OutboxSummary } from './outboxRegistry';

/** What background runs have announced. It is deleted whenever the notifications are cleared. */
export const NOTIFIED_STATE_KEY = 'background/notified';
const NOTIFICATION_ID = 'unsent-work';

export const hasUnsentWork = (summaries: OutboxSummary[]): boolean =>
  summaries.some(({ work }) => work.totalCount > 0);

/** Shows the reminder at `showAtMs`, or at once. It has no count, which could be out of date by then. */
export function scheduleUnsentReminder(
  localNotifications: LocalNotifications,
  t: TFunction<'sync'>,
  showAtMs?: number,
): Promise<void> {
  return localNotifications.scheduleNotification({
    id: NOTIFICATION_ID,
    title: t('reminder.title'),
    body: t('reminder.body'),
    showAtMs,
  });
}

export function cancelUnsentReminder(localNotifications: LocalNotifications): Promise<void> {
  return localNotifications.cancelNotification(NOTIFICATION_ID);
}
