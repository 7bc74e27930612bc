import * as SecureStore from 'expo-secure-store';

import type { TokenStore } from './types';

const KEY = 'authSession';

// A sync may finish after the phone locks, and a backup must not copy the sign-in to another one.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function createDeviceTokenStore(): TokenStore {
  return {
    loadToken: () => SecureStore.getItemAsync(KEY, OPTIONS),
    saveToken: (value) => SecureStore.setItemAsync(KEY, value, OPTIONS),
    deleteToken: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
  };
}
