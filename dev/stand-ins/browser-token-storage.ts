import AsyncStorage from '@react-native-async-storage/async-storage';

import type { SecureStorage } from '@/services/secure-storage';

/** A browser has no keychain, so the dev server's tokens go to localStorage. */
export function createBrowserTokenStorage(namespace: string): SecureStorage {
  const key = `${namespace}.tokens`;
  return {
    read: () => AsyncStorage.getItem(key),
    write: (value) => AsyncStorage.setItem(key, value),
    remove: () => AsyncStorage.removeItem(key),
  };
}
