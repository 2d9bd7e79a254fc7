import type { MultiPolygon, Polygon } from 'geojson';

import type { MapFill } from '@/lib/ports/MapSurface';

import { toPolygon } from './geoJson';

export function shapeOfFill(fill: MapFill): Polygon | MultiPolygon {
  if ('outline' in fill) return toPolygon(fill.outline);
  const coordinates = fill.outlines.map((outline) => toPolygon(outline).coordinates);
  return { type: 'MultiPolygon', coordinates };
}
