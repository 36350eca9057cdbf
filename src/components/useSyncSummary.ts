import { useTranslation } from 'react-i18next';
import { useIsUpdateRequired } from '../hooks/useIsUpdateRequired';
import { useHasUploadToken, useOtherUsersUnsentCount } from '../store/OutboxSummariesContext';
import { useSyncStatus } from '../store/sessionHooks';
import { useUserSession } from '../store/UserSessionProvider';
import type { ToneName } from '../theme/colors';
import type { IconName } from './Icon';

const APPEARANCES = {
  notApplied: { tone: 'danger', icon: 'alert-circle-outline' },
  signInRequired: { tone: 'warning', icon: 'log-in-outline' },
  offline: { tone: 'warning', icon: 'cloud-offline-outline' },
  failed: { tone: 'danger', icon: 'alert-circle-outline' },
  updateRequired: { tone: 'warning', icon: 'arrow-up-circle-outline' },
  outOfDate: { tone: 'warning', icon: 'time-outline' },
  uploading: { tone: 'warning', icon: 'cloud-upload-outline' },
  otherUsers: { tone: 'info', icon: 'people-outline' },
  held: { tone: 'violet', icon: 'hourglass-outline' },
  upToDate: { tone: 'success', icon: 'cloud-done-outline' },
} satisfies Record<string, { tone: ToneName; icon: IconName }>;

export interface SyncSummary {
  state: keyof typeof APPEARANCES;
  tone: ToneName;
  icon: IconName;
  title: string;
  detail?: string;
}

/** Describes the outbox and the last download in a few words, for the banner, the queue and Settings. */
export function useSyncSummary(): SyncSummary {
  const { t } = useTranslation('sync');
  const { hasToken } = useUserSession();
  const hasUploadToken = useHasUploadToken();
  const otherUsersCount = useOtherUsersUnsentCount();
  const isBelowMinimumVersion = useIsUpdateRequired();
  const status = useSyncStatus((value) => value);
  const { pendingCount, failedCount, heldCount, notAppliedCount, downloadError } = status;

  function describeCondition(): [SyncSummary['state'], string] | undefined {
    if (!hasToken)
      return ['signInRequired', t(hasUploadToken ? 'signInToUpdate' : 'signInToUpload')];
    if (!status.isOnline) return ['offline', t('summary.offline')];
    if (failedCount > 0) return ['failed', t('summary.failed', { count: failedCount })];
    if (isBelowMinimumVersion || downloadError === 'unsupported_response') {
      return ['updateRequired', t('update.title')];
    }
    if (downloadError) return ['outOfDate', t('summary.outOfDate')];
    if (pendingCount > 0) {
      return ['uploading', t(status.isSyncing ? 'summary.uploading' : 'summary.willUpload')];
    }
    if (otherUsersCount > 0) {
      return ['otherUsers', t('summary.otherUsers', { count: otherUsersCount })];
    }
    return heldCount > 0 ? ['held', t('summary.held', { count: heldCount })] : undefined;
  }

  const [condition = 'upToDate', conditionText] = describeCondition() ?? [];
  const state = notAppliedCount > 0 ? 'notApplied' : condition;
  const [title = t('summary.upToDate'), ...details] = [
    notAppliedCount > 0 && t('summary.notApplied', { count: notAppliedCount }),
    pendingCount > 0 && t('summary.pending', { count: pendingCount }),
    conditionText,
  ].filter((text) => typeof text === 'string');
  const { tone, icon } = APPEARANCES[state];
  const isIdleOffline = state === 'offline' && pendingCount === 0;
  return {
    state,
    icon,
    title,
    tone: isIdleOffline ? 'neutral' : tone,
    detail: details.join(' · ') || undefined,
  };
}
