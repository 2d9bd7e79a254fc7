import { bearingBetween, type LatLng, metresBetween, travel } from '@/domain/geo/point';

import { gap, nearestOn, type Spot, toPlace, toSpot, turnAt } from './plane';
import { seededRandom } from './seededRandom';
import type { Corner, StreetGraph } from './streetGraph';

const FURTHEST_STREET_M = 1000;
/** How far a rider likes to go between turns. */
const STRAIGHT_M = { least: 350, most: 1400 };
/** A street that ends sooner than this is not worth turning into. */
const WORTH_A_TURN_M = 300;
const ROUTES_TRIED = 8;
const BEND_DEG = 35;
const HAIRPIN_DEG = 125;

/** What counts for and against each way out of a corner. */
const APPEAL = { asWished: 2, longStreet: 3, riddenBefore: -2.5, hairpin: -20, whim: 0.5 };

export class NoStreetNearby extends Error {
  constructor() {
    super('There is no street here. Street routes exist in Chicago only.');
  }
}

function nearestStreet(graph: StreetGraph, spot: Spot): [Corner, Corner] {
  let nearest: [Corner, Corner] | undefined;
  let nearestM = FURTHEST_STREET_M;
  for (const a of graph) {
    for (const b of a.next) {
      const metres = gap(spot, nearestOn(a, b, spot));
      if (metres < nearestM) [nearest, nearestM] = [[a, b], metres];
    }
  }
  if (!nearest) throw new NoStreetNearby();
  return nearest;
}

/** How far the street from one corner through the next goes on, counted up to `enoughM`. */
function straightRun(from: Corner, via: Corner, enoughM: number): number {
  const metres = gap(from, via);
  if (metres >= enoughM) return enoughM;
  const [onward] = [...via.next].sort((a, b) => turnAt(from, via, a) - turnAt(from, via, b));
  if (!onward || turnAt(from, via, onward) > BEND_DEG) return metres;
  return metres + straightRun(via, onward, enoughM - metres);
}

/** The corners of an endless ride that starts at `from`. The same seed gives the same ride. */
export function* wander(graph: StreetGraph, from: LatLng, seed: number): Generator<LatLng, never> {
  const draw = seededRandom(seed);
  let [behind, here] = nearestStreet(graph, toSpot(from));
  if (draw(0, 1) < 0.5) [behind, here] = [here, behind];
  yield from;
  yield toPlace(nearestOn(behind, here, toSpot(from)));

  const ridden = new Set<Corner>();
  let straightLeftM = draw(STRAIGHT_M.least, STRAIGHT_M.most);
  const appealOf = (way: Corner): number => {
    const turn = turnAt(behind, here, way);
    const wantsToTurn = straightLeftM <= 0;
    const run = straightRun(here, way, WORTH_A_TURN_M) / WORTH_A_TURN_M;
    return (
      APPEAL.asWished * Number(wantsToTurn ? turn > BEND_DEG : turn <= BEND_DEG) +
      APPEAL.longStreet * run +
      APPEAL.riddenBefore * Number(wantsToTurn && ridden.has(way)) +
      APPEAL.hairpin * Number(turn > HAIRPIN_DEG) +
      draw(0, APPEAL.whim)
    );
  };

  for (;;) {
    yield toPlace(here);
    ridden.add(here);
    const { way } = [...here.next]
      .filter((corner) => corner !== behind)
      .map((corner) => ({ way: corner, appeal: appealOf(corner) }))
      .reduce((best, other) => (other.appeal > best.appeal ? other : best));
    if (turnAt(behind, here, way) > BEND_DEG) {
      straightLeftM = draw(STRAIGHT_M.least, STRAIGHT_M.most);
    }
    straightLeftM -= gap(here, way);
    [behind, here] = [here, way];
  }
}

export interface RouteWish {
  readonly from: LatLng;
  readonly km: number;
  readonly seed: number;
}

function wanderFor(graph: StreetGraph, { from, km, seed }: RouteWish): LatLng[] {
  const corners = wander(graph, from, seed);
  const route: LatLng[] = [];
  let leftM = km * 1000;
  for (;;) {
    const last = route.at(-1) ?? from;
    const corner = corners.next().value;
    const metres = metresBetween(last, corner);
    if (metres >= leftM) return [...route, travel(last, bearingBetween(last, corner), leftM)];
    route.push(corner);
    leftM -= metres;
  }
}

/** Counts turns, and corners passed twice. A wander into a pocket of streets has many of both. */
function fussOf(route: readonly LatLng[]): number {
  const spots = route.map(toSpot);
  const turns = spots.filter((via, index) => {
    const [from, to] = [spots[index - 1], spots[index + 1]];
    return from && to && turnAt(from, via, to) > BEND_DEG;
  });
  return turns.length + spots.length - new Set(spots.map(({ x, y }) => `${x} ${y}`)).size;
}

/** A ride through the streets of exactly the wished length: the plainest of a few wanders. */
export function findRoute(graph: StreetGraph, wish: RouteWish): LatLng[] {
  return Array.from({ length: ROUTES_TRIED }, (_, index) => wish.seed * ROUTES_TRIED + index)
    .map((seed) => wanderFor(graph, { ...wish, seed }))
    .map((route) => ({ route, fuss: fussOf(route) }))
    .reduce((best, other) => (other.fuss < best.fuss ? other : best)).route;
}
