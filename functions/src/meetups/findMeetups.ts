import { cellsToQuery } from '@/domain/geo/district';
import { metresBetween } from '@/domain/geo/point';
import { MEETUP_LIMITS } from '@/domain/meetups/meetup';

import type { Handler } from '../core/callable';
import { filledPage, readerOf } from '../core/filledPage';
import { viewerOf } from '../core/viewer';
import { hasNoBlockWith } from '../social/blockers';

/** Soonest first, those under way included. */
export const findMeetups: Handler<'findMeetups'> = async ({ db }, { near, after }, caller) => {
  const viewer = await viewerOf(db, caller);
  const district = cellsToQuery(near, MEETUP_LIMITS.nearbyM);
  return filledPage(
    readerOf(db, 'nearbyMeetups', { district, hidden: false }),
    after,
    async ({ place, organiserId }) =>
      metresBetween(near, place) <= MEETUP_LIMITS.nearbyM &&
      hasNoBlockWith(db, viewer, organiserId),
  );
};
