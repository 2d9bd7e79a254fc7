import type { Firestore } from 'firebase-admin/firestore';

import type { Meetup } from '@/domain/meetups/meetup';

import type { Viewer } from '../core/viewer';
import { hasNoBlockWith } from '../social/blockers';

/**
 * A seat says where a rider will be and when, so only fellow attendees learn whose it is, and not
 * across a block. The organiser must be able to remove anyone.
 */
export async function shownTo(db: Firestore, viewer: Viewer, meetup: Meetup): Promise<Meetup> {
  const { organiserId, attendeeIds: all } = meetup;
  if (viewer.uid === organiserId) return meetup;

  const attends = all.includes(viewer.uid);
  const isNamed = await Promise.all(
    all.map(async (id) => id === organiserId || (attends && hasNoBlockWith(db, viewer, id))),
  );
  const attendeeIds = all.filter((_, index) => isNamed[index]);
  const unnamedSeats = all.length - attendeeIds.length;
  return unnamedSeats > 0 ? { ...meetup, attendeeIds, unnamedSeats } : meetup;
}
