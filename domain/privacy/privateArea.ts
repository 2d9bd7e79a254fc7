import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';

import { type LatLng, travel, wrapLng } from '../geo/point';
import { decodePath } from '../geo/polyline';

export interface PrivateArea {
  readonly id: string;
  readonly name: string;
  /** The corners, as an encoded polyline: Firestore cannot hold GeoJSON's nested arrays. */
  readonly outline: string;
}

const OFF_CENTRE_M = { least: 125, most: 275 } as const;
const CIRCLE_CORNERS = 48;
/** Makes up for straight edges between the corners, and for their rounding to a metre. */
const SLACK_M = 5;

/**
 * A circle that holds everything within `radiusM` of a place without being centred on it. Watchers
 * can find the centre from where a rider vanishes, so it must not be their door. Its size is the
 * same for every shift, which would otherwise show in it.
 */
export function circleAround(place: LatLng, radiusM: number, random: () => number): LatLng[] {
  const shiftM = OFF_CENTRE_M.least + random() * (OFF_CENTRE_M.most - OFF_CENTRE_M.least);
  const centre = travel(place, random() * 360, shiftM);
  return Array.from({ length: CIRCLE_CORNERS }, (_, corner) =>
    travel(centre, (corner * 360) / CIRCLE_CORNERS, radiusM + OFF_CENTRE_M.most + SLACK_M),
  );
}

const testers = new WeakMap<PrivateArea, (place: LatLng) => boolean>();

function testerFor(area: PrivateArea): (place: LatLng) => boolean {
  const corners = decodePath(area.outline);
  // Longitudes count from the first corner, so that an area may lie across the antimeridian.
  const flatten = ({ lat, lng }: LatLng): number[] => [wrapLng(lng - (corners[0]?.lng ?? 0)), lat];
  const coordinates = [[...corners, ...corners.slice(0, 1)].map(flatten)];
  return (place) => booleanPointInPolygon(flatten(place), { type: 'Polygon', coordinates });
}

export function isInAnyArea(place: LatLng, areas: readonly PrivateArea[]): boolean {
  return areas.some((area) => {
    const holds = testers.get(area) ?? testerFor(area);
    testers.set(area, holds);
    return holds(place);
  });
}
