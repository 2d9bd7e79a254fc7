import { bearingBetween, type LatLng, metresBetween, travel } from '@/domain/geo/point';
import type { Fix } from '@/domain/ride/fix';
import { HOUR_MS, SECOND_MS } from '@/domain/time';

export const GOOD_ACCURACY_M = 5;

export const metresIn = (ms: number, kmh: number): number => (kmh * 1000 * ms) / HOUR_MS;

/** Moves along a path, which may be endless, and stays at its end. */
export class PathFollower {
  place: LatLng;
  heading = 0;
  private readonly corners: Iterator<LatLng, undefined>;
  private target: LatLng | undefined;

  constructor(path: Iterable<LatLng>) {
    this.corners = path[Symbol.iterator]();
    this.target = this.corners.next().value;
    if (!this.target) throw new RangeError('A path needs at least one place.');
    this.place = this.target;
  }

  advance(metres: number): LatLng {
    let leftM = metres;
    while (this.target && leftM > 0) {
      const toTargetM = metresBetween(this.place, this.target);
      if (toTargetM > leftM) {
        this.heading = bearingBetween(this.place, this.target);
        this.place = travel(this.place, this.heading, leftM);
      } else {
        this.place = this.target;
        this.target = this.corners.next().value;
      }
      leftM -= toTargetM;
    }
    return this.place;
  }
}

export function lengthOf(path: readonly LatLng[]): number {
  return path.reduce(
    (sum, place, index) => sum + metresBetween(path[index - 1] ?? place, place),
    0,
  );
}

/** A faultless fix each second, from the very start of a path to its very end. */
export function fixesAlong(path: readonly LatLng[], kmh: number, startedAt: number): Fix[] {
  const metres = lengthOf(path);
  const seconds = Math.max(1, Math.round(metres / metresIn(SECOND_MS, kmh)));
  const speedMps = metres / seconds;
  const follower = new PathFollower(path);
  const stepBefore = (second: number): number => (second === seconds ? Infinity : speedMps);
  return Array.from({ length: seconds + 1 }, (_, second) => ({
    ...(second === 0 ? follower.place : follower.advance(stepBefore(second))),
    at: startedAt + second * SECOND_MS,
    accuracyM: GOOD_ACCURACY_M,
    speedMps,
  }));
}
