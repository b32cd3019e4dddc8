/** Small secrets in the iOS Keychain or under the Android Keystore. They never leave the phone. */
export type SecureStore = {
  /** Resolves to null if the item is missing or, on Android, cannot be decrypted. */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  /** Does nothing if the item is missing. */
  deleteItem(key: string): Promise<void>;
};
