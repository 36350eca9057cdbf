import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { StoreApi } from 'zustand/vanilla';
import type { OutboxSummary } from '../services/sync/outboxRegistry';
import { runInBackground } from '../services/tasks/failureLog';
import { usePlatform } from '../store/PlatformContext';
import {
  cancelUnsentReminder,
  hasUnsentWork,
  scheduleUnsentReminder,
} from '../services/sync/unsentReminder';

const REMINDER_DELAY_MS = 60 * 60_000;

/** Neither system runs the background task without a network, so this reminder is scheduled ahead. */
export function useUnsentReminder(summaries: StoreApi<OutboxSummary[]>): void {
  const { t } = useTranslation('sync');
  const { appLifecycle, localNotifications } = usePlatform();

  useEffect(() => {
    // An earlier process may have scheduled it.
    let mayBeScheduled = true;
    // Schedules again on each change, because a lock clears every notification.
    function updateReminder(): void {
      const isNeeded = !appLifecycle.isForeground() && hasUnsentWork(summaries.getState());
      if (isNeeded) {
        runInBackground(
          scheduleUnsentReminder(localNotifications, t, Date.now() + REMINDER_DELAY_MS),
        );
      } else if (mayBeScheduled) {
        runInBackground(cancelUnsentReminder(localNotifications));
      }
      mayBeScheduled = isNeeded;
    }
    updateReminder();
    const subscriptions = [
      summaries.subscribe(updateReminder),
      appLifecycle.onForegroundChange(updateReminder),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [appLifecycle, localNotifications, summaries, t]);
}
