import type { TokenStore } from '@/services/types';

const KEY = 'authSession';

/** Browsers have no keychain. */
export function createBrowserTokenStore(): TokenStore {
  return {
    loadToken: async () => localStorage.getItem(KEY),
    saveToken: async (value) => localStorage.setItem(KEY, value),
    deleteToken: async () => localStorage.removeItem(KEY),
  };
}
