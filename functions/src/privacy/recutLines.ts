import type { Firestore, Query } from 'firebase-admin/firestore';

import type { LatLng } from '@/domain/geo/point';
import { decodePath } from '@/domain/geo/polyline';
import { discAround } from '@/domain/geo/disc';
import { keptOpenAround, type Secrets } from '@/domain/privacy/zones';
import { startCellOf } from '@/domain/routes/route';
import { squaresNear } from '@/domain/routes/squares';
import { sharedTrack, type Track } from '@/domain/routes/track';

import { buildQuery } from '../core/buildQuery';
import type { Documents } from '../core/documents';
import { pageOf } from '../core/pages';
import type { Server } from '../core/services';
import type { Runner } from '../errands/errand';
import { rebuildTilesNear } from '../world/rebuilding';
import { readSecrets } from './secrets';

const HOLDERS = ['posts', 'routes', 'sharedRoutes'] as const;
const PAGE_SIZE = 100;

interface Holder {
  readonly id?: string;
  readonly track?: Track | null;
  readonly openAround?: LatLng | null;
  readonly geohash?: string | null;
}

function cutAgain(holder: Holder, riderId: string, secrets: Secrets): Holder | null {
  if (!holder.track) return null;
  const track = sharedTrack(holder.track, riderId, keptOpenAround(secrets, holder.openAround));
  if (track === holder.track) return null;
  return holder.geohash ? { track, geohash: startCellOf(track) } : { track };
}

async function changeAll(
  query: Query<Holder>,
  changesTo: (holder: Holder) => Holder | null,
  after: string | null = null,
): Promise<void> {
  const { docs, next } = await pageOf(query, after, PAGE_SIZE);
  for (const { ref } of docs.filter((found) => changesTo(found.data()))) {
    // Read again, so that two cuts at once cannot undo each other.
    await query.firestore.runTransaction(async (transaction) => {
      const changes = changesTo((await transaction.get(ref)).data() ?? {});
      if (changes) transaction.update(ref, { ...changes });
    });
  }
  if (next) await changeAll(query, changesTo, next);
}

const secretsOf = (db: Firestore, riderId: string): Promise<Secrets> =>
  db.runTransaction((transaction) => readSecrets(db, transaction, riderId));

/** Hides the end that a meetup's route showed: first on the route, so that no new copy has it. */
export const closeMeetupRoute: Runner<'closeMeetupRoute'> = async (
  { db },
  { riderId, routeId },
) => {
  const secrets = await secretsOf(db, riderId);
  for (const name of ['sharedRoutesCutFor', 'routesCutFor'] as const) {
    await changeAll(
      buildQuery(db, name, { 'track.cutFor': riderId }),
      ({ openAround, ...closed }) =>
        openAround && closed.id === routeId
          ? { ...cutAgain(closed, riderId, secrets), openAround: null }
          : null,
    );
  }
};

/** After a rider's secrets change within a disc: cuts their lines, others' copies, and cells. */
export const recutLines: Runner<'recutLines'> = async ({ db }, { riderId, within }) => {
  const secrets = await secretsOf(db, riderId);
  const [own, squares] = [{ 'track.cutFor': riderId }, squaresNear(within)];
  await Promise.all(
    HOLDERS.map((name) =>
      changeAll(
        squares
          ? buildQuery(db, `${name}CutNear`, { ...own, 'track.squares': squares })
          : buildQuery(db, `${name}CutFor`, own),
        (holder) => cutAgain(holder, riderId, secrets),
      ),
    ),
  );
  await rebuildTilesNear(db, riderId, within);
};

/** Where an area was, no line is restored, but cells are shared again. */
export async function followArea(
  server: Server,
  was?: Documents['privateAreas'],
  is?: Documents['privateAreas'],
): Promise<void> {
  if (is?.outline === was?.outline) return;
  for (const { userId, outline } of [is, was].filter((area) => area !== undefined)) {
    await recutLines(server, { riderId: userId, within: discAround(decodePath(outline)) });
  }
}
