import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Typography } from '../../../components/Typography';
import { Button } from '../../../components/Button';
import { IconCircle } from '../../../components/IconCircle';
import { useLanguage } from '../../../i18n/i18n';
import type { AuthController } from '../../../services/auth/authController';
import type { EndedSession } from '../../../services/auth/authStatus';
import { AuthNotices } from '../components/AuthNotices';
import { AuthScreenLayout } from '../components/AuthScreenLayout';

interface LockScreenProps {
  controller: AuthController;
  lockedSession: EndedSession;
}

export function LockScreen({ controller, lockedSession }: LockScreenProps): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const language = useLanguage();
  const state = useStore(controller.store);
  const { canUnlockOffline, pendingAttempt } = state;
  const biometricLabels = {
    promptMessage: t('common:identityCheck.prompt'),
    cancelLabel: t('common:actions.cancel'),
  };
  return (
    <AuthScreenLayout
      description={t('lock.description')}
      header={
        <>
          <IconCircle icon="lock-closed-outline" size={72} />
          <Typography role="heading" variant="title" align="center">
            {t('lock.title')}
          </Typography>
        </>
      }
    >
      <AuthNotices state={state} endedSession={lockedSession} />
      {canUnlockOffline && (
        <Button
          label={t('lock.unlockOffline')}
          icon="finger-print-outline"
          loading={pendingAttempt === 'offline_unlock'}
          disabled={pendingAttempt === 'sign_in'}
          onPress={() => void controller.unlockOffline(biometricLabels)}
          testID="offline-unlock-button"
        />
      )}
      <Button
        label={t('lock.action')}
        icon="log-in-outline"
        variant={canUnlockOffline ? 'outlined' : 'primary'}
        loading={pendingAttempt === 'sign_in'}
        disabled={pendingAttempt === 'offline_unlock'}
        onPress={() => void controller.signIn(language)}
        testID="sign-in-button"
      />
    </AuthScreenLayout>
  );
}
