import type { Transaction } from 'firebase-admin/firestore';

import type { LatLng } from '@/domain/geo/point';
import { circlesToAdd } from '@/domain/privacy/hiddenEnds';
import { keptOpenAround, openAround } from '@/domain/privacy/zones';
import type { Route, TrackSource } from '@/domain/routes/route';
import { sharedTrack, type Track, trackOf } from '@/domain/routes/track';

import { collection, ownedRef } from '../core/documents';
import { refusal } from '../core/refusal';
import type { Server } from '../core/services';
import type { Viewer } from '../core/viewer';
import { mayRead } from '../feed/audience';
import { randomFraction, readSecrets, storeCircles } from '../privacy/secrets';
import { hasNoBlockWith } from '../social/blockers';

export type Found = Pick<Route, 'track' | 'authorId' | 'shareable'> &
  Partial<Pick<Route, 'name' | 'city' | 'openAround'>>;

async function find(
  { db }: Server,
  transaction: Transaction,
  viewer: Viewer,
  { kind, id }: TrackSource,
): Promise<Found | undefined> {
  switch (kind) {
    case 'ride': {
      const ride = (await transaction.get(ownedRef(db, 'rides', viewer.uid, id))).data();
      if (ride?.status !== 'finished') return undefined;
      return { track: trackOf(ride), authorId: viewer.uid, shareable: true };
    }
    case 'route':
      return (await transaction.get(ownedRef(db, 'routes', viewer.uid, id))).data();
    case 'post': {
      const post = (await transaction.get(collection(db, 'posts').doc(id))).data();
      if (!post?.track?.cutFor || !(await mayRead(db, viewer, post))) return undefined;
      const authorId = post.track.cutFor;
      const shareable = post.audience === 'everyone' || authorId === viewer.uid;
      return { track: post.track, authorId, shareable, name: post.routeName ?? undefined };
    }
    case 'sharedRoute': {
      const route = (await transaction.get(collection(db, 'sharedRoutes').doc(id))).data();
      const isShown = route && !route.hidden && (await hasNoBlockWith(db, viewer, route.userId));
      return isShown ? { ...route, shareable: route.geohash !== null } : undefined;
    }
  }
}

/** A copy that is made while `recutLines` is on its way would be missed, so it is cut here. */
async function upToDate({ db }: Server, transaction: Transaction, found: Found): Promise<Track> {
  const { track } = found;
  if (track.cutFor === null) return track;
  const secrets = await readSecrets(db, transaction, track.cutFor);
  return sharedTrack(track, track.cutFor, keptOpenAround(secrets, found.openAround));
}

export const findSource: typeof find = async (server, transaction, viewer, source) => {
  const found = await find(server, transaction, viewer, source);
  return found && { ...found, track: await upToDate(server, transaction, found) };
};

export async function readSource(...search: Parameters<typeof find>): Promise<Found> {
  const found = await findSource(...search);
  if (!found) throw refusal('gone');
  if (found.track.line.length === 0) throw refusal('nothing_visible');
  return found;
}

/**
 * Makes the shared line. It reads and then writes, so it must be a transaction's last read. The
 * phone sends its circles first; any end that they leave bare gets one here.
 */
export async function shareFound(
  server: Server,
  transaction: Transaction,
  uid: string,
  { track, shareable }: Found,
  meetingPoint: LatLng | null = null,
): Promise<Track> {
  if (!shareable) throw refusal('not_shareable');
  const known = await readSecrets(server.db, transaction, uid);
  const added = track.cutFor === null ? circlesToAdd(track.line, known, randomFraction) : [];
  const circles = storeCircles(server, transaction, uid, known.circles, added);
  const shared = sharedTrack(
    track,
    uid,
    openAround({ ...known, circles }, meetingPoint, track.line),
  );
  if (shared.line.length === 0) throw refusal('nothing_visible');
  return shared;
}
