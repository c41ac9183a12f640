/** Holds one secret value in the phone's keychain or keystore. */
export interface SecureStorage {
  /** Resolves to null when no value is stored. */
  read: () => Promise<string | null>;
  write: (value: string) => Promise<void>;
  remove: () => Promise<void>;
}
