import type { Firestore, Transaction } from 'firebase-admin/firestore';

import type { RiderTotals } from '@/domain/callables';
import { rideDocumentId } from '@/domain/ride/ride';

import { requireActive } from '../core/caller';
import { collection, type Documents } from '../core/documents';
import { refusal } from '../core/refusal';

interface LogbookEntry {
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
  const [access, user, ride] = await Promise.all([
    transaction.get(collection(db, 'access').doc(userId)),
    transaction.get(collection(db, 'users').doc(userId)),
    transaction.get(collection(db, 'rides').doc(rideDocumentId(userId, rideId))),
  ]);
  requireActive(access.data());
  const profile = user.data();
  if (!profile) throw refusal('not_active');

  const { totalKm, rideCount, rankLevel } = profile;
  return {
    stored: ride.data(),
    totals: { totalKm, rideCount, rankLevel },
    write(document, totals) {
      transaction.set(ride.ref, document).update(user.ref, totals);
    },
  };
}
