import type { LatLng } from '@/domain/geo/point';

import { crossing, gap, nearestOn, type Spot, Squares, toSpot } from './plane';

/** A junction or a bend. */
export interface Corner extends Spot {
  readonly next: Set<Corner>;
}

/** Connected, and without dead ends, so a rider never has to turn back. */
export type StreetGraph = readonly Corner[];

interface Stretch {
  readonly a: Spot;
  readonly b: Spot;
}

/** Tiles round and simplify their lines, so streets that meet may miss by this much. */
const MEETS_WITHIN_M = 5;
const SQUARE_M = 100;

function meetings({ a, b }: Stretch, other: Stretch): Spot[] {
  const ends = [other.a, other.b].filter((end) => gap(end, nearestOn(a, b, end)) < MEETS_WITHIN_M);
  const across = ends.length === 0 && crossing(a, b, other.a, other.b);
  return across ? [across] : ends;
}

function dropDeadEnds(corners: readonly Corner[]): void {
  const ends = corners.filter((corner) => corner.next.size === 1);
  for (const end of ends) {
    for (const neighbour of end.next) {
      neighbour.next.delete(end);
      if (neighbour.next.size === 1) ends.push(neighbour);
    }
    end.next.clear();
  }
}

function throughStreets(corners: readonly Corner[]): StreetGraph {
  dropDeadEnds(corners);
  const unseen = new Set(corners.filter((corner) => corner.next.size > 0));
  let largest = new Set<Corner>();
  for (const start of unseen) {
    const part = new Set([start]);
    for (const corner of part) {
      unseen.delete(corner);
      corner.next.forEach((neighbour) => part.add(neighbour));
    }
    if (part.size > largest.size) largest = part;
  }
  return [...largest];
}

/** Tiles hold lines and no junctions, so streets are joined wherever they cross or touch. */
export function buildStreetGraph(streets: readonly (readonly LatLng[])[]): StreetGraph {
  const stretches = streets
    .map((street) => street.map(toSpot))
    .flatMap((spots) => spots.map((a, index) => ({ a, b: spots[index + 1] ?? a })))
    .filter(({ a, b }) => gap(a, b) > 0);
  const filedStretches = new Squares<Stretch>(SQUARE_M);
  for (const stretch of stretches) filedStretches.add(stretch, stretch.a, stretch.b);

  const corners: Corner[] = [];
  const filedCorners = new Squares<Corner>(SQUARE_M);
  const cornerAt = (spot: Spot): Corner => {
    const known = filedCorners
      .around(spot, spot, MEETS_WITHIN_M)
      .find((corner) => gap(corner, spot) < MEETS_WITHIN_M);
    if (known) return known;
    const corner = { x: spot.x, y: spot.y, next: new Set<Corner>() };
    corners.push(corner);
    filedCorners.add(corner, spot, spot);
    return corner;
  };

  for (const stretch of stretches) {
    filedStretches
      .around(stretch.a, stretch.b, MEETS_WITHIN_M)
      .flatMap((other) => meetings(stretch, other))
      .sort((first, second) => gap(stretch.a, first) - gap(stretch.a, second))
      .map(cornerAt)
      .forEach((corner, index, along) => {
        const previous = along[index - 1];
        if (!previous || previous === corner) return;
        previous.next.add(corner);
        corner.next.add(previous);
      });
  }
  return throughStreets(corners);
}

/** The streets that can be ridden without leaving a circle. */
export function streetsWithin(graph: StreetGraph, centre: LatLng, radiusM: number): StreetGraph {
  const middle = toSpot(centre);
  const copies = new Map<Corner, Corner>(
    graph
      .filter((corner) => gap(corner, middle) <= radiusM)
      .map((corner) => [corner, { ...corner, next: new Set() }]),
  );
  for (const [corner, copy] of copies) {
    for (const neighbour of corner.next) {
      const inside = copies.get(neighbour);
      if (inside) copy.next.add(inside);
    }
  }
  return throughStreets([...copies.values()]);
}
