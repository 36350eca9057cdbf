import * as SecureStore from 'expo-secure-store';
import { assertSecureValueSize } from '../secureValue';
import type { SecureStorage } from '../storage';

// The default accessibility fails while the screen is locked, and lets a backup carry the value.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** expo-secure-store accepts only `[\w.-]`. `_` starts an escape, so distinct keys stay distinct. */
function encodeKey(key: string): string {
  const escapedKey = key.replace(
    /[^A-Za-z0-9.-]/g,
    (character) => `_${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
  return `constancia.${escapedKey}`;
}

export const secureStorage: SecureStorage = {
  getItem: (key) => SecureStore.getItemAsync(encodeKey(key), OPTIONS),
  async setItem(key, value) {
    assertSecureValueSize(key, value);
    await SecureStore.setItemAsync(encodeKey(key), value, OPTIONS);
  },
  removeItem: (key) => SecureStore.deleteItemAsync(encodeKey(key), OPTIONS),
};
