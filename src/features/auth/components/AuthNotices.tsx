import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice';
import { UnsentWorkNotice } from '../../../components/UnsentWorkNotice';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import type { AuthStatus } from '../../../services/auth/authStatus';
import { useOutboxSummaries } from '../../../store/OutboxSummariesContext';

export function AuthNotices({ state }: { state: AuthStatus }): ReactElement {
  const { t } = useTranslation(['auth', 'sync']);
  const summaries = useOutboxSummaries();
  const draftCount = summaries.find(({ isSignedOut }) => !isSignedOut)?.draftCount ?? 0;
  const failureText = state.failure && t(`failure.${state.failure}`);
  useAnnouncement(failureText);

  return (
    <>
      {summaries.map((summary) => (
        <UnsentWorkNotice key={summary.storageName} summary={summary} />
      ))}
      {draftCount > 0 && (
        <Notice
          icon="create-outline"
          title={t('sync:drafts.title', { count: draftCount })}
          message={t('sync:drafts.message', { count: draftCount })}
        />
      )}
      {failureText && <Notice tone="danger" icon="alert-circle-outline" title={failureText} />}
      {!state.isServerReachable && state.unlockMethods.length === 0 && (
        <Notice
          tone="neutral"
          icon="cloud-offline-outline"
          title={t('offline.title')}
          message={t('offline.message')}
        />
      )}
    </>
  );
}
