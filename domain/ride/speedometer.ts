import { bearingBetween } from '../geo/point';
import { MINUTE_MS } from '../time';
import type { Fix } from './fix';
import { secondsBetween, speedBetween } from './stage';

/** Long enough to even out scatter, and short enough to follow braking. */
const WINDOW_S = 3;
/** When receiver and positions both show this much, the rider is pulling away from a stop. */
const PULLING_AWAY_MPS = 1;
/** The receiver sees peaks that a mean over two windows misses, up to about this much higher. */
const PEAK_OVER_MEAN = 1.2;
/** A fix without a speed, this soon after one with, is the phone's guess from Wi-Fi or masts. */
const GUESSING_MS = MINUTE_MS;

interface Speedometer {
  add(fix: Fix, isMoving: boolean): void;
  cut(): void;
  speedMps(): number;
  topSpeedMps(): number;
  headingDeg(): number | null;
}

interface Window {
  readonly from: Fix;
  readonly to: Fix;
}

/** A small jump can speed up one window, but not two in a row and the way across both. */
function heldSpeed(a: Fix, b: Fix, c: Fix): number {
  return Math.min(speedBetween(a, b), speedBetween(b, c), speedBetween(a, c));
}

export function createSpeedometer(): Speedometer {
  let recent: Window[] = [];
  let speedMps = 0;
  let topSpeedMps = 0;
  let reportedAt = -Infinity;
  let headingDeg: number | null = null;

  return {
    add(fix, isMoving) {
      while (recent[1] && secondsBetween(recent[1].to, fix) >= WINDOW_S) recent.shift();
      const earlier = recent[0] ?? { from: fix, to: fix };
      recent.push({ from: earlier.to, to: fix });

      const measuredMps = speedBetween(earlier.to, fix);
      const reportedMps = fix.speedMps ?? 0;
      if (reportedMps > 0) reportedAt = fix.at;
      if (!isMoving && Math.min(reportedMps, measuredMps) < PULLING_AWAY_MPS) {
        speedMps = 0;
        return;
      }
      // The receiver's speed is the quicker and smoother, but is believed only as far as
      // positions bear it out.
      const checked = (meanMps: number): number =>
        reportedMps > 0 ? Math.min(reportedMps, meanMps * PEAK_OVER_MEAN) : meanMps;
      speedMps = checked(measuredMps);
      headingDeg = bearingBetween(earlier.to, fix);
      const heldMps = heldSpeed(earlier.from, earlier.to, fix);
      const isGuess = reportedAt < fix.at && fix.at - reportedAt < GUESSING_MS;
      if (isMoving && !isGuess) topSpeedMps = Math.max(topSpeedMps, checked(heldMps));
    },
    cut() {
      recent = [];
      speedMps = 0;
    },
    speedMps: () => speedMps,
    topSpeedMps: () => topSpeedMps,
    headingDeg: () => headingDeg,
  };
}
