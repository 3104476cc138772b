/** The platform's keychain. Values stay on this device and should be under 2 KB. */
export interface SecureStore {
  /** Resolves to null for a missing entry. Rejects when the keychain cannot be read. */
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}
