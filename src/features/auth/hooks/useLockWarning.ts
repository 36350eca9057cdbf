import { useEffect, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { AuthController } from '../../../services/auth/authController';
import { LOCK_WARNING_LEAD_MS } from '../../../services/auth/inactivityMonitor';
import type { UserSession } from '../../../services/session/userSession';
import { runInBackground } from '../../../services/tasks/failureLog';
import { usePlatform } from '../../../store/PlatformContext';
import { displayToast, hideToast } from '../../../store/toast';

const NOTIFICATION_ID = 'lock-warning';

/** Warns before the lock: by a toast in the foreground, and by a notification in the background. */
export function useLockWarning(controller: AuthController, session: UserSession): void {
  const { t } = useTranslation('auth');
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
    displayToast({
      tone: 'warning',
      title: t('warning.title'),
      message: t('warning.toastMessage'),
      durationMs: LOCK_WARNING_LEAD_MS,
      // A screen reader's activation is not a touch.
      onPress: controller.recordActivity,
    });
    return hideToast;
  }, [controller, feedback, isForeground, isLockImminent, session, t]);

  useEffect(() => {
    // Timers stop in the background, so the system has to deliver the warning.
    function updateNotification(isInForeground: boolean): void {
      const delayMs = controller.getRemainingMs() - LOCK_WARNING_LEAD_MS;
      runInBackground(
        isInForeground || delayMs <= 0
          ? localNotifications.cancelNotification(NOTIFICATION_ID)
          : localNotifications.scheduleNotification({
              id: NOTIFICATION_ID,
              title: t('warning.title'),
              body: t('warning.notificationBody'),
              showAtMs: Date.now() + delayMs,
            }),
      );
    }
    updateNotification(appLifecycle.isForeground());
    return appLifecycle.onForegroundChange(updateNotification);
  }, [appLifecycle, controller, localNotifications, t]);
}
