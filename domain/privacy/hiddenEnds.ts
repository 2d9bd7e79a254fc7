import { z } from 'zod';

import { type LatLng, metresBetween } from '../geo/point';
import { decodePath, encodePath } from '../geo/polyline';
import { centreToHide, circleOf, drawShift } from './circle';
import type { Secrets } from './zones';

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
/** How far storing a centre can move it. */
const ROUNDING_M = 1;

/** Whether an end, and any other within `spreadM` of it, lies deep enough in a circle. */
export function isHiddenEnd(
  circles: readonly HiddenEnd[],
  spreadM: number,
): (end: LatLng) => boolean {
  const centres = centresOf(circles);
  return (end) => centres.some((centre) => metresBetween(centre, end) <= REACH_M - spreadM);
}

/** Areas and hidden ends share their centres, so that a door has only one. */
export const knownCentres = ({ areas, circles }: Secrets): LatLng[] => [
  ...areas.flatMap(({ outline }) => circleOf(decodePath(outline))?.centre ?? []),
  ...centresOf(circles),
];

/**
 * The circles to add before a line is shared. They are off-centre and reused, since a few rides
 * would point at the door from a centred circle, or from a fresh one each time.
 */
export function circlesToAdd(
  line: readonly string[],
  secrets: Secrets,
  random: () => number,
): HiddenEnd[] {
  const added: HiddenEnd[] = [];
  for (const end of endsOf(line)) {
    const circles = [...secrets.circles, ...added];
    if (isHiddenEnd(circles, 0)(end)) continue;
    const known = knownCentres({ ...secrets, circles });
    added.push(encodePath([centreToHide(end, drawShift(random), known, REACH_M - ROUNDING_M)]));
  }
  return added;
}
