import type { Transaction } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';

import { cityNameAt } from '@/domain/cities/cityList';
import { cellsToQuery } from '@/domain/geo/district';
import { type LatLng, metresBetween } from '@/domain/geo/point';
import { ROUTE_LIMITS, type SharedRoute, startCellOf, startOf } from '@/domain/routes/route';

import type { Handler } from '../core/callable';
import { collection } from '../core/documents';
import { filledPage, readerOf } from '../core/filledPage';
import type { Server } from '../core/services';
import { viewerOf } from '../core/viewer';
import { hasNoBlockWith } from '../social/blockers';
import { type Found, shareFound } from './sources';

interface Sharing {
  /** Anyone nearby can find it. Otherwise only those who are given its id. */
  readonly listed?: boolean;
  readonly meetingPoint?: LatLng;
  /** The id under which a moderator has hidden this route. It stays so until they restore it. */
  readonly hiddenAs?: string;
}

/** Returns the new shared route's id. It must be the transaction's last read. */
export async function shareRoute(
  server: Server,
  transaction: Transaction,
  userId: string,
  found: Found,
  { listed, meetingPoint, hiddenAs }: Sharing = {},
): Promise<SharedRoute['id']> {
  const track = await shareFound(server, transaction, userId, found, meetingPoint);
  const start = startOf(track);
  const id = hiddenAs ?? randomUUID();
  transaction.create(collection(server.db, 'sharedRoutes').doc(id), {
    id,
    userId,
    authorId: found.authorId,
    name: found.name ?? '',
    // The city of the true start could be a village.
    city: start ? cityNameAt(start) : '',
    track,
    geohash: listed ? startCellOf(track) : null,
    // Nobody opens another rider's circles.
    openAround: meetingPoint && track.cutFor === userId ? meetingPoint : null,
    hidden: hiddenAs !== undefined,
    createdAt: server.clock.now(),
  });
  return id;
}

export const findRoutes: Handler<'findRoutes'> = async ({ db }, { near, after }, caller) => {
  const viewer = await viewerOf(db, caller);
  const geohash = cellsToQuery(near, ROUTE_LIMITS.nearbyM);
  return filledPage(
    readerOf(db, 'publicRoutes', { geohash, hidden: false }),
    after,
    async (route) => {
      const isNear = metresBetween(near, startOf(route.track) ?? near) <= ROUTE_LIMITS.nearbyM;
      return (
        isNear &&
        (await hasNoBlockWith(db, viewer, route.userId)) &&
        hasNoBlockWith(db, viewer, route.authorId)
      );
    },
  );
};
