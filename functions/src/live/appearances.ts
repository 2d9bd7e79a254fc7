import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';

import type { Handler } from '../core/callable';
import { requireActive, requireSignedIn } from '../core/caller';
import { collection } from '../core/documents';

export const NOT_LIVE = { liveId: null, appearanceId: null } as const;

export function takeOffMap(db: Firestore, transaction: Transaction, liveId: string | null): void {
  if (liveId === null) return;
  transaction
    .delete(collection(db, 'beacons').doc(liveId))
    .delete(collection(db, 'livePositions').doc(liveId));
}

export const openLive: Handler<'openLive'> = async ({ db }, { appearanceId }, caller) => {
  const accessRef = collection(db, 'access').doc(requireSignedIn(caller));

  return db.runTransaction(async (transaction) => {
    const access = requireActive((await transaction.get(accessRef)).data());
    if (access.liveId !== null && access.appearanceId === appearanceId) {
      return { liveId: access.liveId };
    }
    takeOffMap(db, transaction, access.liveId);
    const liveId = randomUUID();
    transaction.update(accessRef, { liveId, appearanceId });
    return { liveId };
  });
};

/** Asks for no status: whatever has happened to a rider, they can leave the map. */
export const closeLive: Handler<'closeLive'> = async ({ db }, { appearanceId }, caller) => {
  const accessRef = collection(db, 'access').doc(requireSignedIn(caller));

  await db.runTransaction(async (transaction) => {
    const access = (await transaction.get(accessRef)).data();
    if (access?.appearanceId !== appearanceId) return;
    takeOffMap(db, transaction, access.liveId);
    transaction.update(accessRef, NOT_LIVE);
  });
  return null;
};
