import type { Firestore, Transaction } from 'firebase-admin/firestore';

import type { Secrets } from '@/domain/privacy/zones';
import { type Cell, cellIdOf } from '@/domain/world/cells';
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

const UNEXPLORED = { cellCount: 0, ends: '', exploredUntil: 0 } as const;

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

/** Writes a tile and its shared twin, and marks the cell documents whose privacy has changed. */
export function storeTile(
  db: Firestore,
  transaction: Transaction,
  { uid: userId, world, secrets, isShared }: Atlas,
  { tile, privateCells }: Pick<Documents['worldTiles'], 'tile' | 'privateCells'>,
  cells: readonly VisitedCell[],
): void {
  const secret = cells.filter(touches({ areas: secrets.areas, circles: [] }));
  const placesOf = (some: readonly Cell[]) => new Set(some.map(placeInTile));
  const [before, after] = [placesOf(unpackCells({ tile, cells: privateCells })), placesOf(secret)];
  for (const cell of cells) {
    const isPrivate = after.has(placeInTile(cell));
    if (isPrivate === before.has(placeInTile(cell))) continue;
    transaction.update(ownedRef(db, 'cells', userId, cellIdOf(cell)), { private: isPrivate });
  }
  const own = { userId, tile, cells: packCells(cells), privateCells: packCells(secret) };
  transaction.set(ownedRef(db, 'worldTiles', userId, tile), own);

  const isKept = isShared ? isWithheld(secrets, world.ends) : () => true;
  const shown = cells.filter((cell) => !isKept(cell)).map((cell) => ({ ...cell, visits: 1 }));
  const sharedRef = ownedRef(db, 'sharedTiles', userId, tile);
  if (shown.length > 0) transaction.set(sharedRef, { userId, tile, cells: packCells(shown) });
  else transaction.delete(sharedRef);
}
