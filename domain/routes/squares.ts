import { cellsInCircle } from '../geo/cover';
import { MOST_IN_QUERY } from '../geo/district';
import { geohashOf } from '../geo/geohash';
import { type LatLng, metresBetween, partWay } from '../geo/point';
import { decodePath } from '../geo/polyline';
import type { Disc } from '../geo/disc';

/** Shared lines are found by geohash cells of this length, about 600 m high. */
const SQUARE = 6;
/** A line is sampled this often, so a search reaches as much further. */
const STEP_M = 100;
/** No disc that is larger fits a query. */
const WIDEST_SEARCH_M = 3000;

function samplesOfStep(from: LatLng, to: LatLng): LatLng[] {
  const count = Math.ceil(metresBetween(from, to) / STEP_M);
  return [...Array.from({ length: count }, (_, at) => partWay(from, to, at / count)), to];
}

export function squaresAlong(line: readonly string[]): string[] {
  const samples = line
    .map(decodePath)
    .flatMap((path) => path.flatMap((to, index) => samplesOfStep(path[index - 1] ?? to, to)));
  return [...new Set(samples.map((place) => geohashOf(place, SQUARE)))];
}

/** Each line that enters the disc has one of these. Null if they are too many for a query. */
export function squaresNear({ centre, radiusM }: Disc): string[] | null {
  if (radiusM > WIDEST_SEARCH_M) return null;
  const squares = cellsInCircle(centre, radiusM + STEP_M, SQUARE);
  return squares.length <= MOST_IN_QUERY ? squares : null;
}
