import { bunchesOf, gapBetween, least } from './bunches';
import { GROUP_LIMITS } from './limits';
import { hasReached, type Member } from './member';

export const MEETING_POINT = { x: 0, y: 0 } as const;

const isAtMeetingPoint = ({ spot }: Member): boolean =>
  gapBetween(spot, MEETING_POINT) <= GROUP_LIMITS.atMeetingPointM;

/** A group that only thought of the app once it was under way is whoever rides together. */
function foundersAmong(visible: readonly Member[], hasStarted: boolean): Member[] {
  const waiting = visible.filter(isAtMeetingPoint);
  if (!hasStarted || waiting.length > 1) return waiting;
  const spots = visible.map((member) => ({ ...member.spot, member }));
  const largest = least(bunchesOf(spots, GROUP_LIMITS.togetherM), ({ length }) => -length) ?? [];
  return largest.length > 1 ? largest.map(({ member }) => member) : [];
}

/** Takes into the group whoever has now reached it. */
export function welcome(
  members: readonly Member[],
  { byRoute, hasStarted }: { readonly byRoute: boolean; readonly hasStarted: boolean },
): Member[] {
  const visible = members.filter(({ seen }) => seen);
  const riding = visible.filter(
    ({ standing, isOffRoute, partedAt }) => standing === 'with' && !isOffRoute && partedAt === null,
  );
  // The next street can be kilometres further along the route.
  const isBeside = (one: Member, other: Member): boolean =>
    gapBetween(one.spot, other.spot) <= GROUP_LIMITS.togetherM &&
    (!byRoute ||
      (one.offM <= GROUP_LIMITS.onRouteM &&
        Math.abs(one.alongM - other.alongM) <= GROUP_LIMITS.togetherM));
  const hasArrived = (member: Member): boolean =>
    !hasReached(member) &&
    ((!hasStarted && isAtMeetingPoint(member)) || riding.some((other) => isBeside(member, other)));

  const isFounded = members.some(({ standing }) => standing === 'with');
  const come = new Set(isFounded ? visible.filter(hasArrived) : foundersAmong(visible, hasStarted));
  return members.map((member) => (come.has(member) ? { ...member, standing: 'with' } : member));
}
