import { type LatLng, RADIANS_PER_DEGREE } from '@/domain/geo/point';

export const CHICAGO_GEONAMES_ID = 4887398;

/** The block of street tiles in @mapbox/mvt-fixtures. */
export const CITY_TILES = { zoom: 13, west: 2098, east: 2102, north: 3042, south: 3047 } as const;

/** The overview goes down to this zoom, where the whole city is a speck. */
export const LOWEST_ZOOM = 7;

const lngOf = (x: number): number => (x / 2 ** CITY_TILES.zoom) * 360 - 180;
const latOf = (y: number): number =>
  Math.atan(Math.sinh(Math.PI * (1 - (2 * y) / 2 ** CITY_TILES.zoom))) / RADIANS_PER_DEGREE;

export const CITY_BOUNDS = {
  west: lngOf(CITY_TILES.west),
  east: lngOf(CITY_TILES.east + 1),
  north: latOf(CITY_TILES.north),
  south: latOf(CITY_TILES.south + 1),
} as const;

/** State Street at Randolph, in the Loop. */
export const DEFAULT_PLACE: LatLng = { lat: 41.88448, lng: -87.62793 };
