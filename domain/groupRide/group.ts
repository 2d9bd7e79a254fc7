import type { LatLng } from '../geo/point';
import { isQuiet } from '../live/sighting';
import { MEETING_POINT, welcome } from './arrivals';
import { judgeBreaks } from './breaks';
import { type Course, courseOf, isUncharted, spotOf } from './course';
import { GROUP_LIMITS } from './limits';
import { hasReached, type Member, type Seen } from './member';
import { placeOn, type Stretch } from './place';
import { carryAlong } from './unseen';

export interface Plan {
  readonly place: LatLng;
  readonly startsAt: number;
  /** Empty without a route. */
  readonly line: readonly string[];
  readonly organiserKey: string;
}

/** A group ride at one moment of the server's clock. */
export interface Group {
  readonly at: number;
  readonly members: readonly Member[];
  /** How many live positions it was made from. */
  readonly positions: number;
  /** False without a route, and while most of the group has left it. */
  readonly byRoute: boolean;
  /** The group rides its route from the end to the start. */
  readonly reversed: boolean;
  /** Where the largest bunch was last seen. */
  readonly stretch: Stretch | null;
}

export const NO_GROUP: Group = {
  at: 0,
  members: [],
  positions: 0,
  byRoute: false,
  reversed: false,
  stretch: null,
};

const NEWCOMER = { standing: 'arriving', isOffRoute: false, partedAt: null } as const;
const START: Stretch = { tailM: 0, frontM: 0 };

/** A rider who comes or goes ends a summary early, so that none shows a withdrawn position. */
export const isCurrent = (group: Group, positions: number, now: number): boolean =>
  now - group.at < GROUP_LIMITS.summaryLastsMs && positions === group.positions;

function holdsForMost(members: readonly Member[], holds: (member: Member) => boolean): boolean {
  const riding = members.filter((member) => member.seen && member.standing === 'with');
  return riding.filter(holds).length > riding.length / 2;
}

function meetingPointOn(course: Course): Stretch {
  const { alongM } = placeOn(
    course,
    { spot: MEETING_POINT, heading: null, speedKmh: 0 },
    null,
    START,
  );
  return { tailM: alongM, frontM: alongM };
}

/** The same group, measured from the other end of its route. */
function turnedRound(group: Group, { legs }: Course): Group {
  const lengthM = legs.reduce((sum, leg) => sum + leg.lengthM, 0);
  const { tailM, frontM } = group.stretch ?? START;
  return {
    ...group,
    reversed: !group.reversed,
    stretch: { tailM: lengthM - frontM, frontM: lengthM - tailM },
    members: group.members.map(({ lastSeen, ...member }) => ({
      ...member,
      alongM: lengthM - member.alongM,
      lastSeen: { ...lastSeen, alongM: lengthM - lastSeen.alongM },
      backM: 0,
    })),
  };
}

function withRouteJudged(course: Course, member: Member): Member {
  const { seen, spot, offM } = member;
  if (!seen || !hasReached(member)) return member;
  const isOffRoute = member.isOffRoute
    ? offM > GROUP_LIMITS.onRouteM
    : offM > GROUP_LIMITS.offRouteM && !isUncharted(course, spot, offM);
  return { ...member, isOffRoute };
}

/** The group as it stands now, given how it last stood and the live positions by key. */
export function advance(
  group: Group,
  plan: Plan,
  positions: ReadonlyMap<string, Seen>,
  now: number,
): Group {
  const course = courseOf(plan.line, plan.place, group.reversed);
  const hasTurned = holdsForMost(group.members, ({ backM }) => backM > GROUP_LIMITS.togetherM);
  if (course && hasTurned) return advance(turnedRound(group, course), plan, positions, now);

  const known = new Map(group.members.map((member) => [member.key, member]));
  const stretch = group.stretch ?? (course ? meetingPointOn(course) : START);

  function locate([key, seen]: [string, Seen]): Member {
    const before = known.get(key);
    // The way to the group says nothing about a rider's place on the route.
    const last = before && hasReached(before) ? { ...before.lastSeen, backM: before.backM } : null;
    const earlier = last && { alongM: last.alongM, agoMs: seen.seenAt - last.at };
    const spot = spotOf(plan.place, seen.at);
    // A rider who comes back into sight is looked for where they were thought to be.
    const likely =
      last && before?.seen === null
        ? { tailM: before.alongM, frontM: before.alongM + before.doubtM }
        : stretch;
    const { alongM, offM } = course
      ? placeOn(course, { ...seen, spot }, earlier, likely)
      : { alongM: 0, offM: 0 };
    const isOnRoute = last && offM <= GROUP_LIMITS.onRouteM;
    const backM = isOnRoute ? Math.max(0, last.backM + last.alongM - alongM) : 0;
    const lastSeen = { at: seen.seenAt, alongM };
    return { ...NEWCOMER, ...before, key, seen, spot, alongM, offM, backM, lastSeen, doubtM: 0 };
  }

  const visible = [...positions]
    .filter(([, seen]) => !isQuiet(now - seen.seenAt, true))
    .map(locate);
  const byRoute =
    course !== null && !holdsForMost(visible, ({ offM }) => offM > GROUP_LIMITS.onRouteM);
  const steps = visible.filter(hasReached).flatMap((to) => {
    const from = known.get(to.key);
    return from?.seen ? { from, to } : [];
  });
  const visibleKeys = new Set(visible.map(({ key }) => key));
  const unseen = group.members
    .filter(({ key }) => !visibleKeys.has(key))
    .filter(({ lastSeen }) => now - lastSeen.at < GROUP_LIMITS.forgottenAfterMs)
    .map((member) => carryAlong(member, steps, byRoute));

  const present = welcome([...visible, ...unseen], { byRoute, hasStarted: now >= plan.startsAt });
  const judged = judgeBreaks(
    byRoute ? present.map((member) => withRouteJudged(course, member)) : present,
    { byRoute, organiserKey: plan.organiserKey, now },
  );
  return {
    at: now,
    members: judged.members,
    positions: positions.size,
    byRoute,
    reversed: group.reversed,
    stretch: judged.stretch ?? group.stretch,
  };
}
