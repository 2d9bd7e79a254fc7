import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { z } from 'zod';

import { type LatLng, travel } from '../geo/point';
import { decodePath } from '../geo/polyline';
import { AREA_LIMITS } from './limits';
import { flatten } from './outline';

export interface PrivateArea {
  readonly id: string;
  readonly name: string;
  /** The corners, as an encoded polyline: Firestore cannot hold GeoJSON's nested arrays. */
  readonly outline: string;
}

/** The messages are keys under `problems` in the common texts. */
export const areaNameSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, 'areaNameMissing')
    .refine((name) => name.length <= AREA_LIMITS.longestName, 'areaNameLength'),
});

/** How a circle's centre is moved off the place that it hides. */
export interface Shift {
  readonly bearing: number;
  readonly metres: number;
}

const OFF_CENTRE_M = { least: 125, most: 275 } as const;
const CIRCLE_CORNERS = 48;
/** Makes up for straight edges between the corners, and for their rounding to a metre. */
const SLACK_M = 5;

export function drawShift(random: () => number): Shift {
  const { least, most } = OFF_CENTRE_M;
  return { bearing: random() * 360, metres: least + random() * (most - least) };
}

/**
 * A circle that holds everything within `radiusM` of a place without being centred on it. Watchers
 * can find the centre from where a rider vanishes, so it must not be their door. Its size is the
 * same for every shift, which would otherwise show in it.
 */
export function circleAround(place: LatLng, radiusM: number, shift: Shift): LatLng[] {
  const centre = travel(place, shift.bearing, shift.metres);
  return Array.from({ length: CIRCLE_CORNERS }, (_, corner) =>
    travel(centre, (corner * 360) / CIRCLE_CORNERS, radiusM + OFF_CENTRE_M.most + SLACK_M),
  );
}

const testers = new WeakMap<PrivateArea, (place: LatLng) => boolean>();

function testerFor(area: PrivateArea): (place: LatLng) => boolean {
  const corners = decodePath(area.outline);
  const [first = { lat: 0, lng: 0 }] = corners;
  const coordinates = [[...corners, first].map((corner) => flatten(first, corner))];
  return (place) => booleanPointInPolygon(flatten(first, place), { type: 'Polygon', coordinates });
}

export function isInAnyArea(place: LatLng, areas: readonly PrivateArea[]): boolean {
  return areas.some((area) => {
    const holds = testers.get(area) ?? testerFor(area);
    testers.set(area, holds);
    return holds(place);
  });
}
