import { FieldValue, Timestamp } from 'firebase-admin/firestore';

import { HOUR_MS } from '@/domain/time';

import { collection } from './documents';
import { keyedHash } from './keyedHash';
import { refusal } from './refusal';
import type { Server } from './services';

/** For one rider and one callable. Each is well above what a keen rider or a full outbox reaches. */
export const PACES = {
  seldom: { most: 120, windowMs: HOUR_MS },
  often: { most: 600, windowMs: HOUR_MS },
  constantly: { most: 3000, windowMs: HOUR_MS },
} as const;

export type Pace = keyof typeof PACES;

/**
 * Counts a call, or refuses it. There is no transaction, in which a rider's parallel calls would
 * abort each other, so those in flight at the limit all pass.
 */
export async function keepPace(server: Server, pace: Pace, holder: string): Promise<void> {
  const { most, windowMs } = PACES[pace];
  const endsAt = (Math.floor(server.clock.now() / windowMs) + 1) * windowMs;
  const name = keyedHash(server, pace, holder, String(endsAt));
  const counter = collection(server.db, 'rateLimits').doc(name);
  if (((await counter.get()).data()?.used ?? 0) >= most) throw refusal('rate_limited');

  const expiresAt = Timestamp.fromMillis(endsAt);
  await counter.set({ used: FieldValue.increment(1), expiresAt }, { merge: true });
}
