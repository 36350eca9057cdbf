import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { Notice } from '../../../components/Notice';
import type { AuthState, EndedSession } from '../../../services/session/authState';

interface AuthNoticesProps {
  state: AuthState;
  endedSession?: EndedSession;
}

export function AuthNotices({ state, endedSession }: AuthNoticesProps): ReactElement {
  const { t } = useTranslation('auth');
  const failureText = state.failure && t(`failure.${state.failure}`);

  useEffect(() => {
    // iOS has no live regions.
    if (failureText) AccessibilityInfo.announceForAccessibility(failureText);
  }, [failureText]);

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
