import { reportError } from '@/lib/utils/reportError';

import { eraseMediaFolder } from '../media/folder';
import type { Runtime } from '../runtime';
import type { Device } from '../Services';
import { eraseRiderStorage, noteDeleted, readDeleted, readKeptRiders } from './riderStorage';

/** Signs a deleted account out, and erases all that this phone keeps for it, sent or not. */
export async function forgetRider(
  { account, signOut }: Runtime,
  { storage, files, clearCaches }: Device,
  riderId: string,
): Promise<void> {
  // A phone that is too full for the note is erased all the same.
  await noteDeleted(storage, riderId).catch(reportError);
  const current = account.getState();
  if (current.phase === 'open' && current.session.riderId === riderId) await signOut();
  await eraseMediaFolder(riderId, files).catch(reportError);
  await clearCaches?.().catch(reportError);
  await eraseRiderStorage(storage, riderId);
}

/** Finishes any erasing that a kill cut short. */
export async function finishForgetting(runtime: Runtime, device: Device): Promise<void> {
  for (const riderId of await readDeleted(device.storage))
    await forgetRider(runtime, device, riderId);
}

/** Firebase only signs a phone out when its rider deletes the account somewhere else. */
export async function forgetRidersWhoAreGone(runtime: Runtime, device: Device): Promise<void> {
  for (const riderId of await readKeptRiders(device.storage)) {
    const isGone = await runtime.auth.isAccountGone(riderId).catch(() => false);
    if (isGone) await forgetRider(runtime, device, riderId);
  }
}
