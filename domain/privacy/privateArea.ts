import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { z } from 'zod';

import type { LatLng } from '../geo/point';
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
