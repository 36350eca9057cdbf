import { useTranslation } from 'react-i18next';
import { useSyncStatus } from '../store/sessionHooks';
import { useUserSession } from '../store/UserSessionProvider';
import type { ToneName } from '../theme/colors';
import type { IconName } from './Icon';

export interface SyncSummary {
  state: 'upToDate' | 'uploading' | 'offline' | 'signInRequired' | 'failed' | 'held';
  tone: ToneName;
  icon: IconName;
  title: string;
  detail?: string;
}

/** Describes the outbox in a few words, for the banner, the queue and Settings. */
export function useSyncSummary(): SyncSummary {
  const { t } = useTranslation('sync');
  const { hasToken } = useUserSession();
  const { pendingCount, failedCount, heldCount, isOnline, isSyncing } = useSyncStatus(
    (status) => status,
  );
  const buildText = (detail: string): Pick<SyncSummary, 'title' | 'detail'> =>
    pendingCount > 0
      ? { title: t('summary.pending', { count: pendingCount }), detail }
      : { title: detail };

  if (!hasToken) {
    return {
      state: 'signInRequired',
      tone: 'warning',
      icon: 'log-in-outline',
      ...buildText(t('signInToUpload')),
    };
  }
  if (!isOnline) {
    const tone = pendingCount > 0 ? 'warning' : 'neutral';
    return {
      state: 'offline',
      tone,
      icon: 'cloud-offline-outline',
      ...buildText(t('summary.offline')),
    };
  }
  if (failedCount > 0) {
    const text = buildText(t('summary.failed', { count: failedCount }));
    return { state: 'failed', tone: 'danger', icon: 'alert-circle-outline', ...text };
  }
  if (pendingCount > 0) {
    const text = buildText(t(isSyncing ? 'summary.uploading' : 'summary.willRetry'));
    return { state: 'uploading', tone: 'warning', icon: 'cloud-upload-outline', ...text };
  }
  if (heldCount > 0) {
    const title = t('summary.held', { count: heldCount });
    return { state: 'held', tone: 'violet', icon: 'hourglass-outline', title };
  }
  return {
    state: 'upToDate',
    tone: 'success',
    icon: 'cloud-done-outline',
    title: t('summary.upToDate'),
  };
}
