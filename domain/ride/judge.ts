import { SECOND_MS } from '../time';
import type { Fix, Leg } from './fix';
import { RIDE_LIMITS } from './limits';
import type { RideOutcome, Verdict } from './ride';
import { isAccurate } from './stage';
import { encodeLine } from './storedLine';
import { createTracker, type Tracker } from './tracker';

/** Up to this long without a good fix is an ordinary wait, such as for the first one. */
const USUAL_WAIT_MS = 30 * SECOND_MS;

interface RecordedLeg extends Leg {
  readonly fixes: Fix[];
}

/** Leaves out fixes that lie in no leg, or are not later than the last one kept. */
function sortIntoLegs(legs: readonly Leg[], fixes: readonly Fix[]): RecordedLeg[] {
  const recorded = legs.map((leg): RecordedLeg => ({ ...leg, fixes: [] }));
  let newestAt = -Infinity;
  for (const fix of fixes) {
    const leg = fix.at > newestAt ? legAt(recorded, fix.at) : null;
    if (!leg) continue;
    leg.fixes.push(fix);
    newestAt = fix.at;
  }
  return recorded;
}

/** A search rather than a cursor, so that one stray time cannot skip the legs before it. */
function legAt(legs: readonly RecordedLeg[], at: number): RecordedLeg | null {
  let low = 0;
  for (let high = legs.length; low < high;) {
    const middle = (low + high) >> 1;
    if ((legs[middle]?.to ?? Infinity) < at) low = middle + 1;
    else high = middle;
  }
  const leg = legs[low];
  return leg && leg.from <= at ? leg : null;
}

/** Feeds a recording to a tracker, leaving the last leg open so that the ride can go on. */
export function trackLegs(tracker: Tracker, legs: readonly Leg[], fixes: readonly Fix[]): void {
  sortIntoLegs(legs, fixes).forEach((leg, index) => {
    if (index > 0) tracker.endLeg();
    for (const fix of leg.fixes) tracker.add(fix);
  });
}

function timeWithoutSignalMs(legs: readonly Leg[], fixes: readonly Fix[]): number {
  let total = 0;
  for (const leg of sortIntoLegs(legs, fixes)) {
    let since = leg.from;
    for (const { at } of [...leg.fixes.filter(isAccurate), { at: leg.to }]) {
      if (at - since > USUAL_WAIT_MS) total += at - since;
      since = at;
    }
  }
  return total;
}

export function judgeRide(legs: readonly Leg[], fixes: readonly Fix[]): Verdict {
  const [firstLeg] = legs;
  const lastLeg = legs.at(-1);
  if (!firstLeg || !lastLeg) throw new RangeError('A ride needs at least one leg');

  const tracker = createTracker();
  trackLegs(tracker, legs, fixes);
  tracker.endLeg();
  const { distanceM, maxSpeedKmh, flag } = tracker.progress();
  const distanceKm = Math.round(distanceM) / 1000;
  const durationMs = legs.reduce((sum, leg) => sum + (leg.to - leg.from), 0);

  function outcome(): RideOutcome {
    if (flag) return 'flagged';
    if (distanceKm >= RIDE_LIMITS.shortestKm) return 'counted';
    return timeWithoutSignalMs(legs, fixes) > durationMs / 2 ? 'weak_gps' : 'too_short';
  }

  return {
    outcome: outcome(),
    startedAt: firstLeg.from,
    endedAt: lastLeg.to,
    distanceKm,
    durationS: Math.round(durationMs / SECOND_MS),
    maxSpeedKmh: Math.round(maxSpeedKmh * 10) / 10,
    ...encodeLine(tracker.line(), firstLeg.from),
    flag,
  };
}
