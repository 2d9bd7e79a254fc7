import { collection } from '../core/documents';
import type { Server } from '../core/services';
import { queue } from '../errands/errand';

/** A database without the number is in format 1. */
const FORMAT = 2;

/** Starts, once, the work that brings stored data up to this release's format. */
export async function migrate(server: Server): Promise<void> {
  const ref = collection(server.db, 'formats').doc('firestore');
  await server.db.runTransaction(async (transaction) => {
    if (((await transaction.get(ref)).data()?.version ?? 1) >= FORMAT) return;
    queue(server, transaction, 'creditOldRides', { after: null });
    queue(server, transaction, 'fileOldReports', { after: null });
    transaction.set(ref, { version: FORMAT });
  });
}
