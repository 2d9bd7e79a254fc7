import * as fc from 'fast-check';

import { type LatLng, metresBetween } from '@/domain/geo/point';

import { fixesAlong, lengthOf } from '../pathFollower';
import { toPlace, toSpot, turnAt } from '../plane';
import { findRoute, NoStreetNearby } from '../route';
import { buildStreetGraph, streetsWithin } from '../streetGraph';

const RUNS = { seed: 312, numRuns: 30 };
const BLOCK_M = 100;
const TOWN_M = 2000;

const at = (x: number, y: number): LatLng => toPlace({ x, y });

// Streets cross without sharing a point, as in the tiles, and each sticks out as a dead end.
const town = buildStreetGraph(
  Array.from({ length: TOWN_M / BLOCK_M + 1 }, (_, index) => index * BLOCK_M).flatMap((line) => [
    [at(line, -50), at(line, TOWN_M + 50)],
    [at(-50, line), at(TOWN_M + 50, line)],
  ]),
);

const inTown = fc.integer({ min: 0, max: TOWN_M });
const wishes = fc.record({
  from: fc.tuple(inTown, inTown).map(([x, y]) => at(x, y)),
  km: fc.integer({ min: 100, max: 8000 }).map((metres) => metres / 1000),
  seed: fc.integer(),
});

function turnsOf(route: readonly LatLng[]): number[] {
  const spots = route.map(toSpot);
  return spots
    .slice(2)
    .map((to, index) => turnAt(spots[index]!, spots[index + 1]!, to))
    .filter((turn) => turn > 10);
}

describe('the street graph', () => {
  it('has a corner for each crossing, and no dead ends', () => {
    expect(town).toHaveLength(21 * 21);
  });

  it('joins streets that overlap or just miss, and leaves islands out', () => {
    const graph = buildStreetGraph([
      [at(0, 0), at(120, 0)],
      [at(80, 1), at(200, 1), at(200, 200), at(0, 200), at(0, 3)],
      [at(900, 0), at(950, 0), at(950, 50), at(900, 0)],
    ]);
    expect(graph).toHaveLength(6);
    expect(Math.max(...graph.map(({ x }) => x))).toBeCloseTo(200);
  });
});

describe('a route', () => {
  it('starts at the rider and is as long as wished', () => {
    fc.assert(
      fc.property(wishes, (wish) => {
        const route = findRoute(town, wish);
        expect(route[0]).toEqual(wish.from);
        expect(lengthOf(route)).toBeCloseTo(wish.km * 1000, 2);
      }),
      RUNS,
    );
  });

  it('keeps to the streets once it has reached one', () => {
    const offLine = (metres: number) => Math.abs(metres - Math.round(metres / BLOCK_M) * BLOCK_M);
    fc.assert(
      fc.property(wishes, (wish) => {
        const spots = fixesAlong(findRoute(town, wish).slice(1), 60, 0).map(toSpot);
        const strays = spots.filter(({ x, y }) => Math.min(offLine(x), offLine(y)) > 0.1);
        expect(strays).toEqual([]);
      }),
      RUNS,
    );
  });

  it('has long straights and a few turns, and never turns back', () => {
    fc.assert(
      fc.property(wishes, (wish) => {
        const turns = turnsOf(findRoute(town, { ...wish, km: 5 }).slice(2, -1));
        expect(turns.length).toBeGreaterThanOrEqual(3);
        expect(turns.length).toBeLessThanOrEqual(10);
        expect(Math.max(...turns)).toBeLessThan(91);
      }),
      RUNS,
    );
  });

  it('depends on its seed alone', () => {
    const routeOf = (seed: number) => findRoute(town, { from: at(1000, 1000), km: 4, seed });
    expect(routeOf(1)).toEqual(routeOf(1));
    expect(routeOf(1)).not.toEqual(routeOf(2));
  });

  it('stays within a patch, however long it is', () => {
    const from = at(1000, 1000);
    const route = findRoute(streetsWithin(town, from, 450), { from, km: 50, seed: 1 });
    expect(Math.max(...route.map((place) => metresBetween(from, place)))).toBeLessThan(450);
  });

  it('is refused far from any street', () => {
    const dublin = { lat: 53.35, lng: -6.26 };
    expect(() => findRoute(town, { from: dublin, km: 1, seed: 1 })).toThrow(NoStreetNearby);
  });
});
