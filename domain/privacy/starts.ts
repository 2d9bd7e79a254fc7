import { type LatLng, metresBetween } from '../geo/point';

/** A place outside every private area from which the rider has shared a ride. */
export interface ExposedStart extends LatLng {
  /** The rider was asked about it a second time, and chose to be seen there. */
  readonly accepted: boolean;
}

const SAME_START_M = 200;
const MOST_REMEMBERED = 100;

const isAt = (place: LatLng) => (start: ExposedStart) =>
  metresBetween(start, place) <= SAME_START_M;

/** One ride from a place says little. A second begins to show where the rider lives. */
export function needsAsking(starts: readonly ExposedStart[], place: LatLng): boolean {
  const earlier = starts.filter(isAt(place));
  return earlier.length > 0 && !earlier.some((start) => start.accepted);
}

export function withStart(
  starts: readonly ExposedStart[],
  place: LatLng,
  accepted: boolean,
): ExposedStart[] {
  const isHere = isAt(place);
  const start = {
    lat: place.lat,
    lng: place.lng,
    accepted: accepted || starts.some((earlier) => isHere(earlier) && earlier.accepted),
  };
  return [start, ...starts.filter((earlier) => !isHere(earlier))].slice(0, MOST_REMEMBERED);
}
