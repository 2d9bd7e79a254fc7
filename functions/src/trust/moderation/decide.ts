import type { Transaction } from 'firebase-admin/firestore';

import { pathTo, type Section } from '@/domain/links';
import type { ReportTarget } from '@/domain/social/report';

import { buildQuery } from '../../core/buildQuery';
import type { Handler } from '../../core/callable';
import { collection, type Documents, PATIENT, readAll } from '../../core/documents';
import { refusal } from '../../core/refusal';
import type { Server } from '../../core/services';
import { queue } from '../../errands/errand';
import { readEvidence } from './evidence';
import { readCase } from './fileReport';
import { requireModerator } from './role';
import { veil } from './veil';

/** The targets that notifications link to, and quote. */
const ANNOUNCED: Partial<Record<ReportTarget['targetType'], Section>> = {
  post: 'posts',
  meetup: 'meetups',
  clan: 'clans',
};

/** Carries a decision out, closes the open reports and logs it, all or nothing. */
async function decide(
  server: Server,
  transaction: Transaction,
  before: Documents['cases'],
  ruling: Pick<Documents['decisions'], 'moderatorId' | 'decision' | 'note'>,
): Promise<null> {
  const { db, clock } = server;
  const { id: caseId, targetType, targetId, ownerId, droppedFiles } = before;
  if (ownerId === ruling.moderatorId) throw refusal('own_case');

  const isHidden = ruling.decision === 'dismiss' ? before.isHidden : ruling.decision === 'hide';
  const status = isHidden ? 'hidden' : 'closed';
  if (before.status === status) return null;

  const open = await transaction.get(
    buildQuery(db, 'reportsInStatus', { caseId, status: 'open' }).select(),
  );
  await veil(server, transaction, before, isHidden);

  const outcome = ruling.decision === 'hide' ? 'actioned' : 'dismissed';
  for (const { ref } of open.docs) transaction.update(ref, { status: outcome });

  const now = clock.now();
  const after = {
    ...before,
    status,
    isHidden,
    changedAt: now,
    heldFiles: [],
    droppedFiles: [],
  } as const;
  const entry = collection(db, 'decisions').doc();
  transaction
    .set(collection(db, 'cases').doc(caseId), after)
    .create(entry, { id: entry.id, caseId, targetType, ownerId, ...ruling, createdAt: now });

  const section = isHidden && ANNOUNCED[targetType];
  if (section) queue(server, transaction, 'retractNews', { link: pathTo(section, targetId) });
  if (droppedFiles.length > 0) queue(server, transaction, 'removeFiles', { urls: droppedFiles });
  return null;
}

export const decideCase: Handler<'decideCase'> = async (server, input, caller) => {
  const { caseId, reportCount, decision, note } = input;
  const moderatorId = await requireModerator(server, caller);

  return server.db.runTransaction(async (transaction) => {
    const [stored] = await readAll(transaction, collection(server.db, 'cases').doc(caseId));
    if (!stored) throw refusal('gone');
    if (decision !== 'hide' && stored.reportCount !== reportCount) throw refusal('case_changed');
    return decide(server, transaction, stored, { moderatorId, decision, note });
  }, PATIENT);
};

export const hideRider: Handler<'hideRider'> = async (server, { riderId, note }, caller) => {
  const { db } = server;
  const moderatorId = await requireModerator(server, caller);

  return db.runTransaction(async (transaction) => {
    const rider = await readEvidence(db, transaction, { targetType: 'rider', targetId: riderId });
    if (!rider) throw refusal('rider_unavailable');
    const stored = await readCase(server, transaction, rider);
    return decide(server, transaction, stored, { moderatorId, decision: 'hide', note });
  }, PATIENT);
};
