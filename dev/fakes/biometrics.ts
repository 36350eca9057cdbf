import type { Biometrics } from '../../src/platform/device';
import { deviceSettings } from './deviceSettings';
import { recordSystemEvent } from './systemEvents';

export const biometrics: Biometrics = {
  isAvailable: async () => deviceSettings.getState().biometricResult !== 'unavailable',
  async authenticate({ promptMessage }) {
    const result = deviceSettings.getState().biometricResult;
    if (result !== 'unavailable')
      recordSystemEvent({ type: 'biometric_prompt', promptMessage, result });
    return result;
  },
};
