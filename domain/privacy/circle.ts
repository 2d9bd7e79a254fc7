import { bearingBetween, type LatLng, metresBetween, travel } from '../geo/point';
import { AREA_LIMITS } from './limits';

interface Circle {
  readonly centre: LatLng;
  /** How far it promises to reach around the place that it hides. It is drawn larger. */
  readonly radiusM: number;
}

/** How a circle's centre is moved off the place that it hides. */
export interface Shift {
  readonly bearing: number;
  readonly metres: number;
}

const OFF_CENTRE_M = { least: 125, most: 275 } as const;
const CORNERS = 48;
/**
 * The same for every shift, which would otherwise show in the size. The extra makes up for straight
 * edges between the corners, and for their rounding to a metre.
 */
const GROWTH_M = OFF_CENTRE_M.most + 5;

export function drawShift(random: () => number): Shift {
  const { least, most } = OFF_CENTRE_M;
  return { bearing: random() * 360, metres: least + random() * (most - least) };
}

/** A new centre leans toward a known one this near, since two on opposite sides frame the door. */
const LEAN = { withinM: 500, widestDeg: 30 } as const;

/**
 * Watchers can find a circle's centre from where a rider vanishes, so it must not be their door.
 * A known centre is kept while it is within reach, since each new one would narrow the search.
 */
export function centreToHide(
  place: LatLng,
  { bearing, metres }: Shift,
  known: readonly LatLng[],
  reachM: number = OFF_CENTRE_M.most,
): LatLng {
  const within = (mostM: number): LatLng | undefined =>
    known.find((centre) => metresBetween(centre, place) <= mostM);
  const near = within(LEAN.withinM);
  const leaning = near && bearingBetween(place, near) + (bearing / 180 - 1) * LEAN.widestDeg;
  return within(reachM) ?? travel(place, leaning ?? bearing, metres);
}

/** A ride's end and a tap on the map may be this far apart and mean the same door. */
const SAME_DOOR_M = 100;

/** Rather than give a door a second centre, a circle takes the next size, which holds all of this one. */
export function circleToHide(
  place: LatLng,
  radiusM: number,
  shift: Shift,
  known: readonly LatLng[],
): Circle {
  const centre = centreToHide(place, shift, known);
  const further = centreToHide(place, shift, known, OFF_CENTRE_M.most + SAME_DOOR_M);
  const larger = AREA_LIMITS.radiiM.find((other) => other > radiusM);
  return larger && !known.includes(centre) && known.includes(further)
    ? { centre: further, radiusM: larger }
    : { centre, radiusM };
}

/** However its centre falls, a circle ends within this of the place that it hides. */
export function furthestReachM(place: LatLng, radiusM: number, known: readonly LatLng[]): number {
  const circle = circleToHide(place, radiusM, { bearing: 0, metres: OFF_CENTRE_M.most }, known);
  return metresBetween(place, circle.centre) + circle.radiusM + GROWTH_M;
}

export function cornersOf({ centre, radiusM }: Circle): LatLng[] {
  return Array.from({ length: CORNERS }, (_, corner) =>
    travel(centre, (corner * 360) / CORNERS, radiusM + GROWTH_M),
  );
}

/** Undoes `cornersOf`. Null for a drawn area. */
export function circleOf(corners: readonly LatLng[]): Circle | null {
  const [north, south] = [corners[0], corners[CORNERS / 2]];
  if (corners.length !== CORNERS || !north || !south) return null;
  const reachM = metresBetween(north, south) / 2;
  const centre = travel(north, bearingBetween(north, south), reachM);
  return { centre, radiusM: Math.round((reachM - GROWTH_M) / 10) * 10 };
}
