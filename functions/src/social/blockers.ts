import type { Firestore } from 'firebase-admin/firestore';

import { type AccessDocument, ownedRef } from '../core/documents';
import type { Viewer } from '../core/viewer';
import { MOST_LISTED_BLOCKERS } from './limits';

type Blockers = Pick<AccessDocument, 'blockedBy' | 'unlistedBlockers'>;

export function withBlocker({ blockedBy, unlistedBlockers = 0 }: Blockers, id: string): Blockers {
  return blockedBy.length < MOST_LISTED_BLOCKERS
    ? { blockedBy: [...blockedBy, id] }
    : { blockedBy, unlistedBlockers: unlistedBlockers + 1 };
}

export function withoutBlocker(
  { blockedBy, unlistedBlockers = 0 }: Blockers,
  id: string,
): Blockers {
  return blockedBy.includes(id)
    ? { blockedBy: blockedBy.filter((blockerId) => blockerId !== id) }
    : { blockedBy, unlistedBlockers: Math.max(0, unlistedBlockers - 1) };
}

export function countBlocks({ blocking, blockedBy, unlistedBlockers = 0 }: AccessDocument): number {
  return blocking.length + blockedBy.length + unlistedBlockers;
}

/** The rules' `noBlockWith`, for the server. It costs a read only past the cap on `blockedBy`. */
export async function hasNoBlockWith(
  db: Firestore,
  { uid, access }: Viewer,
  otherId: string,
): Promise<boolean> {
  if (access.blocking.includes(otherId) || access.blockedBy.includes(otherId)) return false;
  return !access.unlistedBlockers || !(await ownedRef(db, 'blocks', otherId, uid).get()).exists;
}

export async function withoutBlocked<Row extends { readonly id: string }>(
  db: Firestore,
  viewer: Viewer,
  riders: readonly Row[],
): Promise<Row[]> {
  const isShown = await Promise.all(riders.map(({ id }) => hasNoBlockWith(db, viewer, id)));
  return riders.filter((_, index) => isShown[index]);
}
