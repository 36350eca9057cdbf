import { z } from 'zod';
import { I18N_BY_LANGUAGE } from '../../i18n/i18n';
import type { Platform } from '../../platform/platform';
import { getPhoneServices, type PhonePlatform } from '../../services/auth/phoneServices';
import { isRecentTime } from '../../services/clock/clockReading';
import { reportUnexpectedError } from '../../services/tasks/failureLog';
import { readDeviceLanguage } from '../../store/devicePreferences';
import {
  cancelUnsentReminder,
  hasUnsentWork,
  NOTIFIED_STATE_KEY,
  scheduleUnsentReminder,
} from '../../services/sync/unsentReminder';

const UNREAD_NOTIFICATION_ID = 'unread-messages';
const REMINDER_INTERVAL_MS = 4 * 3_600_000;

/** What earlier runs have announced, so that a run every 15 minutes does not repeat it. */
const notifiedStateSchema = z.object({
  unreadCount: z.number().catch(0),
  remindedAtMs: z.number().catch(0),
});

/**
 * The system's background task. It sends every outbox, and then notifies of unread messages and of
 * unsent work, with no customer data. It needs no mounted app, and can run beside one.
 */
export async function runBackgroundUpload(
  platform: PhonePlatform & Pick<Platform, 'localNotifications'>,
  signal: AbortSignal,
): Promise<void> {
  const { keyValueStorage, localNotifications } = platform;
  const { registry, tokenRevoker, uploader } = getPhoneServices(platform);
  const i18n = I18N_BY_LANGUAGE[await readDeviceLanguage(keyValueStorage)];

  await uploader.uploadAll(signal);
  const state = notifiedStateSchema.parse(
    JSON.parse((await keyValueStorage.getItem(NOTIFIED_STATE_KEY)) ?? '{}'),
  );
  if (!signal.aborted) {
    const count = await uploader.countUnreadNotifications(signal).catch(reportUnexpectedError);
    if (count && count !== state.unreadCount) {
      await localNotifications.scheduleNotification({
        id: UNREAD_NOTIFICATION_ID,
        title: i18n.t('background.title', { ns: 'notifications', count }),
        body: i18n.t('background.body', { ns: 'notifications' }),
      });
    }
    state.unreadCount = count ?? state.unreadCount;
  }

  const isWorkUnsent = hasUnsentWork(registry.store.getState());
  // A run that was cut short may not have read every outbox.
  if (!isWorkUnsent && !signal.aborted) {
    await cancelUnsentReminder(localNotifications);
    state.remindedAtMs = 0;
  } else if (isWorkUnsent && !isRecentTime(state.remindedAtMs, Date.now(), REMINDER_INTERVAL_MS)) {
    await scheduleUnsentReminder(localNotifications, i18n.getFixedT(null, 'sync'));
    state.remindedAtMs = Date.now();
  }
  await keyValueStorage.setItem(NOTIFIED_STATE_KEY, JSON.stringify(state));
  if (!signal.aborted) await tokenRevoker.sendRevocations();
}
