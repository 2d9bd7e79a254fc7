import type { Transaction } from 'firebase-admin/firestore';

import { pathTo } from '@/domain/links';
import type { BadgeCode } from '@/domain/rider/badges';

import { collection } from '../core/documents';
import type { Server } from '../core/services';
import type { Actor } from '../core/viewer';
import { notify } from '../inbox/notify';

/** Awards those of the badges that the rider lacks. The transaction must have read the profile. */
export function award(
  server: Server,
  transaction: Transaction,
  { uid, profile: { badges = [] } }: Pick<Actor, 'uid' | 'profile'>,
  codes: readonly BadgeCode[],
): void {
  const fresh = codes.filter((code) => !badges.some((badge) => badge.code === code));
  if (fresh.length === 0) return;

  const earned = fresh.map((code) => ({ code, earnedAt: server.clock.now() }));
  transaction.update(collection(server.db, 'users').doc(uid), { badges: [...badges, ...earned] });
  for (const code of fresh) {
    notify(server, transaction, uid, {
      id: `badge-${code}`,
      kind: 'badge',
      link: pathTo('riders', uid),
      detail: code,
    });
  }
}
