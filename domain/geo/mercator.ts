import { type LatLng, METRES_PER_DEGREE, RADIANS_PER_DEGREE, wrapLng } from './point';

export interface Size {
  readonly width: number;
  readonly height: number;
}

export interface Framing {
  readonly centre: LatLng;
  readonly zoom: number;
}

interface TurnedFraming extends Framing {
  /** The compass direction that is up. */
  readonly bearing: number;
}

interface Spot {
  readonly x: number;
  readonly y: number;
}

const WORLD_POINTS = 512;
const EDGE_LAT = 85.05;

/** How far south of the equator a latitude is drawn, as a share of the world's width. */
function southOf(lat: number): number {
  const drawn = Math.max(-EDGE_LAT, Math.min(EDGE_LAT, lat));
  return -Math.asinh(Math.tan(drawn * RADIANS_PER_DEGREE)) / (2 * Math.PI);
}

/** Where a place is drawn, in points east and south of the middle of the view. */
export function project(place: LatLng, { centre, zoom }: Framing): Spot {
  const world = WORLD_POINTS * 2 ** zoom;
  return {
    x: (wrapLng(place.lng - centre.lng) / 360) * world,
    y: (southOf(place.lat) - southOf(centre.lat)) * world,
  };
}

export function unproject({ x, y }: Spot, { centre, zoom }: Framing): LatLng {
  const world = WORLD_POINTS * 2 ** zoom;
  const south = southOf(centre.lat) + y / world;
  return {
    lat: Math.atan(Math.sinh(-south * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lng: wrapLng(centre.lng + (x / world) * 360),
  };
}

/** Like `project`, but in points to the right of and below the middle of a turned view. */
export function projectorFor(view: TurnedFraming): (place: LatLng) => Spot {
  const cos = Math.cos(view.bearing * RADIANS_PER_DEGREE);
  const sin = Math.sin(view.bearing * RADIANS_PER_DEGREE);
  return (place) => {
    const { x, y } = project(place, view);
    return { x: x * cos + y * sin, y: y * cos - x * sin };
  };
}

/** Measures how far a place lies beyond the edge of a view; 0 inside it. */
export function metresOutside(view: TurnedFraming & Size): (place: LatLng) => number {
  const spotOf = projectorFor(view);
  const parallelM = 360 * METRES_PER_DEGREE * Math.cos(view.centre.lat * RADIANS_PER_DEGREE);
  const metresPerPoint = parallelM / (WORLD_POINTS * 2 ** view.zoom);
  return (place) => {
    const { x, y } = spotOf(place);
    const sideways = Math.max(0, Math.abs(x) - view.width / 2);
    const lengthways = Math.max(0, Math.abs(y) - view.height / 2);
    return Math.sqrt(sideways ** 2 + lengthways ** 2) * metresPerPoint;
  };
}

/** The closest view of that size that holds all the places, or null if there are none. */
export function frame(places: readonly LatLng[], size: Size, closestZoom: number): Framing | null {
  const [first] = places;
  if (!first) return null;
  const from = { centre: first, zoom: 0 };
  const box = { west: 0, east: 0, north: 0, south: 0 };
  for (const place of places) {
    const { x, y } = project(place, from);
    box.west = Math.min(box.west, x);
    box.east = Math.max(box.east, x);
    box.north = Math.min(box.north, y);
    box.south = Math.max(box.south, y);
  }
  const scale = Math.min(size.width / (box.east - box.west), size.height / (box.south - box.north));
  return {
    centre: unproject({ x: (box.west + box.east) / 2, y: (box.north + box.south) / 2 }, from),
    zoom: Math.min(closestZoom, Math.log2(scale)),
  };
}
