import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../components/toast';
import { usePlatform } from '../store/PlatformContext';
import { useSettings } from '../store/sessionHooks';

/**
 * Returns a function that resolves to whether a sensitive operation may proceed. It prompts only
 * if the user turned on the biometric option. That option follows the profile to other phones, so
 * a phone without enrolled biometrics does not block the operation.
 */
export function useSensitiveOperationGuard(): () => Promise<boolean> {
  const { t } = useTranslation();
  const { biometrics } = usePlatform();
  const isEnabled = useSettings((settings) => settings.biometricEnabled);

  return useCallback(async () => {
    if (!isEnabled) return true;
    const result = await biometrics
      .authenticate({ promptMessage: t('identityCheck.prompt'), cancelLabel: t('actions.cancel') })
      .catch(() => 'failed' as const);
    if (result === 'passed' || result === 'unavailable') return true;
    showToast({
      tone: 'warning',
      title: t('identityCheck.failed'),
      message: result === 'locked_out' ? t('identityCheck.lockedOut') : undefined,
    });
    return false;
  }, [biometrics, isEnabled, t]);
}
