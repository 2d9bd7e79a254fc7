import type { Query } from 'firebase-admin/firestore';

import type { LatLng } from '@/domain/geo/point';
import { openAround, type Secrets } from '@/domain/privacy/zones';
import { startCellOf } from '@/domain/routes/route';
import { sharedTrack, type Track } from '@/domain/routes/track';

import { buildQuery } from '../core/buildQuery';
import { pageOf } from '../core/pages';
import type { Runner, Tasks } from '../errands/errand';
import { rebuildWorld } from '../world/exploring';
import { readSecrets } from './secrets';

const HOLDERS = ['postsCutFor', 'routesCutFor', 'sharedRoutesCutFor'] as const;
const PAGE_SIZE = 100;

interface Holder {
  readonly track?: Track | null;
  readonly openAround?: LatLng | null;
  readonly geohash?: string | null;
}

function changesTo(holder: Holder | undefined, riderId: string, secrets: Secrets): Holder | null {
  if (!holder?.track) return null;
  const track = sharedTrack(holder.track, riderId, openAround(secrets, holder.openAround ?? null));
  if (track === holder.track) return null;
  return holder.geohash ? { track, geohash: startCellOf(track) } : { track };
}

/** Cuts all that a rider has shared by their secrets of today: lines, copies that others saved, and cells. */
export const recutLines: Runner<'recutLines'> = async (server, { riderId }) => {
  const { db } = server;
  const secrets = await db.runTransaction((transaction) => readSecrets(db, transaction, riderId));

  async function recut(query: Query<Holder>, after: string | null): Promise<void> {
    const { docs, next } = await pageOf(query, after, PAGE_SIZE);
    for (const { ref } of docs.filter((found) => changesTo(found.data(), riderId, secrets))) {
      // Read again, so that two cuts at once cannot undo each other.
      await db.runTransaction(async (transaction) => {
        const changes = changesTo((await transaction.get(ref)).data(), riderId, secrets);
        if (changes) transaction.update(ref, { ...changes });
      });
    }
    if (next) await recut(query, next);
  }

  await Promise.all(
    HOLDERS.map((name) => recut(buildQuery(db, name, { 'track.cutFor': riderId }), null)),
  );

  let tiles: Tasks['rebuildWorld'] | void = { userId: riderId, after: null };
  while (tiles) tiles = await rebuildWorld(server, tiles);
};
