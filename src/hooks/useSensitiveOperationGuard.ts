import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { displayToast } from '../store/toast';
import { usePlatform } from '../store/PlatformContext';
import { useSettings } from '../store/sessionHooks';

type IdentityCheck = () => Promise<boolean>;

/**
 * Returns a function that shows the biometric prompt and resolves to whether to proceed. The
 * biometric option follows the profile to other phones, so one without an enrolment proceeds.
 */
export function useIdentityCheck(): IdentityCheck {
  const { t } = useTranslation();
  const { biometrics } = usePlatform();
  return useCallback(async () => {
    const result = await biometrics
      .authenticate({ promptMessage: t('identityCheck.prompt'), cancelLabel: t('actions.cancel') })
      .catch(() => 'failed' as const);
    if (result === 'passed' || result === 'unavailable') return true;
    displayToast({
      tone: 'warning',
      title: t('identityCheck.failed'),
      message: result === 'locked_out' ? t('identityCheck.lockedOut') : undefined,
    });
    return false;
  }, [biometrics, t]);
}

const skipIdentityCheck: IdentityCheck = () => Promise.resolve(true);

/** Guards export, reassignment, reopening and review, if the user turned on the biometric option. */
export function useSensitiveOperationGuard(): IdentityCheck {
  const confirmIdentity = useIdentityCheck();
  return useSettings((settings) => settings.biometricEnabled) ? confirmIdentity : skipIdentityCheck;
}
