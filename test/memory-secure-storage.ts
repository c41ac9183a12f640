import type { SecureStorage } from '@/services/secure-storage';

export function createMemorySecureStorage(): SecureStorage {
  let storedValue: string | null = null;
  return {
    read: () => Promise.resolve(storedValue),
    write(value) {
      storedValue = value;
      return Promise.resolve();
    },
    remove() {
      storedValue = null;
      return Promise.resolve();
    },
  };
}
