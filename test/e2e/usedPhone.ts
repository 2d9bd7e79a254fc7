import { deleteApp } from 'firebase/app';
import { inMemoryPersistence, signInWithCustomToken } from 'firebase/auth';

import { createPhoneStore } from '@/dev/browser/simulator/phoneStore';
import { connectEmulatedBackend, EMULATOR_API_KEY } from '@/dev/emulatedBackend';
import { LOOPBACK } from '@/dev/stack/addresses';
import type { LatLng } from '@/domain/geo/point';
import { STORAGE_ROOT } from '@/lib/services/storage/riderStorage';

import { adminAuth, ports, uniqueName } from '../support/backend';

async function sessionOf(uid: string) {
  const { auth } = connectEmulatedBackend(LOOPBACK, ports, inMemoryPersistence, uniqueName());
  const { user } = await signInWithCustomToken(auth, await adminAuth.createCustomToken(uid));
  await deleteApp(auth.app);
  return JSON.stringify(user);
}

/** What a browser stores once a rider has signed in and allowed what the app asks for. */
export async function storageOfUsedPhone(uid: string, place: LatLng) {
  const stored = new Map([
    [`firebase:authUser:${EMULATOR_API_KEY}:[DEFAULT]`, await sessionOf(uid)],
    [`${STORAGE_ROOT}riders/${uid}/permissionsExplained`, 'true'],
  ]);
  createPhoneStore({
    getItem: (name) => stored.get(name) ?? null,
    setItem: (name, value) => stored.set(name, value),
    removeItem: (name) => stored.delete(name),
  }).setState({ place, access: 'precise', alertAccess: 'allowed' });
  return [...stored].map(([name, value]) => ({ name, value }));
}
