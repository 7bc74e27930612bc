import type { TokenStore } from '@/services/types';

export function createFakeTokenStore(): TokenStore {
  let storedValue: string | null = null;
  return {
    loadToken: async () => storedValue,
    async saveToken(value) {
      storedValue = value;
    },
    async deleteToken() {
      storedValue = null;
    },
  };
}
