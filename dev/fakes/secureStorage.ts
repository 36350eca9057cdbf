import { assertSecureValueSize } from '../../src/platform/secureValue';
import type { SecureStorage } from '../../src/platform/storage';

const KEY_PREFIX = 'dev.secure.';

export const secureStorage: SecureStorage = {
  getItem: async (key) => localStorage.getItem(KEY_PREFIX + key),
  async setItem(key, value) {
    assertSecureValueSize(key, value);
    localStorage.setItem(KEY_PREFIX + key, value);
  },
  removeItem: async (key) => localStorage.removeItem(KEY_PREFIX + key),
};
