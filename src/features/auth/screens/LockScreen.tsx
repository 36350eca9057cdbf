import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button } from '../../../components/Button';
import { PinField } from '../../../components/PinField';
import { useLanguage } from '../../../i18n/i18n';
import type { AuthController } from '../../../services/auth/authController';
import { PIN_LENGTH } from '../../../services/auth/offlinePin';
import { AuthHeading } from '../components/AuthHeading';
import { AuthNotices } from '../components/AuthNotices';
import { AuthScreenLayout } from '../components/AuthScreenLayout';

function PinUnlockField({ controller }: { controller: AuthController }): ReactElement {
  const { t } = useTranslation('auth');
  const count = useStore(controller.store, (state) => state.remainingPinAttemptCount);
  const [pin, setPin] = useState('');

  function handleChange(text: string): void {
    setPin(text);
    if (text.length === PIN_LENGTH) void controller.unlockWithPin(text).then(() => setPin(''));
  }

  return (
    <PinField
      label={t('pin.label')}
      value={pin}
      error={count ? t('pin.errors.wrong', { count }) : undefined}
      onChangeText={handleChange}
      testID="unlock-pin"
    />
  );
}

export function LockScreen({ controller }: { controller: AuthController }): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const language = useLanguage();
  const state = useStore(controller.store);
  const { unlockMethods, pendingAttempt } = state;
  const canUnlockOffline = unlockMethods.length > 0;
  const biometricLabels = {
    promptMessage: t('common:identityCheck.prompt'),
    cancelLabel: t('common:actions.cancel'),
  };
  return (
    <AuthScreenLayout
      description={t(canUnlockOffline ? 'lock.offlineDescription' : 'lock.description')}
      header={<AuthHeading icon="lock-closed-outline" title={t('lock.title')} />}
    >
      {unlockMethods.includes('pin') && <PinUnlockField controller={controller} />}
      <AuthNotices state={state} />
      {unlockMethods.includes('biometrics') && (
        <Button
          label={t(unlockMethods.includes('pin') ? 'lock.useBiometrics' : 'lock.unlockOffline')}
          icon="finger-print-outline"
          loading={pendingAttempt === 'biometrics'}
          disabled={pendingAttempt === 'sign_in'}
          onPress={() => void controller.unlockWithBiometrics(biometricLabels)}
          testID="offline-unlock-button"
        />
      )}
      <Button
        label={t('lock.action')}
        icon="log-in-outline"
        variant={canUnlockOffline ? 'outlined' : 'primary'}
        loading={pendingAttempt === 'sign_in'}
        disabled={pendingAttempt === 'biometrics'}
        onPress={() => void controller.signIn(language)}
        testID="sign-in-button"
      />
    </AuthScreenLayout>
  );
}
