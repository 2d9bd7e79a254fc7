import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { randomInt } from 'node:crypto';

import { centresOf, HIDDEN_END, type HiddenEnd } from '@/domain/privacy/hiddenEnds';
import type { Secrets } from '@/domain/privacy/zones';

import { buildQuery } from '../core/buildQuery';
import type { Handler } from '../core/callable';
import { collection } from '../core/documents';
import { refusal } from '../core/refusal';
import type { Server } from '../core/services';
import { viewerOf } from '../core/viewer';
import { queue } from '../errands/errand';

const RANDOM_STEPS = 2 ** 32;

export const randomFraction = (): number => randomInt(RANDOM_STEPS) / RANDOM_STEPS;

/** Inside a transaction, so that a new secret either cuts the line now or finds it afterwards. */
export async function readSecrets(
  db: Firestore,
  transaction: Transaction,
  userId: string,
): Promise<Secrets> {
  const [areas, ends] = await Promise.all([
    transaction.get(buildQuery(db, 'privateAreasOfRider', { userId })),
    transaction.get(collection(db, 'hiddenEnds').doc(userId)),
  ]);
  return { areas: areas.docs.map((area) => area.data()), circles: ends.data()?.circles ?? [] };
}

export function storeCircles(
  server: Server,
  transaction: Transaction,
  riderId: string,
  known: readonly HiddenEnd[],
  added: readonly HiddenEnd[],
): HiddenEnd[] {
  const circles = [...new Set([...known, ...added])];
  if (circles.length > HIDDEN_END.most) throw refusal('invalid_input', 'Too many hidden ends');
  if (circles.length > known.length) {
    transaction.set(collection(server.db, 'hiddenEnds').doc(riderId), { circles });
  }
  for (const centre of centresOf(circles.slice(known.length))) {
    const within = { centre, radiusM: HIDDEN_END.radiusM };
    queue(server, transaction, 'recutLines', { riderId, within });
  }
  return circles;
}

export const hideEnds: Handler<'hideEnds'> = async (server, { circles }, caller) => {
  const { db } = server;
  const { uid } = await viewerOf(db, caller);
  await db.runTransaction(async (transaction) => {
    const stored = await transaction.get(collection(db, 'hiddenEnds').doc(uid));
    storeCircles(server, transaction, uid, stored.data()?.circles ?? [], circles);
  });
  return null;
};
