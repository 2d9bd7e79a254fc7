import { Timestamp } from 'firebase-admin/firestore';
import { createHash } from 'node:crypto';

import { spend } from '../core/allowances';
import type { Handler } from '../core/callable';
import { requireActive, requireSignedIn } from '../core/caller';
import { collection } from '../core/documents';
import { refusal } from '../core/refusal';
import { targetRef } from './targets';

/** Asks nothing about blocks: a rider often blocks first and reports afterwards. */
export const report: Handler<'report'> = async (server, input, caller) => {
  const { db, clock } = server;
  const { targetType, targetId, reason, note } = input;
  const reporterId = requireSignedIn(caller);
  if (targetId === reporterId) throw refusal('invalid_input', 'A rider cannot report themselves');

  const [access, target] = await Promise.all([
    collection(db, 'access').doc(reporterId).get(),
    targetRef(db, input).get(),
  ]);
  requireActive(access.data());
  await spend(server, [{ limit: 'reportsPerRider', holder: reporterId }]);
  if (!target.exists) throw refusal(targetType === 'rider' ? 'rider_unavailable' : 'gone');

  // A report is named after what it says, so that a retry finds it.
  const name = createHash('sha256')
    .update(JSON.stringify([reporterId, targetType, targetId, reason, note]))
    .digest('hex');
  const createdAt = Timestamp.fromMillis(clock.now());

  await db.runTransaction(async (transaction) => {
    // The same words after a moderator has closed the report are about something new.
    for (let round = 1; ; round++) {
      const ref = collection(db, 'reports').doc(`${name}-${round}`);
      const earlier = (await transaction.get(ref)).data();
      if (!earlier) {
        transaction.create(ref, { id: ref.id, reporterId, ...input, status: 'open', createdAt });
      }
      if (!earlier || earlier.status === 'open') return;
    }
  });
  return null;
};
