import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

import type { SecureStorage } from '@/services/secure-storage';

// A refresh token that a backup copied to a second phone would get the login revoked on both.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function createTokenStorage(namespace: string): SecureStorage {
  const key = `${namespace}.tokens`;
  return {
    read: () => getItemAsync(key, OPTIONS),
    write: (value) => setItemAsync(key, value, OPTIONS),
    remove: () => deleteItemAsync(key, OPTIONS),
  };
}
