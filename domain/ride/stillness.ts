import { bearingBetween, type LatLng, metresBetween, travel } from '../geo/point';
import type { Fix } from './fix';
import type { ScatterGauge } from './scatter';
import { secondsBetween, speedBetween, type Stage } from './stage';

/** Anything slower is the GPS drifting: a walk is twice as fast. */
const DRIFT_MPS = 0.5;
/** Where a sensor says that the phone is standing, positions must move this fast to overrule it. */
const OVERRULING_MPS = 2;
/** A stop lasts until two fixes in a row lie further than this from its centre. */
const STOP_RADIUS = { leastM: 20, overError: 1.5, whenFeltStill: 2 };
/** How many fixes of the way out of a stop are kept, to be counted once the rider has left. */
const LONGEST_WAY_OUT = 60;

interface StillnessFilter extends Stage {
  isMoving(): boolean;
  lastMovedAt(): number | null;
}

interface Stop {
  centre: LatLng;
  wayOut: Fix[];
  wasOutside: boolean;
}

/** Hands on the fixes of a moving rider, and none of those that wander around a stop. */
export function createStillnessFilter(gauge: ScatterGauge, next: Stage): StillnessFilter {
  let last: Fix | null = null;
  let beforeLast: Fix | null = null;
  let stop: Stop | null = null;
  let lastMovedAt: number | null = null;
  // Until the receiver has reported some speed, its 0 may mean "unknown".
  let reportsSpeed = false;

  function feelsStill({ atRest, speedMps }: Fix): boolean {
    return reportsSpeed && speedMps !== null ? speedMps < DRIFT_MPS : atRest === true;
  }

  function stopRadiusM(fix: Fix): number {
    const errorM = Math.max(fix.accuracyM ?? 0, gauge.scatterM());
    const radiusM = Math.max(STOP_RADIUS.leastM, STOP_RADIUS.overError * errorM);
    return feelsStill(fix) ? radiusM * STOP_RADIUS.whenFeltStill : radiusM;
  }

  /** Scatter is slow or doubles back. Riding does neither. */
  function makesHeadway(from: Fix, to: Fix): boolean {
    if (speedBetween(from, to) < (feelsStill(to) ? OVERRULING_MPS : DRIFT_MPS)) return false;
    if (!beforeLast) return true;
    const longerStep = Math.max(metresBetween(beforeLast, from), metresBetween(from, to));
    return metresBetween(beforeLast, to) >= longerStep;
  }

  function move(fix: Fix): void {
    lastMovedAt = fix.at;
    next.add(fix);
  }

  function waitAt(here: Stop, from: Fix, fix: Fix): void {
    const away = metresBetween(here.centre, fix);
    const drift = Math.min(away, DRIFT_MPS * secondsBetween(from, fix));
    if (away - metresBetween(here.centre, from) <= drift) here.wayOut = [];
    if (here.wayOut.push(fix) > LONGEST_WAY_OUT) here.wayOut.shift();
    // The centre follows at drifting speed, so no amount of drift ever leaves the stop.
    here.centre = travel(here.centre, bearingBetween(here.centre, fix), drift);

    const isOutside = away - drift > stopRadiusM(fix);
    if (isOutside && here.wasOutside) {
      here.wayOut.forEach(move);
      stop = null;
    }
    here.wasOutside = isOutside;
  }

  const stopAt = (centre: LatLng): Stop => ({ centre, wayOut: [], wasOutside: false });

  return {
    add(fix) {
      reportsSpeed ||= (fix.speedMps ?? 0) > 0;
      if (!last) {
        stop = stopAt(fix);
        next.add(fix);
      } else if (!stop && makesHeadway(last, fix)) {
        move(fix);
      } else {
        stop ??= stopAt(last);
        waitAt(stop, last, fix);
      }
      beforeLast = last;
      last = fix;
    },
    cut() {
      if (stop?.wasOutside) stop.wayOut.forEach(move);
      last = beforeLast = stop = null;
      next.cut();
    },
    isMoving: () => last !== null && stop === null,
    lastMovedAt: () => lastMovedAt,
  };
}
