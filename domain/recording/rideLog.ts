import type { Leg } from '../ride/fix';
import { RIDE_LIMITS } from '../ride/limits';

/** When the ride on this phone ran and when it stood paused. Its fixes are kept apart. */
export interface RideLog {
  readonly id: string;
  readonly status: 'recording' | 'paused' | 'finished';
  readonly startedAt: number;
  /** The latest start or resume, which opens a leg while the status is `recording`. */
  readonly resumedAt: number;
  readonly closedLegs: readonly Leg[];
  /** The app, not the rider, paused or finished it. */
  readonly unattended: boolean;
  /** How far the phone's clock has been set back during the ride, whose own times run on. */
  readonly clockSetBackMs: number;
}

export function startLog(id: string, at: number): RideLog {
  return {
    id,
    status: 'recording',
    startedAt: at,
    resumedAt: at,
    closedLegs: [],
    unattended: false,
    clockSetBackMs: 0,
  };
}

/** All the legs, with the open one running until `at`. */
export function legsUntil(log: RideLog, at: number): readonly Leg[] {
  if (log.status !== 'recording') return log.closedLegs;
  return [...log.closedLegs, { from: log.resumedAt, to: Math.max(log.resumedAt, at) }];
}

/** A fix from just before a pause or the finish may be delivered after it. */
export function isInLatestLeg(log: RideLog, at: number): boolean {
  const end = log.status === 'recording' ? Infinity : (log.closedLegs.at(-1)?.to ?? 0);
  return at >= log.resumedAt && at <= end;
}

/** Whether these signs of life, in order, leave no gap that is too long to bridge. */
export function isUnbroken(times: readonly number[]): boolean {
  return times.every((at, index) => at - (times[index - 1] ?? at) <= RIDE_LIMITS.longestBridgeMs);
}

export function pauseLog(log: RideLog, at: number, unattended: boolean): RideLog {
  return { ...log, status: 'paused', closedLegs: legsUntil(log, at), unattended };
}

export function resumeLog(log: RideLog, at: number): RideLog {
  return { ...log, status: 'recording', resumedAt: at, unattended: false };
}

/** Opens the latest leg again, as if it had never been paused. */
export function undoPause(log: RideLog): RideLog {
  return { ...resumeLog(log, log.resumedAt), closedLegs: log.closedLegs.slice(0, -1) };
}

/** Ends the ride at `at`, which may lie before later legs; those are cut away. */
export function finishLog(log: RideLog, at: number, unattended: boolean): RideLog {
  const end = Math.max(log.startedAt, Math.min(at, log.startedAt + RIDE_LIMITS.longestMs));
  const closedLegs = legsUntil(log, end)
    .filter((leg) => leg.from <= end)
    .map((leg) => ({ from: leg.from, to: Math.min(leg.to, end) }));
  return { ...log, status: 'finished', closedLegs, unattended };
}

export function elapsedMs(log: RideLog, now: number): number {
  return legsUntil(log, now).reduce((sum, leg) => sum + leg.to - leg.from, 0);
}

/** Resuming is a sign of life, like moving. */
export function stillForMs(log: RideLog, lastMovedAt: number | null, now: number): number {
  return now - Math.max(log.resumedAt, lastMovedAt ?? 0);
}

/** A forgotten ride, or one at the limits of what the server takes, must end by itself. */
export function isOverdue(log: RideLog, lastMovedAt: number | null, now: number): boolean {
  return (
    stillForMs(log, lastMovedAt, now) >= RIDE_LIMITS.finishWhenStillMs ||
    now - log.startedAt >= RIDE_LIMITS.longestMs ||
    log.closedLegs.length >= RIDE_LIMITS.mostLegs
  );
}
