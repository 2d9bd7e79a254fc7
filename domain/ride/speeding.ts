import { metresBetween } from '../geo/point';
import type { Fix } from './fix';
import { RIDE_LIMITS } from './limits';
import { secondsBetween, speedBetween, type Stage, TOP_SPEED_MPS } from './stage';

/** Scatter makes single steps of a speeding car look this slow, so they don't end a burst. */
const DIP_MPS = 0.8 * TOP_SPEED_MPS;
/** One long step could be a jump. It takes two to show travel. */
const FEWEST_STEPS = 2;

interface SpeedingFilter extends Stage {
  /** Whether the rider is above the top speed now, which later stages do not get to see. */
  isFast(): boolean;
  /** Whether the fixes held back begin with a step at which the line will be cut. */
  holdsGap(): boolean;
  /** When the rider was last found speeding, or null if never. */
  lastSpeedingAt(): number | null;
}

interface Burst {
  readonly from: Fix;
  readonly fixes: Fix[];
  metres: number;
}

const lastsLong = ({ from }: Burst, to: Fix): boolean => to.at - from.at >= RIDE_LIMITS.speedingMs;

/** Holds a burst above the top speed back: a short one counts, and a long one is cut out. */
export function createSpeedingFilter(next: Stage): SpeedingFilter {
  let last: Fix | null = null;
  let burst: Burst | null = null;
  let lastSpeedingAt: number | null = null;

  /** One long, fast step flags nothing, but it is too fast to bridge. */
  function holdsGap(): boolean {
    return burst?.fixes[0] !== undefined && lastsLong(burst, burst.fixes[0]);
  }

  function release(): void {
    if (holdsGap()) next.cut();
    burst?.fixes.forEach((fix) => next.add(fix));
    burst = null;
  }

  function excludeUpTo(fix: Fix): void {
    burst = null;
    lastSpeedingAt = fix.at;
    next.cut();
    next.add(fix);
  }

  function step(from: Fix, to: Fix): void {
    const speed = speedBetween(from, to);
    const isFast = speed > TOP_SPEED_MPS;
    if (isFast && from.at === lastSpeedingAt) return excludeUpTo(to);
    if (!isFast && !burst) return next.add(to);

    burst ??= { from, fixes: [], metres: 0 };
    burst.fixes.push(to);
    burst.metres += metresBetween(from, to);
    const meanSpeed = burst.metres / secondsBetween(burst.from, to);
    const isLong = lastsLong(burst, to);
    if (speed < DIP_MPS || meanSpeed <= TOP_SPEED_MPS || (isLong && !isFast)) release();
    else if (isLong && burst.fixes.length >= FEWEST_STEPS) excludeUpTo(to);
  }

  return {
    add(fix) {
      if (last) step(last, fix);
      else next.add(fix);
      last = fix;
    },
    cut() {
      release();
      last = null;
      next.cut();
    },
    isFast: () => (burst?.fixes.length ?? 0) >= FEWEST_STEPS || last?.at === lastSpeedingAt,
    holdsGap,
    lastSpeedingAt: () => lastSpeedingAt,
  };
}
