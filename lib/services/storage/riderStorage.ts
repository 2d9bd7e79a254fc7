import type { KeyValueStore } from '@/lib/ports/KeyValueStore';

/** The number is the version of everything kept on the phone. */
export const STORAGE_ROOT = 'voltflock/1/';
const RIDERS = `${STORAGE_ROOT}riders/`;
const CACHES = `${STORAGE_ROOT}caches/`;
const SIGNED_IN = `${STORAGE_ROOT}signedIn`;
const DELETED = `${STORAGE_ROOT}deleted/`;

/** Work that was under way when a rider was erased must not write their data back. */
const erased = new Set<string>();

const rootOf = (riderId: string): string => `${RIDERS}${riderId}/`;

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

async function keysUnder(phone: KeyValueStore, prefix: string): Promise<string[]> {
  return (await phone.getAllKeys()).filter((key) => key.startsWith(prefix));
}

async function removeKeys(phone: KeyValueStore, keys: string[]): Promise<void> {
  // AsyncStorage throws on an empty list.
  if (keys.length > 0) await phone.multiRemove(keys);
}

export function readSignedIn(phone: KeyValueStore): Promise<string | null> {
  return phone.getItem(SIGNED_IN);
}

/** Notes who is signed in, and erases the cache of everyone else. */
export async function noteSignedIn(phone: KeyValueStore, riderId: string | null): Promise<void> {
  await (riderId ? phone.setItem(SIGNED_IN, riderId) : phone.multiRemove([SIGNED_IN]));
  const own = riderId && cacheKeyOf(riderId);
  const others = (await keysUnder(phone, CACHES)).filter((key) => key !== own);
  await removeKeys(phone, others);
}

/** Notes that a rider is to be erased, in case the app is killed before that is done. */
export function noteDeleted(phone: KeyValueStore, riderId: string): Promise<void> {
  return phone.setItem(DELETED + riderId, 'true');
}

export async function readDeleted(phone: KeyValueStore): Promise<string[]> {
  return (await keysUnder(phone, DELETED)).map((key) => key.slice(DELETED.length));
}

export async function readKeptRiders(phone: KeyValueStore): Promise<string[]> {
  const keys = await keysUnder(phone, RIDERS);
  return [...new Set(keys.map((key) => key.slice(RIDERS.length, key.indexOf('/', RIDERS.length))))];
}

export async function eraseRiderStorage(phone: KeyValueStore, riderId: string): Promise<void> {
  erased.add(riderId);
  await removeKeys(phone, [...(await keysUnder(phone, rootOf(riderId))), cacheKeyOf(riderId)]);
  await removeKeys(phone, [DELETED + riderId]);
}

export function openRiderStorage(phone: KeyValueStore, riderId: string): RiderStorage {
  const root = rootOf(riderId);
  return {
    async read<Value>(name: string) {
      const stored = await phone.getItem(root + name);
      return stored === null ? null : (JSON.parse(stored) as Value);
    },
    async write(name, value) {
      if (erased.has(riderId)) return;
      const json = JSON.stringify(value);
      try {
        await phone.setItem(root + name, json);
      } catch {
        // Probably full. Caches can be fetched again, and rides cannot.
        await removeKeys(phone, await keysUnder(phone, CACHES));
        await phone.setItem(root + name, json);
      }
    },
    remove: (names) =>
      removeKeys(
        phone,
        names.map((name) => root + name),
      ),
    namesUnder: async (folder) =>
      (await keysUnder(phone, root + folder)).map((key) => key.slice(root.length)),
  };
}
