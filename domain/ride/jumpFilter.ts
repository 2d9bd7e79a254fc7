import { metresBetween } from '../geo/point';
import { SECOND_MS } from '../time';
import type { Fix } from './fix';
import { RIDE_LIMITS } from './limits';
import {
  ACCELERATION_MPS2,
  isExpected,
  isRideable,
  isSignalLost,
  isSteady,
  keepsPace,
  type Going,
} from './reach';
import type { ScatterGauge } from './scatter';
import { secondsBetween, speedBetween, TOP_SPEED_MPS, type Stage } from './stage';

/** A first fix may be an old one from the phone's cache, and may come twice. */
const START_DOUBT_S = 2;
const JUMP_DOUBT_S = { least: 5, most: 30 };

/** The further a jump, the longer the fixes must stay there before the rider is placed there. */
function jumpDoubtS(from: Fix, to: Fix): number {
  const rideS = metresBetween(from, to) / TOP_SPEED_MPS;
  return Math.min(Math.max(rideS, JUMP_DOUBT_S.least), JUMP_DOUBT_S.most);
}

/** A jump spread over a few fixes looks like travel, but ends before anything could speed up so. */
function runUpS(gainMps: number): number {
  return Math.min(gainMps / ACCELERATION_MPS2, RIDE_LIMITS.speedingMs / SECOND_MS);
}

/** What the doubted fixes have proved to be, or null while it is too early to tell. */
function explain(
  trusted: Fix | null,
  doubted: readonly Fix[],
  going: Going,
): 'travel' | 'shift' | null {
  const [first, second, third] = doubted;
  const last = doubted.at(-1);
  if (!first || !second || !last) return null;
  const agree =
    third ||
    keepsPace(first, second, going) ||
    (trusted && isSteady(trusted, first, second, going));
  if (!agree) return null;

  const paceMps = Math.max(going.paceMps, speedBetween(first, second));
  if (trusted && !isRideable(trusted, first, { ...going, paceMps })) {
    return secondsBetween(first, last) >= jumpDoubtS(trusted, first) ? 'shift' : null;
  }
  const doubtS = Math.max(START_DOUBT_S, runUpS(paceMps - going.paceMps));
  return secondsBetween(trusted ?? first, last) >= doubtS ? 'travel' : null;
}

/**
 * Hands an expected fix on at once, and holds a surprising one back until later fixes tell what it
 * was: a spike (dropped), real travel (handed on), or a lasting shift (the line is cut there).
 */
export function createJumpFilter(gauge: ScatterGauge, next: Stage): Stage {
  let trusted: Fix | null = null;
  let paceMps = 0;
  /** Every three neighbours in here are steady. */
  let doubted: Fix[] = [];

  const going = (): Going => ({ paceMps, scatterM: gauge.scatterM() });

  function trust(fixes: readonly Fix[]): void {
    for (const fix of fixes) {
      paceMps = trusted ? speedBetween(trusted, fix) : 0;
      trusted = fix;
      next.add(fix);
    }
    doubted = [];
  }

  function doubt(fix: Fix): void {
    const [a, b] = doubted.slice(-2);
    if (a && b && !isSteady(a, b, fix, going())) doubted = [b];
    doubted.push(fix);
  }

  function breakLine(): void {
    trusted = null;
    paceMps = 0;
    next.cut();
  }

  function reviewDoubted(): void {
    const explanation = explain(trusted, doubted, going());
    if (explanation === 'shift') breakLine();
    if (explanation) trust(doubted);
  }

  function isOnTrack(fix: Fix): boolean {
    if (!trusted || !isExpected(trusted, fix, going())) return false;
    const last = doubted.at(-1);
    if (!last) return true;
    // In time any place comes into reach, so a fix that stays with the doubted ones is no return.
    return (
      !isExpected(last, fix, going()) || metresBetween(trusted, fix) < metresBetween(last, fix)
    );
  }

  function cut(): void {
    reviewDoubted();
    doubted = [];
    breakLine();
  }

  return {
    add(fix) {
      const newest = doubted.at(-1) ?? trusted;
      if (newest && isSignalLost(newest, fix)) cut();
      // Doubted fixes are believed only when the one after them has not come back either.
      if (doubted.length > 0 && !isOnTrack(fix)) reviewDoubted();
      if (isOnTrack(fix)) trust([fix]);
      else doubt(fix);
      if (!trusted) reviewDoubted();
    },
    cut,
  };
}
