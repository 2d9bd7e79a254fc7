import { bunchesOf, least, type Spot } from './bunches';
import { GROUP_LIMITS } from './limits';
import { hasReached, type Member } from './member';
import type { Stretch } from './place';

type Placed = Spot & { readonly member: Member };

interface Circumstances {
  /** Otherwise distances are as the crow flies, and every direction is behind. */
  readonly byRoute: boolean;
  readonly organiserKey: string;
  readonly now: number;
}

const visibleOf = (bunch: readonly Placed[] = []): Member[] =>
  bunch.map(({ member }) => member).filter(({ seen }) => seen);

function stretchOf(members: readonly Member[]): Stretch | null {
  const places = members.map(({ alongM }) => alongM);
  return places.length > 0 ? { tailM: Math.min(...places), frontM: Math.max(...places) } : null;
}

/** Of two that are as large, the one in front, or without a route the organiser's. */
function largestOf(bunches: Placed[][], { byRoute, organiserKey }: Circumstances): Member[] {
  const visible = bunches.map(visibleOf);
  const most = Math.max(...visible.map(({ length }) => length));
  const largest = visible.filter(({ length }) => length === most);
  const claim = (bunch: Member[]): number =>
    byRoute ? (bunch[0]?.alongM ?? 0) : Number(bunch.some(({ key }) => key === organiserKey));
  return least(largest, (bunch) => -claim(bunch)) ?? [];
}

function behind(bunch: readonly Member[], byRoute: boolean): (member: Member) => boolean {
  const inside = new Set(bunch);
  const tailM = stretchOf(bunch)?.tailM ?? Infinity;
  return (member) => (byRoute ? member.alongM < tailM : !inside.has(member));
}

/** Drops whoever has been behind a break for long enough, and takes back whoever has closed it. */
export function judgeBreaks(
  members: readonly Member[],
  circumstances: Circumstances,
): { members: Member[]; stretch: Stretch | null } {
  const { byRoute, now } = circumstances;
  const counts = (member: Member): boolean => hasReached(member) && !(byRoute && member.isOffRoute);
  // Riders who are not visible stay in, so that a break which could hold one is no break.
  const placed = members.filter(counts).map((member) => ({
    ...(byRoute ? { x: member.alongM, y: 0 } : member.spot),
    doubtM: member.doubtM,
    member,
  }));
  const largest = largestOf(bunchesOf(placed, GROUP_LIMITS.breakM), circumstances);
  const isParted = behind(largest, byRoute);

  // Dropped riders are not back just because those ahead have gone out of sight.
  const closeBunches = bunchesOf(
    placed.filter(({ member }) => member.seen),
    GROUP_LIMITS.togetherM,
  ).filter((bunch) => bunch.some(({ member }) => member.standing === 'with' && !isParted(member)));
  const isStillOut = behind(largestOf(closeBunches, circumstances), byRoute);

  function judge(member: Member): Member {
    if (!member.seen || !counts(member)) return { ...member, partedAt: null };
    if (!isStillOut(member))
      return { ...member, standing: 'with', isOffRoute: false, partedAt: null };
    if (!isParted(member)) return { ...member, partedAt: null };
    const partedAt = member.partedAt ?? now;
    const hasLasted = now - partedAt >= GROUP_LIMITS.breakLastsMs;
    return { ...member, partedAt, standing: hasLasted ? 'dropped' : member.standing };
  }

  return { members: members.map(judge), stretch: stretchOf(largest) };
}
