import { z } from 'zod';

import { bearingBetween, type LatLng, metresBetween } from '../geo/point';
import { decodePath, encodePath } from '../geo/polyline';
import { centreToHide, drawShift, type Shift } from './circle';

export const HIDDEN_END = {
  radiusM: 500,
  /** An end this far inside a circle needs no other. */
  leastDepthM: 200,
  /** For one rider, whose circles share a document. */
  most: 20_000,
} as const;

/** The centre of a circle that hides the ends of shared lines, as an encoded polyline of one point. */
export type HiddenEnd = string;

/** What one line can add. */
export const hiddenEndsSchema = z
  .array(z.string().regex(/^([_-~]{0,5}[?-^]){2}$/))
  .min(1)
  .max(2);

export const centresOf = (circles: readonly HiddenEnd[]): LatLng[] => circles.flatMap(decodePath);

export function endsOf(line: readonly string[]): LatLng[] {
  const start = decodePath(line[0] ?? '')[0];
  const finish = decodePath(line.at(-1) ?? '').at(-1);
  return [start, finish].filter((end) => end !== undefined);
}

const REACH_M = HIDDEN_END.radiusM - HIDDEN_END.leastDepthM;

/** Whether an end, and any other within `spreadM` of it, lies deep enough in a circle. */
export function isHiddenEnd(
  circles: readonly HiddenEnd[],
  spreadM: number,
): (end: LatLng) => boolean {
  const centres = centresOf(circles);
  return (end) => centres.some((centre) => metresBetween(centre, end) <= REACH_M - spreadM);
}

const WIDEST_LEAN_DEG = 30;

/** Two circles on opposite sides of a door would have it in their middle. */
function leaning({ bearing, metres }: Shift, towardDeg: number): Shift {
  return { bearing: towardDeg + (bearing / 180 - 1) * WIDEST_LEAN_DEG, metres };
}

/**
 * The circles to add before a line is shared. They are off-centre and reused, since a few rides
 * would point at the door from a centred circle, or from a fresh one each time.
 */
export function circlesToAdd(
  line: readonly string[],
  circles: readonly HiddenEnd[],
  random: () => number,
): HiddenEnd[] {
  const known = centresOf(circles);
  const added: LatLng[] = [];
  for (const end of endsOf(line)) {
    const centreWithin = (metres: number): LatLng | undefined =>
      [...known, ...added].find((centre) => metresBetween(centre, end) <= metres);
    if (centreWithin(REACH_M)) continue;

    const [shift, earlier] = [drawShift(random), centreWithin(HIDDEN_END.radiusM)];
    added.push(centreToHide(end, earlier ? leaning(shift, bearingBetween(end, earlier)) : shift));
  }
  return added.map((centre) => encodePath([centre]));
}
