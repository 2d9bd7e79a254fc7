import { isFromFuture } from '@/domain/recording/fixClock';
import {
  elapsedMs,
  finishLog,
  isInLatestLeg,
  isOverdue,
  isUnbroken,
  legsUntil,
  pauseLog,
  type RideLog,
  stillForMs,
  undoPause,
} from '@/domain/recording/rideLog';
import { signalOf } from '@/domain/recording/signal';
import { createTrail } from '@/domain/recording/trail';
import type { Fix } from '@/domain/ride/fix';
import { judgeRide, trackLegs } from '@/domain/ride/judge';
import { RIDE_LIMITS } from '@/domain/ride/limits';
import { isWellFormed, roundFix, unpackFixes } from '@/domain/ride/packedFixes';
import type { Verdict } from '@/domain/ride/ride';
import { createTracker, type Tracker } from '@/domain/ride/tracker';
import { SECOND_MS } from '@/domain/time';
import type { Clock } from '@/lib/ports/Clock';
import type { CurrentRide } from '@/lib/stores/currentRide';

import type { RiderStorage } from '../storage/riderStorage';
import type { Journal } from './journal';

export const LOG_NAME = 'ride';

/** One ride's log, fixes and running totals, kept in step with each other. */
export interface Recording {
  log(): RideLog;
  changeLog(next: (log: RideLog, now: number) => RideLog): void;
  receive(batch: readonly Fix[]): void;
  /** Pauses at the last sign of life, if the app has been dead for longer than can be bridged. */
  pauseIfInterrupted(): void;
  finishIfOverdue(): void;
  /** Brings the phone's copy up to date. After a failure, the next call makes up for it. */
  store(): Promise<void>;
  view(): CurrentRide;
}

const shifted = (fix: Fix, ms: number): Fix => (ms === 0 ? fix : { ...fix, at: fix.at + ms });

function replay(log: RideLog, fixes: readonly Fix[]): Tracker {
  const tracker = createTracker();
  trackLegs(tracker, legsUntil(log, Infinity), fixes);
  if (log.status !== 'recording') tracker.endLeg();
  return tracker;
}

export function createRecording(
  storage: RiderStorage,
  clock: Clock,
  journal: Journal,
  storedLog: RideLog,
): Recording {
  const fixes = unpackFixes(journal.stored);
  let tracker = replay(storedLog, fixes);
  let trailOf = createTrail();
  let log = storedLog;
  let verdict: Verdict | null = null;
  let unstored = false;

  const aliveAt = (): number => Math.max(log.resumedAt, fixes.at(-1)?.at ?? 0);
  let latest = log.closedLegs.at(-1)?.to ?? 0;

  /** The ride's own time, which runs on when the phone's clock is set back. */
  function rideTime(): number {
    const now = clock.now() + log.clockSetBackMs;
    latest = Math.max(latest, aliveAt(), now);
    if (log.status !== 'finished' && isFromFuture(latest, now)) {
      log = { ...log, clockSetBackMs: log.clockSetBackMs + latest - now };
    }
    return latest;
  }

  function setLog(next: RideLog): void {
    log = next;
    if (log.status !== 'recording') tracker.endLeg();
  }

  function finishIfOverdue(now = rideTime()): void {
    const { lastMovedAt } = tracker.progress();
    if (log.status === 'finished' || !isOverdue(log, lastMovedAt, now)) return;
    setLog(finishLog(log, lastMovedAt ?? now, true));
  }

  function add(fix: Fix): void {
    finishIfOverdue(fix.at);
    const earliest = (fixes.at(-1)?.at ?? -Infinity) + RIDE_LIMITS.closestFixesMs;
    if (fix.at < earliest || !isInLatestLeg(log, fix.at)) return;
    fixes.push(fix);
    journal.add(fix);
    tracker.add(fix);
    verdict = null;
  }

  /** Fixes that were held back while the app was dead can show that the ride never stopped. */
  function resumeIfUninterrupted(batch: readonly Fix[], now: number): void {
    if (log.status !== 'paused' || !log.unattended) return;
    const since = batch.map(({ at }) => at).filter((at) => at > aliveAt());
    if (since.length === 0 || !isUnbroken([aliveAt(), ...since, now])) return;
    log = undoPause(log);
    tracker = replay(log, fixes);
    trailOf = createTrail();
  }

  return {
    log: () => log,
    finishIfOverdue,
    changeLog(next) {
      const now = rideTime();
      setLog(next(log, now));
    },
    receive(batch) {
      const now = rideTime();
      const usable = batch
        .filter((fix) => isWellFormed(fix) && !isFromFuture(fix.at, clock.now()))
        .map((fix) => roundFix(shifted(fix, log.clockSetBackMs)))
        .sort((a, b) => a.at - b.at);
      resumeIfUninterrupted(usable, now);
      usable.forEach(add);
      if (log.status !== 'recording') tracker.endLeg();
    },
    pauseIfInterrupted() {
      const interrupted = !isUnbroken([aliveAt(), rideTime()]) && log.status === 'recording';
      if (interrupted) setLog(pauseLog(log, aliveAt(), true));
    },
    async store() {
      unstored = true;
      // The log goes first: fixes stored under an older log would count the time of a pause.
      if (log !== storedLog) await storage.write(LOG_NAME, log);
      storedLog = log;
      await journal.flush();
      unstored = false;
    },
    view() {
      const now = rideTime();
      const { position, lastMovedAt, ...progress } = tracker.progress();
      const lastFix = fixes.at(-1) ?? null;
      const toPhoneMs = -log.clockSetBackMs;
      const still = stillForMs(log, lastMovedAt, now) >= RIDE_LIMITS.askWhenStillMs;
      if (log.status === 'finished') verdict ??= judgeRide(log.closedLegs, fixes);
      return {
        id: log.id,
        status: log.status,
        unattended: log.unattended,
        elapsedS: Math.floor(elapsedMs(log, now) / SECOND_MS),
        progress: {
          ...progress,
          position: position && shifted(position, toPhoneMs),
          lastMovedAt: lastMovedAt && lastMovedAt + toPhoneMs,
        },
        trail: trailOf(tracker.line(), tracker.tip()),
        lastFix: lastFix && shifted(lastFix, toPhoneMs),
        signal: signalOf(lastFix && lastFix.at >= log.resumedAt ? lastFix : null, now),
        idle: still && log.status === 'recording',
        unstored,
        verdict,
      };
    },
  };
}
