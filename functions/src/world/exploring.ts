import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import { endsOf } from '@/domain/privacy/hiddenEnds';
import { BADGE_GOALS } from '@/domain/rider/badges';
import { cornerCellsOf } from '@/domain/world/box';
import { cellIdOf, cellsOn } from '@/domain/world/cells';
import { hiddenAround, withEnds } from '@/domain/world/secrecy';
import { placeInTile, tileOf, unpackCells } from '@/domain/world/tiles';

import type { Handler } from '../core/callable';
import { ownedRef, PATIENT, readAll } from '../core/documents';
import type { Server } from '../core/services';
import { viewerOf } from '../core/viewer';
import type { Runner } from '../errands/errand';
import { award } from '../riders/badges';
import { judgeUpload } from '../rides/submitRide';
import { type Atlas, openAtlas, type Sheet, storeAtlas } from './atlas';

/** Adds one visit to each cell on a line. It reads before it writes. */
async function explore(
  server: Server,
  transaction: Transaction,
  before: Atlas,
  line: readonly string[],
  at: number,
) {
  const { db } = server;
  const { uid: userId } = before;
  const visited = cellsOn(line);
  // What an end hides may reach into a tile that the line does not.
  const hidden = endsOf(line).map(hiddenAround).flatMap(cornerCellsOf);
  const tiles = [...new Set([...visited, ...hidden].map(tileOf))];
  if (tiles.length === 0) return;
  const stored = await readAll(
    transaction,
    ...tiles.map((tile) => ownedRef(db, 'worldTiles', userId, tile)),
  );
  const world = { ...before.world, ends: withEnds(before.world.ends, line) };
  const sheets: Sheet[] = [];

  for (const [index, tile] of tiles.entries()) {
    const known = stored[index] ?? { tile, cells: '', privateCells: '' };
    const cells = new Map(unpackCells(known).map((cell) => [placeInTile(cell), cell]));
    for (const cell of visited.filter((one) => tileOf(one) === tile)) {
      const visits = (cells.get(placeInTile(cell))?.visits ?? 0) + 1;
      const cellId = cellIdOf(cell);
      const first = visits === 1 && { userId, cellId, firstAt: at, private: false };
      transaction.set(
        ownedRef(db, 'cells', userId, cellId),
        { ...first, visits: FieldValue.increment(1) },
        { merge: true },
      );
      cells.set(placeInTile(cell), { ...cell, visits });
      if (first) world.cellCount++;
    }
    if (cells.size > 0) sheets.push({ ...known, cells: [...cells.values()] });
  }
  storeAtlas(db, transaction, { ...before, world }, sheets);
  if (world.cellCount >= BADGE_GOALS.cells) award(server, transaction, before, ['explorer']);
}

export const exploreRide: Runner<'exploreRide'> = (server, { userId, rideId }) =>
  server.db.runTransaction(async (transaction) => {
    const ref = ownedRef(server.db, 'rides', userId, rideId);
    const atlas = await openAtlas(server.db, transaction, userId);
    const [ride] = await readAll(transaction, ref);
    if (!atlas || ride?.status !== 'finished' || ride.explored) return;
    await explore(server, transaction, atlas, ride.line, ride.startedAt.toMillis());
    transaction.update(ref, { explored: true });
  }, PATIENT);

export const submitExploration: Handler<'submitExploration'> = async (server, upload, caller) => {
  const { db, clock } = server;
  const { uid } = await viewerOf(db, caller);
  const { outcome, line, startedAt, endedAt } = judgeUpload(upload, clock.now());
  if (outcome !== 'counted') return null;

  await db.runTransaction(async (transaction) => {
    const atlas = await openAtlas(db, transaction, uid);
    if (!atlas || endedAt <= atlas.world.exploredUntil) return;
    await explore(
      server,
      transaction,
      { ...atlas, world: { ...atlas.world, exploredUntil: endedAt } },
      line,
      startedAt,
    );
  }, PATIENT);
  return null;
};
