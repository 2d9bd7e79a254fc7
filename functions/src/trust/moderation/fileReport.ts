import { type DocumentReference, Timestamp, type Transaction } from 'firebase-admin/firestore';

import { filesOf } from '@/domain/media/media';

import { type Documents, readAll } from '../../core/documents';
import type { Server } from '../../core/services';
import { caseRef } from '../../social/targets';
import type { Evidence } from '../documents';

type Report = Documents['reports'];

/** A target without a case gets one that is closed and has no reports. */
export async function readCase(
  { db }: Server,
  transaction: Transaction,
  { targetType, targetId, ownerId }: Evidence,
): Promise<Documents['cases']> {
  const ref = caseRef(db, { targetType, targetId });
  const [stored] = await readAll(transaction, ref);
  const untouched = { status: 'closed', isHidden: false, reportCount: 0, changedAt: 0 } as const;
  const files = { heldFiles: [], droppedFiles: [] };
  return { id: ref.id, targetType, targetId, ...untouched, ...files, ...stored, ownerId };
}

/** Stores a report and opens its target's case. It reads before it writes. */
export async function fileReport(
  server: Server,
  transaction: Transaction,
  ref: DocumentReference<Report>,
  report: Evidence & Pick<Report, 'reporterId' | 'reason' | 'note'>,
  now: number = server.clock.now(),
): Promise<void> {
  const before = await readCase(server, transaction, report);
  const createdAt = Timestamp.fromMillis(now);
  transaction.set(ref, { id: ref.id, caseId: before.id, ...report, status: 'open', createdAt });
  transaction.set(caseRef(server.db, report), {
    ...before,
    status: 'open',
    reportCount: before.reportCount + 1,
    changedAt: before.status === 'open' ? before.changedAt : now,
    heldFiles: [...new Set([...before.heldFiles, ...filesOf(report.exhibit.media)])],
  });
}
