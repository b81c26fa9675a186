import type { KeyValueStorage } from '@/services/deviceServices';

const MAX_ENTRY_BYTES = 2 * 1024 * 1024;

/** In-memory storage with Android's limit per entry. */
export class FakeStorage implements KeyValueStorage {
  readonly entries = new Map<string, string>();
  /** Makes every write fail. */
  isFull = false;

  async getItem(key: string) {
    return this.entries.get(key) ?? null;
  }

  async setItem(key: string, value: string) {
    await this.multiSet([[key, value]]);
  }

  async removeItem(key: string) {
    this.entries.delete(key);
  }

  async getAllKeys() {
    return [...this.entries.keys()];
  }

  async multiGet(keys: readonly string[]) {
    return keys.map((key): [string, string | null] => [key, this.entries.get(key) ?? null]);
  }

  async multiSet(pairs: readonly (readonly [string, string])[]) {
    if (this.isFull) throw new Error('database or disk is full');
    if (pairs.some(([, value]) => Buffer.byteLength(value) > MAX_ENTRY_BYTES))
      throw new Error(`entry exceeds ${MAX_ENTRY_BYTES} bytes`);
    // Native storage holds UTF-8, which cannot represent half of a surrogate pair.
    for (const [key, value] of pairs) this.entries.set(key, Buffer.from(value).toString());
  }

  async multiRemove(keys: readonly string[]) {
    for (const key of keys) this.entries.delete(key);
  }
}
