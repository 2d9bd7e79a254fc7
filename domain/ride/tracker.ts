import { type LatLng, metresBetween } from '../geo/point';
import type { Fix, Passing } from './fix';
import { createJumpFilter } from './jumpFilter';
import { RIDE_LIMITS } from './limits';
import { createOdometer } from './odometer';
import { isWellFormed } from './packedFixes';
import type { RideFlag } from './ride';
import { createScatterGauge } from './scatter';
import { createSpeedingFilter } from './speeding';
import { createSpeedometer } from './speedometer';
import { isAccurate, KMH_PER_MPS } from './stage';
import { createStillnessFilter } from './stillness';

export interface RideProgress {
  readonly distanceM: number;
  /** Smoothed, and 0 when standing. */
  readonly speedKmh: number;
  /** The last direction of travel. Null until the rider has moved. */
  readonly headingDeg: number | null;
  readonly maxSpeedKmh: number;
  /** The newest trusted fix. Null until later fixes have confirmed the first. */
  readonly position: Fix | null;
  /** Null until the rider has moved. */
  readonly lastMovedAt: number | null;
  readonly flag: Exclude<RideFlag, 'overlap'> | null;
}

/** Measures a ride fix by fix, at a cost that does not grow with its length. */
export interface Tracker {
  add(fix: Fix): void;
  /** For a pause or the finish. The way to the next fix is neither drawn nor counted. */
  endLeg(): void;
  progress(): RideProgress;
  /** Segments of two or more points. These are the tracker's own arrays, which only ever grow. */
  line(): readonly (readonly Passing[])[];
  /** The unsettled way from the line's end to the trusted position. It crosses no cut. */
  tip(): readonly LatLng[];
}

/** Fixes pass through: accuracy, jumps, speeding, stillness, odometer. */
export function createTracker(): Tracker {
  let newestAt = -Infinity;
  let usedAt = -Infinity;
  let position: Fix | null = null;
  let spoofed = false;

  const gauge = createScatterGauge();
  const odometer = createOdometer(gauge);
  const stillness = createStillnessFilter(gauge, odometer);
  const speeding = createSpeedingFilter(stillness);
  const speedometer = createSpeedometer();
  const jumps = createJumpFilter(gauge, {
    add(fix) {
      position = fix;
      speeding.add(fix);
      speedometer.add(fix, stillness.isMoving() || speeding.isFast());
    },
    cut() {
      speeding.cut();
      speedometer.cut();
    },
  });

  return {
    add(fix) {
      if (!isWellFormed(fix) || fix.at <= newestAt) return;
      newestAt = fix.at;
      spoofed ||= fix.spoofed === true;
      // Between fixes only milliseconds apart, a metre of scatter would be a wild speed.
      if (!isAccurate(fix) || fix.at - usedAt < RIDE_LIMITS.closestFixesMs) return;
      usedAt = fix.at;
      gauge.add(fix);
      jumps.add(fix);
    },
    endLeg: jumps.cut,
    progress() {
      const speedingAt = speeding.lastSpeedingAt();
      const movedAt = stillness.lastMovedAt();
      const speedFlag = speedingAt === null ? null : 'too_fast';
      return {
        distanceM: odometer.distanceM(),
        speedKmh: speedometer.speedMps() * KMH_PER_MPS,
        headingDeg: speedometer.headingDeg(),
        maxSpeedKmh: speedometer.topSpeedMps() * KMH_PER_MPS,
        position,
        lastMovedAt: speedingAt === null ? movedAt : Math.max(speedingAt, movedAt ?? 0),
        flag: spoofed ? 'spoofed' : speedFlag,
      };
    },
    line: odometer.line,
    tip() {
      const stretch = odometer.openStretch();
      const end = stretch.at(-1);
      if (!end || !position || speeding.holdsGap()) return stretch;
      return metresBetween(end, position) > 0 ? [...stretch, position] : stretch;
    },
  };
}
