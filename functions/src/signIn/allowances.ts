import { Timestamp } from 'firebase-admin/firestore';

import { RATE_LIMITS, type RateLimitName } from '@/domain/signIn/rateLimits';

import { collection, readAll } from '../core/documents';
import { refusal } from '../core/refusal';
import type { Server } from '../core/services';
import { keyedHash } from './keyedHash';

export interface Allowance {
  readonly limit: RateLimitName;
  /** The e-mail address or network that is being counted. */
  readonly holder: string;
}

const counterOf = (server: Server, { limit, holder }: Allowance) =>
  collection(server.db, 'rateLimits').doc(keyedHash(server, limit, holder));

/** Takes one from each allowance, or refuses and takes none. A window opens at its first use. */
export async function spend(server: Server, allowances: readonly Allowance[]): Promise<void> {
  const now = server.clock.now();
  const counters = allowances.map((one) => ({
    ref: counterOf(server, one),
    ...RATE_LIMITS[one.limit],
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
