/** The keychain or keystore. Any call can reject while the phone is locked. */
export interface SecretStore {
  /** Resolves to null only when `key` does not exist. */
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
  clear(): Promise<void>;
}
