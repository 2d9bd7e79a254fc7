import type { MultiLineString, Polygon } from 'geojson';

import type { LatLng } from '@/domain/geo/point';

export function toPosition({ lat, lng }: LatLng): [lng: number, lat: number] {
  return [lng, lat];
}

export function fromPosition([lng = 0, lat = 0]: readonly number[]): LatLng {
  return { lat, lng };
}

export function toMultiLine(paths: readonly (readonly LatLng[])[]): MultiLineString {
  return { type: 'MultiLineString', coordinates: paths.map((path) => path.map(toPosition)) };
}

export function toPolygon(outline: readonly LatLng[]): Polygon {
  return { type: 'Polygon', coordinates: [[...outline, ...outline.slice(0, 1)].map(toPosition)] };
}
