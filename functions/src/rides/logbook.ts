import type { Firestore, Transaction } from 'firebase-admin/firestore';

import type { RiderTotals } from '@/domain/callables';

import { requireActive } from '../core/caller';
import { collection, type Documents, ownedRef, readAll } from '../core/documents';
import { refusal } from '../core/refusal';
import type { Actor } from '../core/viewer';

interface LogbookEntry {
  readonly rider: Actor;
  readonly stored: Documents['rides'] | undefined;
  readonly totals: RiderTotals;
  /** Always writes the profile too, which makes one rider's parallel changes take turns. */
  write(ride: Documents['rides'], totals: RiderTotals): void;
}

/** One ride's place and its rider's totals, which only ever change together. */
export async function openLogbook(
  db: Firestore,
  transaction: Transaction,
  userId: string,
  rideId: string,
): Promise<LogbookEntry> {
  const accessRef = collection(db, 'access').doc(userId);
  const userRef = collection(db, 'users').doc(userId);
  const rideRef = ownedRef(db, 'rides', userId, rideId);
  const [access, profile, stored] = await readAll(transaction, accessRef, userRef, rideRef);
  if (!profile) throw refusal('not_active');

  const { totalKm, rideCount, rankLevel } = profile;
  return {
    rider: { uid: userId, access: requireActive(access), profile },
    stored,
    totals: { totalKm, rideCount, rankLevel },
    write(document, totals) {
      transaction.set(rideRef, document).update(userRef, totals);
    },
  };
}
