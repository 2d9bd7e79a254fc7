import { type LatLng, METRES_PER_DEGREE, RADIANS_PER_DEGREE } from '@/domain/geo/point';

import { DEFAULT_PLACE } from './chicago';

/** Metres east and north of the city's centre. A city is small enough to treat as flat. */
export interface Spot {
  readonly x: number;
  readonly y: number;
}

const METRES_PER_LNG = METRES_PER_DEGREE * Math.cos(DEFAULT_PLACE.lat * RADIANS_PER_DEGREE);

export const toSpot = ({ lat, lng }: LatLng): Spot => ({
  x: (lng - DEFAULT_PLACE.lng) * METRES_PER_LNG,
  y: (lat - DEFAULT_PLACE.lat) * METRES_PER_DEGREE,
});

export const toPlace = ({ x, y }: Spot): LatLng => ({
  lat: DEFAULT_PLACE.lat + y / METRES_PER_DEGREE,
  lng: DEFAULT_PLACE.lng + x / METRES_PER_LNG,
});

export const gap = (a: Spot, b: Spot): number => Math.sqrt((b.x - a.x) ** 2 + (b.y - a.y) ** 2);

const between = (a: Spot, b: Spot, share: number): Spot => ({
  x: a.x + (b.x - a.x) * share,
  y: a.y + (b.y - a.y) * share,
});

/** The spot between `a` and `b` that is closest to `spot`. */
export function nearestOn(a: Spot, b: Spot, spot: Spot): Spot {
  const along = ((spot.x - a.x) * (b.x - a.x) + (spot.y - a.y) * (b.y - a.y)) / gap(a, b) ** 2;
  return between(a, b, Math.max(0, Math.min(1, along)));
}

/** Where the stretch a–b crosses c–d, if it does. */
export function crossing(a: Spot, b: Spot, c: Spot, d: Spot): Spot | null {
  const skew = (b.x - a.x) * (d.y - c.y) - (b.y - a.y) * (d.x - c.x);
  const first = ((c.x - a.x) * (d.y - c.y) - (c.y - a.y) * (d.x - c.x)) / skew;
  const second = ((c.x - a.x) * (b.y - a.y) - (c.y - a.y) * (b.x - a.x)) / skew;
  return first >= 0 && first <= 1 && second >= 0 && second <= 1 ? between(a, b, first) : null;
}

/** How far one turns at `via`: 0 degrees for straight on, 180 for going back. */
export function turnAt(from: Spot, via: Spot, to: Spot): number {
  const change =
    Math.atan2(to.y - via.y, to.x - via.x) - Math.atan2(via.y - from.y, via.x - from.x);
  return Math.acos(Math.cos(change)) / RADIANS_PER_DEGREE;
}

/** Files things under the squares that they touch, to find their neighbours without a full search. */
export class Squares<Thing> {
  private readonly things = new Map<number, Thing[]>();

  constructor(private readonly sideM: number) {}

  add(thing: Thing, a: Spot, b: Spot): void {
    for (const key of this.keys(a, b, 0)) {
      this.things.set(key, [...(this.things.get(key) ?? []), thing]);
    }
  }

  around(a: Spot, b: Spot, marginM: number): Thing[] {
    return [...new Set(this.keys(a, b, marginM).flatMap((key) => this.things.get(key) ?? []))];
  }

  private keys(a: Spot, b: Spot, marginM: number): number[] {
    const first = (p: number, q: number) => Math.floor((Math.min(p, q) - marginM) / this.sideM);
    const last = (p: number, q: number) => Math.floor((Math.max(p, q) + marginM) / this.sideM);
    const keys: number[] = [];
    for (let col = first(a.x, b.x); col <= last(a.x, b.x); col++) {
      for (let row = first(a.y, b.y); row <= last(a.y, b.y); row++) keys.push(col * 2 ** 16 + row);
    }
    return keys;
  }
}
