import type { TokenStorage } from '../../src/platform/storage';

const STORAGE_KEY = 'dev.token';

export const tokenStorage: TokenStorage = {
  readToken: async () => localStorage.getItem(STORAGE_KEY),
  writeToken: async (token) => localStorage.setItem(STORAGE_KEY, token),
  deleteToken: async () => localStorage.removeItem(STORAGE_KEY),
};
