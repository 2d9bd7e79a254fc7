import { FieldValue, Timestamp } from 'firebase-admin/firestore';

import { HOUR_MS, MINUTE_MS } from '@/domain/time';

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

/** For one rider and one callable that has no pace, on one instance. */
export const MOST_CALLS_A_MINUTE = 600;

export const endOfWindow = ({ clock }: Server, windowMs: number): number =>
  (Math.floor(clock.now() / windowMs) + 1) * windowMs;

interface Use {
  readonly amount?: number;
  /** Uses with the same receipt count once in a window. */
  readonly receipt?: string;
}

/**
 * Counts a use if there is room for it. There is no transaction, in which a rider's parallel calls
 * would abort each other, so those in flight at the limit all pass.
 */
export async function isWithinQuota(
  server: Server,
  { most, windowMs }: { most: number; windowMs: number },
  holder: string,
  { amount = 1, receipt }: Use = {},
): Promise<boolean> {
  const endsAt = endOfWindow(server, windowMs);
  const refOf = (...more: string[]) =>
    collection(server.db, 'rateLimits').doc(keyedHash(server, holder, String(endsAt), ...more));
  if (receipt && (await refOf(receipt).get()).exists) return true;
  if (((await refOf().get()).data()?.used ?? 0) + amount > most) return false;

  const expiresAt = Timestamp.fromMillis(endsAt);
  await refOf().set({ used: FieldValue.increment(amount), expiresAt }, { merge: true });
  if (receipt) await refOf(receipt).set({ used: amount, expiresAt });
  return true;
}

let recent = { minute: 0, calls: new Map<string, number>() };

/** Counts in memory, since a stored count would cost more than many of the reads that it guards. */
function isWithinMinute({ clock }: Server, holder: string): boolean {
  const minute = Math.floor(clock.now() / MINUTE_MS);
  if (minute !== recent.minute) recent = { minute, calls: new Map() };
  const calls = (recent.calls.get(holder) ?? 0) + 1;
  recent.calls.set(holder, calls);
  return calls <= MOST_CALLS_A_MINUTE;
}

/** Counts a call, or refuses it. */
export async function keepPace(
  server: Server,
  pace: Pace | 'unpaced',
  holder: string,
): Promise<void> {
  const hasRoom =
    pace === 'unpaced'
      ? isWithinMinute(server, holder)
      : await isWithinQuota(server, PACES[pace], holder);
  if (!hasRoom) throw refusal('rate_limited');
}
