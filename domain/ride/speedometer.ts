import { bearingBetween } from '../geo/point';
import type { Fix } from './fix';
import { secondsBetween, speedBetween, type Stage } from './stage';

const WINDOW_S = 5;

export interface Speedometer extends Stage {
  speedMps(): number;
  topSpeedMps(): number;
  headingDeg(): number | null;
}

export function createSpeedometer(isMoving: () => boolean): Speedometer {
  let recent: Fix[] = [];
  let speedMps = 0;
  let topSpeedMps = 0;
  let headingDeg: number | null = null;
  return {
    add(fix) {
      recent.push(fix);
      while (recent[1] && secondsBetween(recent[1], fix) >= WINDOW_S) recent.shift();
      const from = recent[0] ?? fix;
      speedMps = 0;
      if (!isMoving()) return;
      const measured = speedBetween(from, fix);
      speedMps = fix.speedMps || measured;
      topSpeedMps = Math.max(topSpeedMps, Math.min(speedMps, measured));
      headingDeg = bearingBetween(from, fix);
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
