import * as SecureStore from 'expo-secure-store';
import type { TokenStorage } from '../storage';

const SESSION_TOKEN_KEY = 'constancia.session-token';

export function createTokenStorage(): TokenStorage {
  // The default accessibility fails while the screen is locked, and lets a backup carry the token.
  const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
  return {
    readToken: () => SecureStore.getItemAsync(SESSION_TOKEN_KEY, options),
    writeToken: (token) => SecureStore.setItemAsync(SESSION_TOKEN_KEY, token, options),
    deleteToken: () => SecureStore.deleteItemAsync(SESSION_TOKEN_KEY, options),
  };
}
