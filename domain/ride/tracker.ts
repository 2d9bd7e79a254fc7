import type { LatLng } from '../geo/point';
import type { Fix } from './fix';
import { createJumpFilter } from './jumpFilter';
import { createOdometer } from './odometer';
import { isWellFormed } from './packedFixes';
import type { RideFlag } from './ride';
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
  /** The newest trusted fix. Null until a second fix has confirmed the first. */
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
  line(): readonly (readonly LatLng[])[];
}

/** Fixes pass through: accuracy, jumps, speeding, stillness, odometer. */
export function createTracker(): Tracker {
  let newestAt = -Infinity;
  let position: Fix | null = null;
  let spoofed = false;

  const odometer = createOdometer();
  const stillness = createStillnessFilter(odometer);
  const speeding = createSpeedingFilter(stillness);
  const speedometer = createSpeedometer(
    () => stillness.isMoving() || speeding.lastSpeedingAt() === position?.at,
  );
  const jumps = createJumpFilter({
    add(fix) {
      position = fix;
      speeding.add(fix);
      speedometer.add(fix);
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
      if (isAccurate(fix)) jumps.add(fix);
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
  };
}
