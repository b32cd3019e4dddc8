import type { SecureStore } from "@/lib/services/secure-store";

export class FakeSecureStore implements SecureStore {
  readonly items = new Map<string, string>();
  isReadFailing = false;
  isWriteFailing = false;

  async getItem(key: string): Promise<string | null> {
    if (this.isReadFailing) throw new Error(`injected failure at read of ${key}`);
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    if (this.isWriteFailing) throw new Error(`injected failure at write of ${key}`);
    this.items.set(key, value);
  }

  async deleteItem(key: string): Promise<void> {
    this.items.delete(key);
  }
}
