import { type LatLng, metresBetween, partWay } from './point';

export interface Disc {
  readonly centre: LatLng;
  readonly radiusM: number;
}

/** Holds all of the places, of which there must be some. */
export function discAround(places: readonly LatLng[]): Disc {
  const centre = places.reduce((mean, place, index) => partWay(mean, place, 1 / (index + 1)));
  return { centre, radiusM: Math.max(...places.map((place) => metresBetween(centre, place))) };
}
