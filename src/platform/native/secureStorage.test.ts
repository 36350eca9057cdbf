import * as SecureStore from 'expo-secure-store';
import { secureStorage } from './secureStorage';

jest.mock('expo-secure-store', () => {
  const valuesByKey = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getItemAsync: jest.fn(async (key) => valuesByKey.get(key) ?? null),
    setItemAsync: jest.fn(async (key, value) => void valuesByKey.set(key, value)),
    deleteItemAsync: jest.fn(async (key) => void valuesByKey.delete(key)),
  };
});

it('reads and removes the session token that release 1.0.2 stored', async () => {
  await SecureStore.setItemAsync('constancia.session-token', 'token-1');
  expect(await secureStorage.getItem('session-token')).toBe('token-1');
  await secureStorage.removeItem('session-token');
  expect(await secureStorage.getItem('session-token')).toBeNull();
});

it('writes distinct valid keys that stay on this device and are readable in the background', async () => {
  const keys = ['pin.a/b=', 'pin.a_b=', 'pin.a_002fb=', 'pin.muñoz@example.com', 'pin.🔑'];
  for (const key of keys) {
    await secureStorage.setItem(key, key);
    expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith(
      expect.stringMatching(/^[\w.-]+$/),
      key,
      { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY },
    );
  }
  expect(await Promise.all(keys.map(secureStorage.getItem))).toEqual(keys);
});

it('refuses a value over 2,048 bytes and keeps the previous one', async () => {
  await secureStorage.setItem('large', 'ñ'.repeat(1024));
  await expect(secureStorage.setItem('large', 'ñ'.repeat(1025))).rejects.toThrow('byteCount=2050');
  expect(await secureStorage.getItem('large')).toHaveLength(1024);
});

it('does not report an unreadable keychain as a missing value', async () => {
  SecureStore.getItemAsync.mockRejectedValueOnce(new Error('Keychain locked'));
  await expect(secureStorage.getItem('session-token')).rejects.toThrow('Keychain locked');
});
