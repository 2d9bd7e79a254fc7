import type { Firestore } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';

import type { LatLng } from '@/domain/geo/point';
import { endOf, type Meetup } from '@/domain/meetups/meetup';
import { packFixes } from '@/domain/ride/packedFixes';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';

import { fixesAlong } from '../../city/pathFollower';
import type { RestAccount } from '../../riders/RestAccount';

const SCOUTING = { kind: 'ride', id: 'scouting' } as const;

/** The organiser rides the way, saves it as a route and holds a meetup on it that began minutes ago. */
export async function startMeetup(
  db: Firestore,
  organiser: RestAccount,
  way: readonly LatLng[],
  words: Pick<Meetup, 'title' | 'description'>,
): Promise<string> {
  const from = Date.now() - DAY_MS;
  const fixes = fixesAlong(way, 18, from);
  const legs = [{ from, to: fixes.at(-1)!.at }];
  await organiser.call('submitRide', { id: SCOUTING.id, legs, fixes: packFixes(fixes) });
  const { route } = await organiser.call('saveRoute', { from: SCOUTING, name: words.title });
  const id = randomUUID();
  const plan = { ...words, id, place: way[0]!, savedRouteId: route.id, capacity: 40 };
  await organiser.call('saveMeetup', { ...plan, startsAt: Date.now() + HOUR_MS });

  const startsAt = Date.now() - 10 * MINUTE_MS;
  await db
    .doc(`meetups/${id}`)
    .update({ startsAt, status: 'ongoing', nextStepAt: endOf({ startsAt }) });
  return id;
}
