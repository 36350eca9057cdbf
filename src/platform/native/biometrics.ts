import { authenticateAsync, hasHardwareAsync, isEnrolledAsync } from 'expo-local-authentication';
import type { BiometricResult, Biometrics } from '../device';

const RESULT_BY_ERROR_CODE: Record<string, BiometricResult> = {
  not_enrolled: 'unavailable',
  not_available: 'unavailable',
  passcode_not_set: 'unavailable',
  user_cancel: 'cancelled',
  system_cancel: 'cancelled',
  app_cancel: 'cancelled',
  lockout: 'locked_out',
};

export const biometrics: Biometrics = {
  isAvailable: async () => (await hasHardwareAsync()) && isEnrolledAsync(),

  async authenticate(labels) {
    const result = await authenticateAsync({
      ...labels,
      // A passcode can be shared. The empty label hides the passcode button on iOS.
      disableDeviceFallback: true,
      fallbackLabel: '',
    });
    return result.success ? 'passed' : (RESULT_BY_ERROR_CODE[result.error] ?? 'failed');
  },
};
