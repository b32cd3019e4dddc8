import { BYTES_PER_MEGABYTE } from "@/lib/constants/limits";
import type { KeyValueStore } from "@/lib/services/key-value-store";

import { WriteFailureInjector } from "./write-failure-injector";

/** Android's cursor window: a larger value can be written but not read. */
const MAX_READABLE_VALUE_BYTES = 2 * BYTES_PER_MEGABYTE;

/** AsyncStorage in memory, with Android's size limits and iOS's non-atomic multiSet. */
export class FakeKeyValueStore implements KeyValueStore {
  /** The database size that the config plugin sets on Android. */
  capacityBytes = 512 * BYTES_PER_MEGABYTE;
  isReadFailing = false;
  /** Every key written, in order. */
  readonly writtenKeys: string[] = [];
  usedBytes = 0;

  private readonly items = new Map<string, { value: string; byteCount: number }>();
  private readonly writeFailures: WriteFailureInjector;

  constructor(writeFailures = new WriteFailureInjector()) {
    this.writeFailures = writeFailures;
  }

  async getItem(key: string): Promise<string | null> {
    if (this.isReadFailing) throw new Error(`injected failure at read of ${key}`);
    const item = this.items.get(key);
    if (item && item.byteCount > MAX_READABLE_VALUE_BYTES) {
      throw new Error(`value of ${key} has ${item.byteCount} bytes and exceeds the cursor window`);
    }
    return item?.value ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    this.writeFailures.registerWrite(key);
    const byteCount = new TextEncoder().encode(value).length;
    const usedBytes = this.usedBytes - (this.items.get(key)?.byteCount ?? 0) + byteCount;
    if (usedBytes > this.capacityBytes) {
      throw new Error(`database size ${usedBytes} exceeds capacityBytes ${this.capacityBytes}`);
    }
    this.items.set(key, { value, byteCount });
    this.usedBytes = usedBytes;
    this.writtenKeys.push(key);
  }

  async getAllKeys(): Promise<string[]> {
    return [...this.items.keys()];
  }

  multiGet(keys: readonly string[]): Promise<(readonly [string, string | null])[]> {
    return Promise.all(keys.map(async (key) => [key, await this.getItem(key)] as const));
  }

  async multiSet(entries: [string, string][]): Promise<void> {
    if (entries.length === 0) throw new Error("entries must not be empty");
    for (const [key, value] of entries) await this.setItem(key, value);
  }

  async multiRemove(keys: readonly string[]): Promise<void> {
    if (keys.length === 0) throw new Error("keys must not be empty");
    for (const key of keys) {
      this.writeFailures.registerWrite(key);
      this.usedBytes -= this.items.get(key)?.byteCount ?? 0;
      this.items.delete(key);
    }
  }
}
