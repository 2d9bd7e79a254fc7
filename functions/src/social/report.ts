import type { Firestore } from 'firebase-admin/firestore';
import { hash } from 'node:crypto';

import type { Conversation } from '@/domain/chat/conversation';
import type { ReportTarget } from '@/domain/social/report';

import { spend } from '../core/allowances';
import type { Handler } from '../core/callable';
import { collection, PATIENT } from '../core/documents';
import { refusal } from '../core/refusal';
import { viewerOf } from '../core/viewer';
import { readEvidence } from '../trust/moderation/evidence';
import { fileReport } from '../trust/moderation/fileReport';
import { targetRef } from './targets';

/** A report shows a message to the moderators, so only those whom it was sent to can make one. */
async function isOutsider(db: Firestore, target: ReportTarget, uid: string): Promise<boolean> {
  const chatRef = targetRef(db, target).parent.parent;
  if (!chatRef) return false;
  const chat = (await chatRef.get()).data() as Conversation | undefined;
  return !chat || ![...chat.memberIds, ...chat.barredIds].includes(uid);
}

/** Asks nothing about blocks: a rider often blocks first and reports afterwards. */
export const report: Handler<'report'> = async (server, input, caller) => {
  const { db } = server;
  const { targetType, targetId, reason, note } = input;
  const { uid: reporterId } = await viewerOf(db, caller);
  if (targetId === reporterId) throw refusal('invalid_input', 'A rider cannot report themselves');
  await spend(server, [{ limit: 'reportsPerRider', holder: reporterId }]);
  if (await isOutsider(db, input, reporterId)) throw refusal('gone');

  // A report is named after what it says, so that a retry finds it.
  const name = hash('sha256', JSON.stringify([reporterId, targetType, targetId, reason, note]));

  await db.runTransaction(async (transaction) => {
    const evidence = await readEvidence(db, transaction, input);
    if (!evidence) throw refusal(targetType === 'rider' ? 'rider_unavailable' : 'gone');

    // The same words after a moderator has closed the report are about something new.
    for (let round = 1; ; round++) {
      const ref = collection(db, 'reports').doc(`${name}-${round}`);
      const earlier = (await transaction.get(ref)).data();
      if (!earlier)
        await fileReport(server, transaction, ref, { ...evidence, reporterId, reason, note });
      if (!earlier || earlier.status === 'open') return;
    }
  }, PATIENT);
  return null;
};
