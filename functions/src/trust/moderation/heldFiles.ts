import { FieldValue, type Firestore } from 'firebase-admin/firestore';

import { buildQuery } from '../../core/buildQuery';
import type { Server } from '../../core/services';
import { unlessChanged } from '../../core/unchanged';

const caseHolding = async (db: Firestore, url: string) =>
  (await buildQuery(db, 'casesHoldingFile', { heldFiles: url }).limit(1).get()).docs[0];

export const isHeld = async (db: Firestore, url: string): Promise<boolean> =>
  (await caseHolding(db, url)) !== undefined;

/** Deletes a file from the bucket, or leaves that to the decision on an open case that shows it. */
export async function removeUnlessHeld(server: Server, url: string): Promise<void> {
  const holder = await caseHolding(server.db, url);
  if (!holder) return server.vault.remove(url);

  const noted = { droppedFiles: FieldValue.arrayUnion(url) };
  const isNoted = await unlessChanged(
    holder.ref.update(noted, { lastUpdateTime: holder.updateTime }),
  );
  if (!isNoted) await removeUnlessHeld(server, url);
}
