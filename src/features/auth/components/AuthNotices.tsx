import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import type { AuthStatus, EndedSession } from '../../../services/auth/authStatus';

interface AuthNoticesProps {
  state: AuthStatus;
  endedSession?: EndedSession;
}

export function AuthNotices({ state, endedSession }: AuthNoticesProps): ReactElement {
  const { t } = useTranslation('auth');
  const failureText = state.failure && t(`failure.${state.failure}`);
  useAnnouncement(failureText);

  return (
    <>
      {endedSession && endedSession.unsentCount > 0 && (
        <Notice
          icon="cloud-upload-outline"
          title={t(`unsent.${endedSession.role}`, { count: endedSession.unsentCount })}
        />
      )}
      {failureText && <Notice tone="danger" icon="alert-circle-outline" title={failureText} />}
      {!state.isServerReachable && (
        <Notice
          tone="neutral"
          icon="cloud-offline-outline"
          title={t('offline.title')}
          message={t(state.canUnlockOffline ? 'offline.unlockMessage' : 'offline.message')}
        />
      )}
    </>
  );
}
