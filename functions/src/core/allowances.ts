import { Timestamp } from 'firebase-admin/firestore';

import { FEEDBACK_LIMITS } from '@/domain/account/feedback';
import { RATE_LIMITS } from '@/domain/signIn/rateLimits';

import { SOCIAL_RATE_LIMITS } from '../social/limits';
import { collection, readAll } from './documents';
import { keyedHash } from './keyedHash';
import { refusal } from './refusal';
import type { Server } from './services';

const LIMITS = {
  ...RATE_LIMITS,
  ...SOCIAL_RATE_LIMITS,
  feedbackPerRider: FEEDBACK_LIMITS.perRider,
};

export interface Allowance {
  readonly limit: keyof typeof LIMITS;
  /** The e-mail address, network or rider that is being counted. */
  readonly holder: string;
}

const counterOf = (server: Server, { limit, holder }: Allowance) =>
  collection(server.db, 'rateLimits').doc(keyedHash(server, limit, holder));

/** Takes one from each allowance, or refuses and takes none. A window opens at its first use. */
export async function spend(server: Server, allowances: readonly Allowance[]): Promise<void> {
  const now = server.clock.now();
  const counters = allowances.map((one) => ({
    ref: counterOf(server, one),
    ...LIMITS[one.limit],
  }));
  await server.db.runTransaction(async (transaction) => {
    const counts = await readAll(transaction, ...counters.map(({ ref }) => ref));
    for (const [index, { ref, most, windowMs }] of counters.entries()) {
      const stored = counts[index];
      const { used, expiresAt } =
        stored && stored.expiresAt.toMillis() > now
          ? stored
          : { used: 0, expiresAt: Timestamp.fromMillis(now + windowMs) };
      if (used >= most) throw refusal('rate_limited');
      transaction.set(ref, { used: used + 1, expiresAt });
    }
  });
}

export async function refund(server: Server, allowance: Allowance): Promise<void> {
  const counter = counterOf(server, allowance);
  await server.db.runTransaction(async (transaction) => {
    const used = (await transaction.get(counter)).data()?.used ?? 0;
    if (used > 0) transaction.update(counter, { used: used - 1 });
  });
}
