import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { createHash } from 'node:crypto';

import type { Secrets } from '@/domain/privacy/zones';
import { boxAround } from '@/domain/world/box';
import { type Cell, cellIdOf } from '@/domain/world/cells';
import { type Overview, OVERVIEW, UNEXPLORED } from '@/domain/world/overview';
import { isWithheld, touches } from '@/domain/world/secrecy';
import { packCells, placeInTile, unpackCells, type VisitedCell } from '@/domain/world/tiles';

import { collection, type Documents, ownedRef, readAll } from '../core/documents';
import type { Actor } from '../core/viewer';
import { readSecrets } from '../privacy/secrets';

/** All that decides how a rider's tiles are written. */
export interface Atlas extends Pick<Actor, 'uid' | 'profile'> {
  readonly world: Documents['worlds'];
  readonly secrets: Secrets;
  readonly isShared: boolean;
}

/** A tile's cells as they are to be, and its private cells as they were stored. */
export interface Sheet extends Pick<Documents['worldTiles'], 'tile' | 'privateCells'> {
  readonly cells: readonly VisitedCell[];
}

const STAMP_LENGTH = 8;

/** Null for a rider who has deleted their account. */
export async function openAtlas(
  db: Firestore,
  transaction: Transaction,
  uid: string,
): Promise<Atlas | null> {
  const [profile, preferences, world = UNEXPLORED] = await readAll(
    transaction,
    collection(db, 'users').doc(uid),
    collection(db, 'preferences').doc(uid),
    collection(db, 'worlds').doc(uid),
  );
  if (!profile || !preferences || profile.status === 'deleted') return null;
  const isShared = profile.status === 'active' && preferences.worldSharing !== 'off';
  return { uid, profile, world, isShared, secrets: await readSecrets(db, transaction, uid) };
}

/** Sorted by name, which says nothing of the order in which the tiles were found. */
function withTile(overview: Overview, tile: string, cells: readonly VisitedCell[]): Overview {
  const others = overview.filter((entry) => entry.tile !== tile);
  if (cells.length === 0) return others;
  const hash = createHash('sha256').update(packCells(cells)).digest('base64url');
  const entry = { tile, count: cells.length, stamp: hash.slice(0, STAMP_LENGTH) };
  return [...others, { ...entry, ...boxAround(cells) }].sort((a, b) => (a.tile < b.tile ? -1 : 1));
}

function markCells(
  db: Firestore,
  transaction: Transaction,
  userId: string,
  { tile, cells, privateCells }: Sheet,
  secret: readonly Cell[],
): void {
  const placesOf = (some: readonly Cell[]) => new Set(some.map(placeInTile));
  const [before, after] = [placesOf(unpackCells({ tile, cells: privateCells })), placesOf(secret)];
  for (const cell of cells) {
    const isPrivate = after.has(placeInTile(cell));
    if (isPrivate === before.has(placeInTile(cell))) continue;
    transaction.update(ownedRef(db, 'cells', userId, cellIdOf(cell)), { private: isPrivate });
  }
}

/** Writes tiles, their shared twins and both overviews, and marks cells whose privacy has changed. */
export function storeAtlas(
  db: Firestore,
  transaction: Transaction,
  { uid: userId, world, secrets, isShared }: Atlas,
  sheets: readonly Sheet[],
): void {
  const isPrivate = touches({ areas: secrets.areas, circles: [] });
  const isKept = isShared ? isWithheld(secrets, world.ends) : () => true;
  let { own, shared } = world;

  function share(tile: string, content: { cells: string } | { overview: Overview } | false): void {
    const ref = ownedRef(db, 'sharedTiles', userId, tile);
    if (content) transaction.set(ref, { userId, tile, ...content });
    else transaction.delete(ref);
  }

  for (const sheet of sheets) {
    const { tile, cells } = sheet;
    const secret = cells.filter(isPrivate);
    markCells(db, transaction, userId, sheet, secret);
    const packed = { cells: packCells(cells), privateCells: packCells(secret) };
    transaction.set(ownedRef(db, 'worldTiles', userId, tile), { userId, tile, ...packed });
    own = withTile(own, tile, cells);

    const shown = cells.filter((cell) => !isKept(cell)).map((cell) => ({ ...cell, visits: 1 }));
    share(tile, shown.length > 0 && { cells: packCells(shown) });
    shared = withTile(shared, tile, shown);
  }
  share(OVERVIEW, shared.length > 0 && { overview: shared });
  transaction.set(collection(db, 'worlds').doc(userId), { ...world, own, shared });
}
