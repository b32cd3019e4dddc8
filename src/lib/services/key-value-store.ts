/** The subset of AsyncStorage that the app uses. Only the write of a single key is atomic. */
export type KeyValueStore = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  /** `entries` must not be empty. */
  multiSet(entries: [string, string][]): Promise<void>;
  /** `keys` must not be empty. */
  multiRemove(keys: readonly string[]): Promise<void>;
};
