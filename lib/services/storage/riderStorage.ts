import type { KeyValueStore } from '@/lib/ports/KeyValueStore';

/** The number is the version of everything kept on the phone. */
export const STORAGE_ROOT = 'voltflock/1/';
const CACHES = `${STORAGE_ROOT}caches/`;

/** One rider's part of the phone's storage. Values are JSON. */
export interface RiderStorage {
  read<Value>(name: string): Promise<Value | null>;
  write(name: string, value: unknown): Promise<void>;
  remove(names: readonly string[]): Promise<void>;
  namesUnder(folder: string): Promise<string[]>;
}

/** Where a rider's copy of server data lives. It may be deleted at any time. */
export function cacheKeyOf(riderId: string): string {
  return CACHES + riderId;
}

export function openRiderStorage(phone: KeyValueStore, riderId: string): RiderStorage {
  const root = `${STORAGE_ROOT}riders/${riderId}/`;
  const keysUnder = async (prefix: string): Promise<string[]> =>
    (await phone.getAllKeys()).filter((key) => key.startsWith(prefix));
  // AsyncStorage throws on an empty list.
  const removeKeys = async (keys: string[]): Promise<void> =>
    keys.length > 0 ? phone.multiRemove(keys) : undefined;

  return {
    async read<Value>(name: string) {
      const stored = await phone.getItem(root + name);
      return stored === null ? null : (JSON.parse(stored) as Value);
    },
    async write(name, value) {
      const json = JSON.stringify(value);
      try {
        await phone.setItem(root + name, json);
      } catch {
        // Probably full. Caches can be fetched again, and rides cannot.
        await removeKeys(await keysUnder(CACHES));
        await phone.setItem(root + name, json);
      }
    },
    remove: (names) => removeKeys(names.map((name) => root + name)),
    namesUnder: async (folder) =>
      (await keysUnder(root + folder)).map((key) => key.slice(root.length)),
  };
}
