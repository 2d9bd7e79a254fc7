import { type LatLng, metresBetween, RADIANS_PER_DEGREE } from '../geo/point';
import type { Sighting } from '../live/sighting';
import { spotOf } from './course';
import { GROUP_LIMITS } from './limits';
import { hasReached } from './member';
import type { GroupRider, Summary } from './summary';

type Visible = GroupRider & { readonly sighting: Sighting };

export interface LineUp {
  /** The front first. */
  readonly order: readonly (GroupRider & { readonly behindM: number })[];
  readonly spreadM: number;
}

interface Way {
  readonly to: 'meetingPoint' | 'group';
  readonly metres: number;
  /** Null for a rider who is there. */
  readonly minutes: number | null;
}

/** Through a town, red lights included. */
const METRES_A_MINUTE = 280;
/** How much longer streets are than a straight line. */
const WINDING = 1.3;

const isVisible = (rider: GroupRider): rider is Visible => rider.sighting !== null;

/** Without a route, the front is the way that most riders are heading. */
function progressByHeading(riders: readonly Visible[], origin: LatLng): (rider: Visible) => number {
  const headings = riders.flatMap(({ sighting }) => sighting.heading ?? []);
  const total = (part: (radians: number) => number): number =>
    headings.reduce((sum, heading) => sum + part(heading * RADIANS_PER_DEGREE), 0);
  const ahead = Math.atan2(total(Math.sin), total(Math.cos));
  return ({ sighting }) => {
    const { x, y } = spotOf(origin, sighting.at);
    return x * Math.sin(ahead) + y * Math.cos(ahead);
  };
}

export function lineUpOf({ riders, place }: Summary): LineUp {
  const riding = riders.filter(isVisible).filter((rider) => hasReached(rider) && !rider.isOffRoute);
  const byHeading = progressByHeading(riding, place);
  const progressOf = (rider: Visible): number => rider.alongM ?? byHeading(rider);
  const frontM = Math.max(...riding.map(progressOf));
  const order = riding
    .map((rider) => ({ ...rider, behindM: frontM - progressOf(rider) }))
    .sort((a, b) => a.behindM - b.behindM);
  return { order, spreadM: order.at(-1)?.behindM ?? 0 };
}

function wayOf(to: Way['to'], metres: number, riddenM: number, thereM: number): Way {
  return { to, metres, minutes: metres <= thereM ? null : Math.ceil(riddenM / METRES_A_MINUTE) };
}

/** To the meeting point until the start, or until the group leaves it; then to where the group is now. */
export function wayFor(
  { riders, place, hasStarted }: Summary,
  viewerId: string,
  from: LatLng,
): Way {
  const { togetherM, atMeetingPointM } = GROUP_LIMITS;
  const group = riders
    .filter(isVisible)
    .filter(
      (rider) => rider.riderId !== viewerId && rider.standing === 'with' && !rider.isOffRoute,
    );
  const metresToGroup = (start: LatLng): number =>
    Math.min(...group.map(({ sighting }) => metresBetween(start, sighting.at)));

  if (group.length === 0 || (!hasStarted && metresToGroup(place) <= togetherM)) {
    const metres = metresBetween(from, place);
    return wayOf('meetingPoint', metres, metres * WINDING, atMeetingPointM);
  }
  const straightM = metresToGroup(from);
  const ownM = riders.find(({ riderId }) => riderId === viewerId)?.alongM ?? Infinity;
  const behindM = Math.min(...group.map(({ alongM }) => alongM ?? 0)) - ownM;
  return behindM > 0
    ? wayOf('group', behindM, behindM, togetherM)
    : wayOf('group', straightM, straightM * WINDING, togetherM);
}

/** Where the group is, or else where it will be. A latecomer across town must not shrink the view. */
export function placesToFrame({ riders, place }: Summary): LatLng[] {
  const group = riders.filter(isVisible).filter(hasReached);
  return group.length > 0 ? group.map(({ sighting }) => sighting.at) : [place];
}
