import { DEAD_BEACON_MS, LIVE_LIMITS } from '@/domain/live/limits';
import { QUIET_AFTER_MS, type Sighting } from '@/domain/live/sighting';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';

import type { Beacons } from './beaconWatch';

/**
 * A rider who changes cell or live id goes a moment before coming back, so whoever goes is held
 * that long, and longer while a new beacon that may be theirs is still being read.
 */
const HANDOVER_MS = { usual: 3 * SECOND_MS, longest: 8 * SECOND_MS };
/** Leaves the answer time to arrive before its rider would be shown as quiet. */
const READ_BY_MS = QUIET_AFTER_MS.read - 7 * SECOND_MS;

/** What the viewer knows about one live id. All times are the server's. */
export interface Trace {
  readonly liveId: string;
  beaconAt: number;
  /** When the beacon was last found in the query, and when it was first found missing. */
  listedAt: number;
  missedAt: number | null;
  /** The time of the beacon for which the position was last read. */
  readFor: number | null;
  readAt: number;
  /** The newest that has arrived. It outlasts `lostAt`, so that a late answer can't undo that. */
  sighting: Sighting | null;
  /** When the rider turned out to have left, or to be hidden from this viewer. */
  lostAt: number | null;
  /** A listener has answered, so silence since then is the rider's own. */
  heard: boolean;
}

function newTrace(liveId: string): Trace {
  const unknown = { missedAt: null, readFor: null, sighting: null, lostAt: null };
  return { liveId, beaconAt: 0, listedAt: 0, readAt: 0, heard: false, ...unknown };
}

export function record(trace: Trace, sighting: Sighting | null, now: number): void {
  if (!sighting) {
    trace.lostAt ??= now;
  } else if (sighting.seenAt > (trace.sighting?.seenAt ?? 0)) {
    trace.sighting = sighting;
    trace.lostAt = null;
  }
}

export function hasGone({ lostAt, missedAt }: Trace, isReading: boolean, now: number): boolean {
  const goneMs = now - Math.min(lostAt ?? now, missedAt ?? now);
  return goneMs >= (isReading ? HANDOVER_MS.longest : HANDOVER_MS.usual);
}

/** The latest moment at which to read the position: about once a minute, or sooner on news. */
export function readDeadline(trace: Trace): number {
  const { beaconAt, readFor, readAt, sighting, lostAt, heard } = trace;
  if (readFor === null) return 0;
  if (heard) return Infinity;
  const hasNews = beaconAt > Math.max(readFor, sighting?.seenAt ?? 0);
  const staleAt =
    sighting && lostAt === null
      ? sighting.seenAt + READ_BY_MS
      : beaconAt + LIVE_LIMITS.publishEveryMs;
  return hasNews ? staleAt : Math.max(staleAt, readAt + MINUTE_MS);
}

/** While `complete` is false, a missing beacon may just not have loaded. */
export function matchBeacons(
  traces: Map<string, Trace>,
  ranges: readonly Beacons[],
  complete: boolean,
  now: number,
): void {
  const list = (beaconAt: number, liveId: string): void => {
    if (now - beaconAt > DEAD_BEACON_MS) return;
    let trace = traces.get(liveId);
    if (!trace) traces.set(liveId, (trace = newTrace(liveId)));
    trace.beaconAt = Math.max(trace.beaconAt, beaconAt);
    trace.listedAt = now;
    trace.missedAt = null;
  };
  ranges.forEach((beacons) => beacons.forEach(list));

  traces.forEach((trace, liveId) => {
    if (trace.listedAt === now) return;
    if (complete) trace.missedAt ??= now;
    if (now - (trace.missedAt ?? now) > HANDOVER_MS.longest) traces.delete(liveId);
  });
}
