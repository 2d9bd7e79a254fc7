import { travel, type LatLng } from '../../geo/point';
import type { Fix } from '../fix';
import { judgeRide } from '../judge';
import { roundFix } from '../packedFixes';
import { createTracker } from '../tracker';

export const START: LatLng = { lat: 41.88, lng: -87.63 };
export const STARTED_AT = Date.UTC(2027, 0, 8, 12);
export const EAST = 90;

interface Options extends Partial<Fix> {
  readonly everyS?: number;
}

/** A rider to steer. `options` overrides what every fix reports. */
export function startRoute({ everyS = 5, ...reported }: Options = {}, from = START) {
  let place = from;
  let at = STARTED_AT;
  const fixes: Fix[] = [];
  const report = (speedMps: number) =>
    fixes.push({ ...place, at: Math.round(at), accuracyM: 10, speedMps, ...reported });

  const route = {
    fixes,
    /** Moves with no fix until the end. */
    leap(metres: number, seconds: number, bearing = 0) {
      place = travel(place, bearing, metres);
      at += seconds * 1000;
      report(metres / seconds);
      return route;
    },
    go(seconds: number, mps: number, bearing = 0) {
      for (let left = seconds; left > 0; left -= everyS) {
        const step = Math.min(left, everyS);
        route.leap(step * mps, step, bearing);
      }
      return route;
    },
    ride: (metres: number, bearing = 0) => route.go(metres / 5, 5, bearing),
    stand: (seconds: number) => route.go(seconds, 0),
  };
  report(0);
  return route;
}

export const displace = (fix: Fix, metres: number, bearing = EAST): Fix => ({
  ...fix,
  ...travel(fix, bearing, metres),
});

/** Adds an error of `spreadM` (one standard deviation each way) that keeps `memory` of the last. */
export function withDrift(fixes: readonly Fix[], spreadM: number, memory: number, seed = 1): Fix[] {
  let state = seed;
  const uniform = () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
  const normal = () => Math.sqrt(-2 * Math.log(uniform())) * Math.cos(2 * Math.PI * uniform());
  const wander = (last: number) => last * memory + normal() * spreadM * Math.sqrt(1 - memory ** 2);
  // The first draw from a small seed is itself small.
  uniform();
  let north = 0;
  let east = 0;
  return fixes.map((fix) => {
    north = wander(north);
    east = wander(east);
    return displace(displace(fix, north, 0), east);
  });
}

export const legOf = (fixes: readonly Fix[]) => ({ from: fixes[0]!.at, to: fixes.at(-1)!.at });

export const judge = (fixes: readonly Fix[]) => judgeRide([legOf(fixes)], fixes.map(roundFix));

/** What the recorder would show after each fix. */
export function watch(fixes: readonly Fix[]) {
  const tracker = createTracker();
  return fixes.map((fix) => {
    tracker.add(fix);
    return tracker.progress();
  });
}
