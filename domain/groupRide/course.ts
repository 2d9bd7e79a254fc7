import { type LatLng, RADIANS_PER_DEGREE } from '../geo/point';
import { decodePath } from '../geo/polyline';
import { flatten } from '../privacy/outline';
import { gapBetween, type Spot } from './bunches';
import { GROUP_LIMITS } from './limits';

interface Leg {
  readonly from: Spot;
  /** One metre of the way. */
  readonly unit: Spot;
  readonly startM: number;
  readonly lengthM: number;
}

/** A meetup's route, measured out. What is cut from the line counts as a straight leg. */
export interface Course {
  readonly legs: readonly Leg[];
  /** Set if it ends where it starts, so that it can be ridden round and round. */
  readonly lapM: number | null;
  /** Where the line stops though the way may go on, since private parts are cut out. */
  readonly looseEnds: readonly Spot[];
}

/** One of the times that a course comes by a place. */
export interface Pass {
  readonly alongM: number;
  readonly offM: number;
  /** 1 if the rider heads the way of the course, -1 if against it. */
  readonly agreement: number;
}

/** Rounding and GPS together can bring a wrong street this much nearer than the right one. */
const BLUR_M = 90;
/** How far a route may run unseen from a loose end. */
const UNCHARTED_M = 1500;

export function spotOf(origin: LatLng, place: LatLng): Spot {
  const [x, y] = flatten(origin, place);
  return { x, y };
}

export function courseOf(line: readonly string[], origin: LatLng, reversed = false): Course | null {
  const paths = line.map((path) => decodePath(path).map((place) => spotOf(origin, place)));
  const corners = reversed ? paths.flat().reverse() : paths.flat();
  const [first, last] = [corners[0], corners.at(-1)];
  if (!first || !last) return null;
  const isClosed = gapBetween(first, last) <= GROUP_LIMITS.offRouteM;

  const legs: Leg[] = [];
  let [from, startM] = [first, 0];
  for (const to of isClosed ? [...corners, first] : corners) {
    const lengthM = gapBetween(from, to);
    if (lengthM === 0) continue;
    const unit = { x: (to.x - from.x) / lengthM, y: (to.y - from.y) / lengthM };
    legs.push({ from, unit, startM, lengthM });
    [from, startM] = [to, startM + lengthM];
  }
  if (legs.length === 0) return null;
  const ends = paths.flatMap((path) => [...path.slice(0, 1), ...path.slice(-1)]);
  return { legs, lapM: isClosed ? startM : null, looseEnds: isClosed ? ends.slice(1, -1) : ends };
}

/** Every pass that a rider at this spot could be on. There is at least one. */
export function passesBy({ legs }: Course, spot: Spot, heading: number | null): Pass[] {
  const radians = (heading ?? 0) * RADIANS_PER_DEGREE;
  const [east, north] = [Math.sin(radians), Math.cos(radians)];
  const passes: Pass[] = [];
  let nearestM = Infinity;
  for (const { from, unit, startM, lengthM } of legs) {
    const [x, y] = [spot.x - from.x, spot.y - from.y];
    const intoM = Math.max(0, Math.min(lengthM, x * unit.x + y * unit.y));
    const offM = Math.sqrt((x - intoM * unit.x) ** 2 + (y - intoM * unit.y) ** 2);
    if (offM > nearestM + BLUR_M) continue;
    nearestM = Math.min(nearestM, offM);
    const agreement = heading === null ? 0 : east * unit.x + north * unit.y;
    passes.push({ alongM: startM + intoM, offM, agreement });
  }
  return passes.filter(({ offM }) => offM <= nearestM + BLUR_M);
}

/** Whether a rider `offM` from the line has left it by a loose end, and so may still be on the way. */
export function isUncharted({ looseEnds }: Course, spot: Spot, offM: number): boolean {
  return looseEnds.some((end) => gapBetween(end, spot) <= Math.min(UNCHARTED_M, 3 * offM));
}
