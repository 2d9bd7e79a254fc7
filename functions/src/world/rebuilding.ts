import type { Firestore } from 'firebase-admin/firestore';

import type { Disc } from '@/domain/geo/disc';
import { UNEXPLORED } from '@/domain/world/overview';
import { tilesSwayedBy } from '@/domain/world/secrecy';
import { unpackCells } from '@/domain/world/tiles';

import { buildQuery } from '../core/buildQuery';
import { collection, ownedRef, PATIENT, readAll } from '../core/documents';
import { pageOf } from '../core/pages';
import type { Runner } from '../errands/errand';
import { openAtlas, storeAtlas } from './atlas';

const TILES_AT_ONCE = 5;

async function rebuildTiles(db: Firestore, userId: string, names: string[]): Promise<void> {
  if (names.length === 0) return;
  const refs = names
    .slice(0, TILES_AT_ONCE)
    .map((tile) => ownedRef(db, 'worldTiles', userId, tile));
  await db.runTransaction(async (transaction) => {
    const atlas = await openAtlas(db, transaction, userId);
    const tiles = await readAll(transaction, ...refs);
    const sheets = tiles.flatMap((tile) => (tile ? { ...tile, cells: unpackCells(tile) } : []));
    if (atlas) storeAtlas(db, transaction, atlas, sheets);
  }, PATIENT);
  await rebuildTiles(db, userId, names.slice(TILES_AT_ONCE));
}

/** After a change to a rider's areas or circles. */
export async function rebuildTilesNear(
  db: Firestore,
  userId: string,
  changed: Disc,
): Promise<void> {
  const { own } = (await collection(db, 'worlds').doc(userId).get()).data() ?? UNEXPLORED;
  await rebuildTiles(db, userId, tilesSwayedBy(changed, own));
}

/** After a change to a rider's sharing or status. */
export const rebuildWorld: Runner<'rebuildWorld'> = async ({ db }, { userId, after }) => {
  const tiles = buildQuery(db, 'everyTileOfRider', { userId });
  const { docs, next } = await pageOf(tiles, after, TILES_AT_ONCE);
  await rebuildTiles(
    db,
    userId,
    docs.map((found) => found.data().tile),
  );
  return next ? { userId, after: next } : undefined;
};
