import * as SecureStore from 'expo-secure-store';
import { createTokenStorage } from './tokenStorage';

jest.mock('expo-secure-store', () => {
  const valuesByKey = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getItemAsync: jest.fn(async (key) => valuesByKey.get(key) ?? null),
    setItemAsync: jest.fn(async (key, value) => void valuesByKey.set(key, value)),
    deleteItemAsync: jest.fn(async (key) => void valuesByKey.delete(key)),
  };
});

describe('createTokenStorage', () => {
  it('returns the token in a later process until it is deleted', async () => {
    await createTokenStorage().writeToken('token-1');
    expect(await createTokenStorage().readToken()).toBe('token-1');
    await createTokenStorage().deleteToken();
    expect(await createTokenStorage().readToken()).toBeNull();
  });

  it('writes a valid key that stays on this device and is readable in the background', async () => {
    await createTokenStorage().writeToken('token-2');
    expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith(
      expect.stringMatching(/^[\w.-]+$/),
      'token-2',
      { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY },
    );
  });

  it('does not report an unreadable keychain as a missing token', async () => {
    jest.mocked(SecureStore.getItemAsync).mockRejectedValueOnce(new Error('Keychain locked'));
    await expect(createTokenStorage().readToken()).rejects.toThrow('Keychain locked');
  });
});
