import { type DocumentData, type Firestore, type Query, Timestamp } from 'firebase-admin/firestore';

import { DEAD_BEACON_MS, LIVE_LIMITS } from '@/domain/live/limits';

import { buildQuery } from '../core/buildQuery';
import { deleteUnchanged } from '../core/unchanged';

export const SWEEP_PAGE_SIZE = 200;

async function sweep<Data extends DocumentData>(
  query: Query<Data>,
  isExpired: (data: Data) => boolean = () => true,
): Promise<void> {
  const { docs } = await query.limit(SWEEP_PAGE_SIZE).get();
  await Promise.all(docs.filter((found) => isExpired(found.data())).map(deleteUnchanged));
  if (docs.length === SWEEP_PAGE_SIZE) return sweep(query.startAfter(docs.at(-1)), isExpired);
}

/** Only tidies up: rules and callables check expiry themselves, however late this runs. */
export async function sweepExpired(db: Firestore, now: number): Promise<void> {
  const expiresAt = Timestamp.fromMillis(now);
  const hasLasted =
    (ms: number) =>
    ({ updatedAt }: { updatedAt: Timestamp }) =>
      updatedAt.toMillis() + ms <= now;

  await Promise.all([
    // These two are read whole, because an index on `updatedAt` would cap them at 500 writes/s.
    sweep(buildQuery(db, 'everyBeacon', {}), hasLasted(DEAD_BEACON_MS)),
    sweep(buildQuery(db, 'everyLivePosition', {}), hasLasted(LIVE_LIMITS.goneAfterMs)),
    sweep(buildQuery(db, 'expiredSignInCodes', { expiresAt })),
    sweep(buildQuery(db, 'expiredPasskeyChallenges', { expiresAt })),
    sweep(buildQuery(db, 'expiredRateLimits', { expiresAt })),
  ]);
}
