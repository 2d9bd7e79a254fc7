import { buildQuery } from '../../core/buildQuery';
import { PATIENT, readAll } from '../../core/documents';
import { pageOf } from '../../core/pages';
import type { Runner } from '../../errands/errand';
import { readEvidence } from './evidence';
import { fileReport } from './fileReport';

const REPORTS_AT_ONCE = 50;

/** Brings the reports of format 1, which had no case and no exhibit, into format 2. */
export const fileOldReports: Runner<'fileOldReports'> = async (server, { after }) => {
  const { db } = server;
  const { docs, next } = await pageOf(buildQuery(db, 'everyReport', {}), after, REPORTS_AT_ONCE);
  for (const { ref } of docs.filter((found) => !found.data().caseId)) {
    await db.runTransaction(async (transaction) => {
      const [old] = await readAll(transaction, ref);
      const evidence = old && !old.caseId && (await readEvidence(db, transaction, old));
      if (!evidence) return;
      const { reporterId, reason, note, createdAt } = old;
      await fileReport(
        server,
        transaction,
        ref,
        { ...evidence, reporterId, reason, note },
        createdAt.toMillis(),
      );
    }, PATIENT);
  }
  return next ? { after: next } : undefined;
};
