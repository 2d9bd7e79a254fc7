import { isDeepStrictEqual } from 'node:util';

import { PAGE_SIZE } from '@/domain/page';
import { excerptOf } from '@/domain/text';
import { MODERATION_LIMITS, type ShownCase } from '@/domain/trust/moderation';

import { buildQuery } from '../../core/buildQuery';
import type { Handler } from '../../core/callable';
import type { Documents } from '../../core/documents';
import { filledPage, readerOf } from '../../core/filledPage';
import type { Server } from '../../core/services';
import { readEvidence } from './evidence';
import { emailsOf, namer } from './people';
import { requireModerator } from './role';

async function newestReports({ db }: Server, caseId: string, most: number) {
  const { docs } = await buildQuery(db, 'reportsOfCase', { caseId }).limit(most).get();
  return docs.map((report) => report.data());
}

async function show(
  server: Server,
  name: ReturnType<typeof namer>,
  { heldFiles, droppedFiles, ...stored }: Documents['cases'],
): Promise<ShownCase> {
  const [owner, evidence, reports] = await Promise.all([
    name(stored.ownerId),
    readEvidence(server.db, server.db, stored),
    newestReports(server, stored.id, MODERATION_LIMITS.mostReportsShown),
  ]);
  const current = evidence?.exhibit ?? null;
  const reported = reports.map(({ exhibit }) => exhibit);
  const earlier = reported.filter(
    (one, at) => ![current, ...reported.slice(0, at)].some((seen) => isDeepStrictEqual(seen, one)),
  );
  const shown = reports.map(async ({ id, reporterId, reason, note, status, createdAt }) => ({
    id,
    reporter: await name(reporterId),
    reason,
    note,
    isOpen: status === 'open',
    createdAt: createdAt.toMillis(),
  }));
  return { ...stored, owner, current, earlier, reports: await Promise.all(shown) };
}

/** Leaves out the moderator's own cases, which would tell them who has reported them. */
export const readCases: Handler<'readCases'> = async (server, { status, after }, caller) => {
  const moderatorId = await requireModerator(server, caller);
  const { rows, next } = await filledPage(
    readerOf(server.db, status === 'open' ? 'openCases' : 'decidedCases', { status }),
    after,
    async ({ ownerId }) => ownerId !== moderatorId,
  );
  const name = namer(server);
  return { rows: await Promise.all(rows.map((stored) => show(server, name, stored))), next };
};

export const readDecisions: Handler<'readDecisions'> = async (server, { after }, caller) => {
  await requireModerator(server, caller);
  const { rows, next } = await readerOf(server.db, 'decisions', {})(after, PAGE_SIZE);
  const emailOf = await emailsOf(
    server,
    rows.map(({ moderatorId }) => moderatorId),
  );
  const name = namer(server);

  const shown = rows.map(async ({ caseId, moderatorId, ownerId, ...entry }) => {
    const [owner, [report]] = await Promise.all([name(ownerId), newestReports(server, caseId, 1)]);
    const excerpt = report ? excerptOf(report.exhibit.title || report.exhibit.text) : '';
    return { ...entry, owner, excerpt, moderator: emailOf(moderatorId) };
  });
  return { rows: await Promise.all(shown), next };
};

export const readFeedback: Handler<'readFeedback'> = async (server, { after }, caller) => {
  await requireModerator(server, caller);
  const { rows, next } = await readerOf(server.db, 'feedback', {})(after, PAGE_SIZE);
  const emailOf = await emailsOf(
    server,
    rows.map(({ userId }) => userId),
  );
  const name = namer(server);

  const shown = rows.map(async ({ userId, ...feedback }) => ({
    ...feedback,
    sender: await name(userId),
    email: emailOf(userId),
  }));
  return { rows: await Promise.all(shown), next };
};
