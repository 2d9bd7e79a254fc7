import type { KeyValueStore } from '@/lib/ports/KeyValueStore';

export const MB = 1024 * 1024;
const LARGEST_READABLE = 2 * MB;

const sizeOf = (key: string, value?: string) =>
  value === undefined ? 0 : Buffer.byteLength(key) + Buffer.byteLength(value);

/** AsyncStorage in memory, with Android's limits. */
export class PhoneStorage implements KeyValueStore {
  readonly values = new Map<string, string>();
  capacity = 6 * MB;
  used = 0;
  bytesWritten = 0;
  /** Fails every call, like an iPhone that has not been unlocked since it was switched on. */
  locked = false;

  keys(part: string): string[] {
    return [...this.values.keys()].filter((key) => key.includes(part));
  }

  async getItem(key: string) {
    const value = this.open().get(key);
    if (sizeOf(key, value) > LARGEST_READABLE) throw new Error('Row too big');
    return value ?? null;
  }

  async setItem(key: string, value: string) {
    const growth = sizeOf(key, value) - sizeOf(key, this.open().get(key));
    if (growth > 0 && this.used + growth > this.capacity) throw new Error('Disk is full');
    this.values.set(key, value);
    this.used += growth;
    this.bytesWritten += sizeOf(key, value);
  }

  async multiRemove(keys: readonly string[]) {
    if (keys.length === 0) throw new Error('No keys to remove');
    for (const key of keys) {
      this.used -= sizeOf(key, this.open().get(key));
      this.values.delete(key);
    }
  }

  async getAllKeys() {
    return [...this.open().keys()];
  }

  private open() {
    if (this.locked) throw new Error('Storage is locked');
    return this.values;
  }
}
