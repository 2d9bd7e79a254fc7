import { collection } from '../core/documents';
import { keyedHash } from '../core/keyedHash';
import { endOfWindow, isWithinQuota, PACES } from '../core/paces';
import type { Server } from '../core/services';
import { errandOf } from '../errands/errand';

/**
 * For a switch of world sharing, which rules cannot pace. Past the pace, switches share one errand.
 * Waiting shows nothing, since the rule on shared cells reads the choice itself.
 */
export async function queueRebuild(server: Server, userId: string): Promise<void> {
  const errands = collection(server.db, 'errands');
  const task = { userId, after: null };
  if (await isWithinQuota(server, PACES.seldom, `${userId}/worldSharing`)) {
    await errands.add(errandOf(server, 'rebuildWorld', task));
    return;
  }
  const dueAt = endOfWindow(server, PACES.seldom.windowMs);
  const name = keyedHash(server, 'rebuildWorld', userId, String(dueAt));
  await errands.doc(name).set(errandOf(server, 'rebuildWorld', task, dueAt));
}
