import { LIVE_LIMITS } from '@/domain/live/limits';
import { toSighting } from '@/domain/live/sighting';

import type { Handler } from '../core/callable';
import { type AccessDocument, collection, type Documents } from '../core/documents';
import { viewerOf } from '../core/viewer';
import { hasNoBlockWith } from '../social/blockers';

function isInAudience(
  { userId, audience, audienceId }: Documents['livePositions'],
  { friends, clanId, meetupIds }: AccessDocument,
): boolean {
  switch (audience) {
    case 'everyone':
      return true;
    case 'friends':
      return friends.includes(userId);
    case 'clan':
      return audienceId !== null && audienceId === clanId;
    case 'meetup':
      return audienceId !== null && meetupIds.includes(audienceId);
  }
}

/**
 * The rule on `livePositions`, for many at once: one request and one look-up, where single gets
 * take one of each for every rider. A test holds the two against each other.
 */
export const readPositions: Handler<'readPositions'> = async (
  { db, clock },
  { liveIds },
  caller,
) => {
  const { uid, access } = await viewerOf(db, caller);
  const found = await db.getAll(...liveIds.map((id) => collection(db, 'livePositions').doc(id)));

  const shown = await Promise.all(
    found.map(async (stored) => {
      const position = stored.data() as Documents['livePositions'] | undefined;
      if (!position) return [];
      const seenAt = position.updatedAt.toMillis();
      const isShown =
        clock.now() - seenAt < LIVE_LIMITS.goneAfterMs &&
        (position.userId === uid || isInAudience(position, access)) &&
        (await hasNoBlockWith(db, { uid, access }, position.userId));
      return isShown ? [{ liveId: stored.id, sighting: toSighting(position, seenAt) }] : [];
    }),
  );
  return { shown: shown.flat() };
};
