import { cellsToQuery } from '@/domain/geo/district';
import { metresBetween } from '@/domain/geo/point';
import { MEETUP_LIMITS } from '@/domain/meetups/meetup';

import type { Handler } from '../core/callable';
import { collection } from '../core/documents';
import { filledPage, readerOf } from '../core/filledPage';
import { viewerOf } from '../core/viewer';
import { hasNoBlockWith } from '../social/blockers';
import { shownTo } from './shownTo';

/** Soonest first, those under way included. */
export const findMeetups: Handler<'findMeetups'> = async ({ db }, { near, after }, caller) => {
  const viewer = await viewerOf(db, caller);
  const district = cellsToQuery(near, MEETUP_LIMITS.nearbyM);
  const page = await filledPage(
    readerOf(db, 'nearbyMeetups', { district, hidden: false }),
    after,
    async ({ place, organiserId }) =>
      metresBetween(near, place) <= MEETUP_LIMITS.nearbyM &&
      hasNoBlockWith(db, viewer, organiserId),
  );
  return { ...page, rows: await Promise.all(page.rows.map((one) => shownTo(db, viewer, one))) };
};

/** For a rider without a seat, whom the rules don't let read the meetup itself. */
export const readMeetup: Handler<'readMeetup'> = async ({ db }, { id }, caller) => {
  const viewer = await viewerOf(db, caller);
  const meetup = (await collection(db, 'meetups').doc(id).get()).data();
  const isShown =
    meetup && !meetup.hidden && (await hasNoBlockWith(db, viewer, meetup.organiserId));
  return { meetup: isShown ? await shownTo(db, viewer, meetup) : null };
};
