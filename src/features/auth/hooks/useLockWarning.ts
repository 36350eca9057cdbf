import { useEffect, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { createFormatter } from '../../../i18n/formatter';
import { useLanguage } from '../../../i18n/i18n';
import type { AuthController } from '../../../services/auth/authController';
import { LOCK_WARNING_LEAD_MS } from '../../../services/auth/inactivityMonitor';
import type { UserSession } from '../../../services/session/userSession';
import { runInBackground } from '../../../services/tasks/failureLog';
import { usePlatform } from '../../../store/PlatformContext';

const NOTIFICATION_ID = 'lock-warning';

/** Warns before the lock: by a sound in the foreground, and by a notification in the background. */
export function useLockWarning(controller: AuthController, session: UserSession): void {
  const { t } = useTranslation('auth');
  const language = useLanguage();
  const { appLifecycle, feedback, localNotifications } = usePlatform();
  const isForeground = useSyncExternalStore(
    appLifecycle.onForegroundChange,
    appLifecycle.isForeground,
  );
  const isLockImminent = useStore(controller.store, (state) => state.isLockImminent);

  useEffect(() => {
    if (!isLockImminent || !isForeground) return;
    const withSound = session.stores.settings.getState().soundEnabled;
    feedback.playFeedback('warning', { withSound });
  }, [feedback, isForeground, isLockImminent, session]);

  useEffect(() => {
    function formatTime(timeMs: number): string {
      const timeZone = session.stores.profile.getState().businessTimeZone;
      const today = session.stores.businessDate.getState();
      return createFormatter({ language, timeZone, today }).formatTime(timeMs);
    }
    // Timers stop in the background, so the system has to deliver the warning.
    function updateNotification(isInForeground: boolean): void {
      const remainingMs = controller.getRemainingMs();
      const delayMs = remainingMs - LOCK_WARNING_LEAD_MS;
      runInBackground(
        isInForeground || delayMs <= 0
          ? localNotifications.cancelNotification(NOTIFICATION_ID)
          : localNotifications.scheduleNotification({
              id: NOTIFICATION_ID,
              // Names the time, because Android can deliver the notification late.
              title: t('warning.notificationTitle', { time: formatTime(Date.now() + remainingMs) }),
              body: t('warning.notificationBody'),
              showAtMs: Date.now() + delayMs,
            }),
      );
    }
    updateNotification(appLifecycle.isForeground());
    return appLifecycle.onForegroundChange(updateNotification);
  }, [appLifecycle, controller, language, localNotifications, session, t]);
}
