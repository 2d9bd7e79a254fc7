import type { Fix, Leg } from '../ride/fix';
import { judgeRide } from '../ride/judge';
import { isWellFormed, packFixes } from '../ride/packedFixes';
import { isSignalLost } from '../ride/reach';
import { isAccurate, KMH_PER_MPS, speedBetween } from '../ride/stage';
import type { RideUpload } from '../ride/upload';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../time';

export const EXPLORING = {
  leastKmh: 8,
  /** Over a shorter step, the scatter of a phone at rest looks like speed. */
  closestFixesMs: 4 * SECOND_MS,
  endsAfterMs: 5 * MINUTE_MS,
  longestMs: 2 * HOUR_MS,
  /** Some 40 hours on the move. The rest of the phone's room is for rides. */
  mostUnsentChars: 300_000,
} as const;

/** One trip outside any ride. Each leg is a stretch above the least speed; nothing else is kept. */
export interface Outing {
  readonly legs: readonly Leg[];
  readonly fixes: readonly Fix[];
}

export const NO_OUTING: Outing = { legs: [], fixes: [] };

export const isUsable = (fix: Fix): boolean => isWellFormed(fix) && isAccurate(fix);

/** Positions must show the speed, and so must the receiver where it reports one. */
function isBrisk(from: Fix, to: Fix): boolean {
  const speedMps = Math.min(speedBetween(from, to), to.speedMps || Infinity);
  return !isSignalLost(from, to) && speedMps * KMH_PER_MPS > EXPLORING.leastKmh;
}

/** The very same outing, if the step is too slow. */
export function withStep(outing: Outing, from: Fix, to: Fix): Outing {
  if (!isBrisk(from, to)) return outing;
  const { legs, fixes } = outing;
  const open = legs.at(-1);
  return open?.to === from.at
    ? { legs: [...legs.slice(0, -1), { ...open, to: to.at }], fixes: [...fixes, to] }
    : { legs: [...legs, { from: from.at, to: to.at }], fixes: [...fixes, from, to] };
}

export function isOver({ legs }: Outing, at: number): boolean {
  const [startedAt = at, movedAt = at] = [legs[0]?.from, legs.at(-1)?.to];
  return at - movedAt > EXPLORING.endsAfterMs || at - startedAt > EXPLORING.longestMs;
}

export const earnsCells = ({ legs, fixes }: Outing): boolean =>
  legs.length > 0 && judgeRide(legs, fixes).outcome === 'counted';

/** Named after its start, so that handing it over again after a kill makes no second parcel. */
export const uploadOf = ({ legs, fixes }: Outing): RideUpload => ({
  id: String(legs[0]?.from),
  legs: [...legs],
  fixes: packFixes(fixes),
});
