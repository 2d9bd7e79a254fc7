import { metresBetween } from '../geo/point';
import type { Fix } from './fix';
import { RIDE_LIMITS } from './limits';
import { secondsBetween, speedBetween, TOP_SPEED_MPS, type Stage } from './stage';

const SCATTER_M = 8;
const SPEED_GAIN_MPS2 = 2;
const USUAL_GAIN_MPS = 6;
const SHORTEST_DOUBT_S = 5;
const LONGEST_DOUBT_S = 30;

function follows(from: Fix, to: Fix, paceMps: number, mostGainMps = USUAL_GAIN_MPS): boolean {
  const seconds = secondsBetween(from, to);
  const gain = Math.min(SPEED_GAIN_MPS2 * seconds, mostGainMps);
  return metresBetween(from, to) <= (paceMps + gain) * seconds + SCATTER_M;
}

function isRideable(from: Fix, to: Fix, paceMps: number): boolean {
  return follows(from, to, paceMps, Math.max(USUAL_GAIN_MPS, TOP_SPEED_MPS - paceMps));
}

/** Drops GPS jumps, and cuts the ride where the signal was lost for too long. */
export function createJumpFilter(next: Stage): Stage {
  let trusted: Fix | null = null;
  let paceMps = 0;
  let doubted: Fix[] = [];

  function trust(fixes: readonly Fix[]): void {
    for (const fix of fixes) {
      paceMps = trusted ? speedBetween(trusted, fix) : 0;
      trusted = fix;
      next.add(fix);
    }
    doubted = [];
  }

  function cut(): void {
    trusted = null;
    doubted = [];
    next.cut();
  }

  function add(fix: Fix): void {
    const newest = trusted ?? doubted.at(-1);
    if (newest && fix.at - newest.at > RIDE_LIMITS.longestBridgeMs) cut();
    const [first] = doubted;
    const last = doubted.at(-1);
    if (!first || !last) {
      if (trusted && follows(trusted, fix, paceMps)) trust([fix]);
      else doubted = [fix];
      return;
    }
    const before = doubted.at(-2);
    const carriesOn = follows(
      last,
      fix,
      before ? Math.min(speedBetween(before, last), speedBetween(before, fix)) : paceMps,
    );
    if (!carriesOn) {
      if (trusted && follows(trusted, fix, paceMps)) trust([fix]);
      else doubted = [last, fix];
      return;
    }
    const pace = speedBetween(last, fix);
    if (before && !follows(before, last, pace)) {
      doubted = [last];
      add(fix);
      return;
    }
    doubted.push(fix);
    if (!trusted || isRideable(trusted, first, Math.max(pace, paceMps))) return trust(doubted);
    const doubtS = metresBetween(trusted, first) / TOP_SPEED_MPS;
    if (
      doubted.length > 2 &&
      secondsBetween(first, fix) >= Math.min(Math.max(doubtS, SHORTEST_DOUBT_S), LONGEST_DOUBT_S)
    ) {
      const run = doubted;
      cut();
      trust(run);
    }
  }

  return { add, cut };
}
