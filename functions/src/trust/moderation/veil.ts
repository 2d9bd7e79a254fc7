import type { Transaction } from 'firebase-admin/firestore';

import type { Message } from '@/domain/chat/conversation';
import type { Comment } from '@/domain/feed/comment';
import type { ReportTarget } from '@/domain/social/report';
import { MINUTE_MS } from '@/domain/time';

import { type AccessDocument, collection, readAll } from '../../core/documents';
import type { Server } from '../../core/services';
import { queue } from '../../errands/errand';
import { NOT_LIVE, takeOffMap } from '../../live/appearances';
import { targetRef, withheldRef } from '../../social/targets';
import { evidenceIn } from './evidence';
import { setWithheld } from './withholding';

/** By then every call that began before the rider was hidden has ended. */
const SECOND_LOOK_MS = 3 * MINUTE_MS;

function setStatus(
  server: Server,
  transaction: Transaction,
  riderId: string,
  access: AccessDocument,
  status: 'active' | 'hidden',
): void {
  const { db, clock } = server;
  if (access.status === status) return;
  takeOffMap(db, transaction, access.liveId);
  transaction
    .update(collection(db, 'access').doc(riderId), { status, ...NOT_LIVE })
    .update(collection(db, 'users').doc(riderId), { status });

  const task = { riderId, step: 0, after: null };
  queue(server, transaction, 'veilRider', task);
  if (status === 'hidden')
    queue(server, transaction, 'veilRider', task, clock.now() + SECOND_LOOK_MS);
  queue(server, transaction, 'rebuildWorld', { userId: riderId, after: null });
}

/**
 * Takes a target out of sight or brings it back. Content is out of sight while either it or its
 * owner is hidden, so restoring a rider restores nothing that was hidden for its own sake. It reads
 * before it writes.
 */
export async function veil(
  server: Server,
  transaction: Transaction,
  target: ReportTarget,
  isHiddenItself: boolean,
): Promise<void> {
  const { db } = server;
  const ref = targetRef(db, target);
  const [stored, withheld] = await readAll(transaction, ref, withheldRef(db, target));
  const evidence = stored && evidenceIn(target, withheld ?? stored);
  if (!evidence) return;

  const { targetType, targetId, ownerId } = evidence;
  const [access] = ownerId ? await readAll(transaction, collection(db, 'access').doc(ownerId)) : [];
  // The purge has the last word.
  if (access?.status === 'deleted') return;

  const hidden = isHiddenItself || access?.status === 'hidden';
  if (targetType === 'rider') {
    if (access)
      setStatus(server, transaction, targetId, access, isHiddenItself ? 'hidden' : 'active');
  } else if (targetType === 'comment' || targetType === 'message') {
    const listed = stored as Comment | Message;
    await setWithheld(server, transaction, { ...evidence, targetType }, listed, hidden);
  } else if (stored.hidden !== hidden) {
    transaction.update(ref, { hidden });
  }
}
