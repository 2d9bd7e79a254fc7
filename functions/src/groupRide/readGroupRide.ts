import type { DocumentSnapshot } from 'firebase-admin/firestore';

import { advance, type Group, isCurrent, NO_GROUP } from '@/domain/groupRide/group';
import { isStanding, ridersOf } from '@/domain/groupRide/summary';
import { toSighting } from '@/domain/live/sighting';
import type { Meetup } from '@/domain/meetups/meetup';
import type { RiderStatus } from '@/domain/rider/rider';

import { buildQuery } from '../core/buildQuery';
import type { Handler } from '../core/callable';
import { collection } from '../core/documents';
import type { Server } from '../core/services';
import { unlessChanged } from '../core/unchanged';
import { hasNoBlockWith } from '../social/blockers';
import { keyOf, openStored, requireAttending } from './attendance';
import type { GroupRideDocument } from './documents';

const NOT_ACTIVE: RiderStatus[] = ['hidden', 'deleted'];

/** The ids of the active attendees, by key. */
type Roll = ReadonlyMap<string, string>;

async function readRoll(server: Server, meetup: Meetup): Promise<Roll> {
  const wanted = { meetupIds: meetup.id, status: NOT_ACTIVE };
  const { docs } = await buildQuery(server.db, 'attendeesByStatus', wanted).select().get();
  const active = meetup.attendeeIds.filter((uid) => !docs.some(({ id }) => id === uid));
  return new Map(active.map((uid) => [keyOf(server, meetup, uid), uid]));
}

async function summarise(server: Server, meetup: Meetup, roll: Roll, last: Group): Promise<Group> {
  const { db, clock } = server;
  const [found, route] = await Promise.all([
    buildQuery(db, 'groupPositions', { audienceId: meetup.id }).get(),
    meetup.routeId ? collection(db, 'sharedRoutes').doc(meetup.routeId).get() : null,
  ]);
  const positions = found.docs.flatMap((stored) => {
    const position = stored.data();
    const { riderId, ...seen } = toSighting(position, position.updatedAt.toMillis());
    const key = keyOf(server, meetup, riderId);
    // Phones make ids, so a clan can have a meetup's.
    return position.audience === 'meetup' && roll.has(key) ? [[key, seen] as const] : [];
  });
  const shared = route?.data();
  const plan = {
    ...meetup,
    line: shared && !shared.hidden ? shared.track.line : [],
    organiserKey: keyOf(server, meetup, meetup.organiserId),
  };
  const members = last.members.filter(({ key }) => roll.has(key));
  const group = advance({ ...last, members }, plan, new Map(positions), clock.now());
  return { ...group, positions: found.size };
}

/** Takes no lock: of those who summarise at once, the first to write wins and nobody tries again. */
async function renew(
  server: Server,
  meetup: Meetup,
  roll: Roll,
  stored: DocumentSnapshot<GroupRideDocument>,
): Promise<Group> {
  const { routeId } = meetup;
  const before = stored.data() ?? {};
  const last = (before.routeId === routeId && before.group) || NO_GROUP;
  const group = await summarise(server, meetup, roll, last);
  const signals = Object.fromEntries(
    Object.entries(before.signals ?? {}).filter(
      ([key, signal]) => roll.has(key) && isStanding(signal, group.at),
    ),
  );
  const unchanged = { lastUpdateTime: stored.updateTime };
  if (await unlessChanged(stored.ref.update({ routeId, group, signals }, unchanged))) return group;

  // The winner's verdicts are the ones that last, so an alert from any other might be taken back.
  const winner = (await stored.ref.get()).data()?.group;
  return winner && isCurrent(winner, group.positions, group.at) ? winner : group;
}

/** The group comes from the cache. Who is in it, and whom the caller may see, never does. */
export const readGroupRide: Handler<'readGroupRide'> = async (server, { meetupId }, caller) => {
  const { db, clock } = server;
  const { viewer, meetup } = await requireAttending(server, meetupId, caller);
  const { organiserId, place, routeId, startsAt } = meetup;
  const [stored, roll, positions] = await Promise.all([
    openStored(server, meetup),
    readRoll(server, meetup),
    buildQuery(db, 'groupPositions', { audienceId: meetupId }).count().get(),
  ]);

  const now = clock.now();
  const { group: cached = NO_GROUP, signals = {}, routeId: measuredOn } = stored.data() ?? {};
  const holds = measuredOn === routeId && isCurrent(cached, positions.data().count, now);
  const group = holds ? cached : await renew(server, meetup, roll, stored);

  const shown = await Promise.all(
    [...roll].map(async (entry) => ((await hasNoBlockWith(db, viewer, entry[1])) ? [entry] : [])),
  );
  const riders = ridersOf(group, signals, new Map(shown.flat()), now);
  return { organiserId, place, routeId, hasStarted: now >= startsAt, riders };
};
