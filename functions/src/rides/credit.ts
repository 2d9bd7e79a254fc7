import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import { periodsOf, rankedOf } from '@/domain/ranking/ranking';
import { BADGE_GOALS, type BadgeCode } from '@/domain/rider/badges';

import { buildQuery } from '../core/buildQuery';
import { collection, type FinishedRide, ownedRef, PATIENT, readAll } from '../core/documents';
import { pageOf } from '../core/pages';
import type { Server } from '../core/services';
import type { Actor } from '../core/viewer';
import { queue, type Runner } from '../errands/errand';
import { award } from '../riders/badges';
import { toMetres } from './totals';

const OLD_RIDES_AT_ONCE = 50;

/**
 * Counts a ride toward, or takes it back from, all that follows from it besides the rider's total:
 * week, month, clan, odometer, badges and explored cells. It reads before it writes.
 */
export async function credit(
  server: Server,
  transaction: Transaction,
  rider: Actor,
  ride: FinishedRide,
  sign: 1 | -1,
): Promise<void> {
  const { db } = server;
  const { uid: userId, access, profile } = rider;
  if (ride.flag !== null) return;

  const changeM = sign * toMetres(ride.distanceKm);
  const scooter =
    ride.scooterId && (await transaction.get(ownedRef(db, 'scooters', userId, ride.scooterId)));
  if (scooter && scooter.exists) {
    // The ride may have named this id before the scooter had it.
    transaction.update(scooter.ref, { riddenM: Math.max(0, scooter.get('riddenM') + changeM) });
  }

  const metres = FieldValue.increment(changeM);
  const shown = { ...rankedOf(profile), hidden: access.status !== 'active' };
  for (const period of periodsOf(ride.startedAt.toMillis())) {
    transaction.set(
      ownedRef(db, 'standings', userId, period),
      { userId, period, metres, ...shown },
      { merge: true },
    );
  }
  if (access.clanId) queue(server, transaction, 'sumClanWeek', { clanId: access.clanId });
  if (sign < 0) return;

  const far: BadgeCode[] = profile.totalKm >= BADGE_GOALS.km ? ['hundredKm'] : [];
  award(server, transaction, rider, ['firstRide', ...far]);
  queue(server, transaction, 'exploreRide', { userId, rideId: ride.id });
}

/** Brings the rides of format 1, which counted toward the total alone, into format 2. */
export const creditOldRides: Runner<'creditOldRides'> = async (server, { after }) => {
  const { db } = server;
  const { docs, next } = await pageOf(buildQuery(db, 'everyRide', {}), after, OLD_RIDES_AT_ONCE);
  for (const found of docs) {
    const uid = found.data().userId;
    await db.runTransaction(async (transaction) => {
      const refs = [collection(db, 'access').doc(uid), collection(db, 'users').doc(uid)] as const;
      const [access, profile, ride] = await readAll(transaction, ...refs, found.ref);
      if (!profile || !access || access.status === 'deleted') return;
      if (ride?.status !== 'finished' || ride.credited) return;
      await credit(server, transaction, { uid, access, profile }, ride, 1);
      transaction.update(found.ref, { credited: true });
    }, PATIENT);
  }
  return next ? { after: next } : undefined;
};
