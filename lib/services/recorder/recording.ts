import {
  elapsedMs,
  finishLog,
  isOverdue,
  legsUntil,
  pauseLog,
  type RideLog,
  stillForMs,
} from '@/domain/recording/rideLog';
import { signalOf } from '@/domain/recording/signal';
import { createTrail } from '@/domain/recording/trail';
import type { Fix } from '@/domain/ride/fix';
import { judgeRide, trackLegs } from '@/domain/ride/judge';
import { RIDE_LIMITS } from '@/domain/ride/limits';
import { unpackFixes } from '@/domain/ride/packedFixes';
import type { Verdict } from '@/domain/ride/ride';
import { createTracker } from '@/domain/ride/tracker';
import { SECOND_MS } from '@/domain/time';
import type { CurrentRide } from '@/lib/stores/currentRide';

import type { RiderStorage } from '../storage/riderStorage';
import type { Journal } from './journal';

export const LOG_NAME = 'ride';

/** One ride's log, fixes and running totals, kept in step with each other. */
export interface Recording {
  log(): RideLog;
  setLog(next: RideLog): void;
  add(fix: Fix): void;
  /** Pauses at the last sign of life, if the app has been dead for longer than can be bridged. */
  pauseIfInterrupted(now: number): void;
  finishIfOverdue(now: number): void;
  /** Brings the phone's copy up to date. After a failure, the next call makes up for it. */
  store(): Promise<void>;
  view(now: number): CurrentRide;
}

export function createRecording(
  storage: RiderStorage,
  journal: Journal,
  storedLog: RideLog,
): Recording {
  const fixes = unpackFixes(journal.stored);
  const tracker = createTracker();
  const trailOf = createTrail();
  let log = storedLog;
  let verdict: Verdict | null = null;
  let unstored = false;

  function setLog(next: RideLog): void {
    log = next;
    if (log.status !== 'recording') tracker.endLeg();
    if (log.status === 'finished') verdict = judgeRide(log.closedLegs, fixes);
  }

  function finishIfOverdue(now: number): void {
    const { lastMovedAt } = tracker.progress();
    if (log.status === 'finished' || !isOverdue(log, lastMovedAt, now)) return;
    setLog(finishLog(log, lastMovedAt ?? now, true));
  }

  trackLegs(tracker, legsUntil(log, Infinity), fixes);
  setLog(log);

  return {
    log: () => log,
    setLog,
    finishIfOverdue,
    add(fix) {
      finishIfOverdue(fix.at);
      const earliest = (fixes.at(-1)?.at ?? -Infinity) + RIDE_LIMITS.closestFixesMs;
      if (log.status !== 'recording' || fix.at < Math.max(log.resumedAt, earliest)) return;
      fixes.push(fix);
      journal.add(fix);
      tracker.add(fix);
    },
    pauseIfInterrupted(now) {
      const aliveAt = Math.max(log.resumedAt, fixes.at(-1)?.at ?? 0);
      const interrupted = log.status === 'recording' && now - aliveAt > RIDE_LIMITS.longestBridgeMs;
      if (interrupted) setLog(pauseLog(log, aliveAt, true));
    },
    async store() {
      unstored = true;
      // The log goes first: fixes stored under an older log would count the time of a pause.
      if (log !== storedLog) await storage.write(LOG_NAME, log);
      storedLog = log;
      await journal.flush();
      unstored = false;
    },
    view(now) {
      const progress = tracker.progress();
      const lastFix = fixes.at(-1) ?? null;
      const still = stillForMs(log, progress.lastMovedAt, now) >= RIDE_LIMITS.askWhenStillMs;
      return {
        id: log.id,
        status: log.status,
        unattended: log.unattended,
        elapsedS: Math.floor(elapsedMs(log, now) / SECOND_MS),
        progress,
        trail: trailOf(tracker.line()),
        lastFix,
        signal: signalOf(lastFix && lastFix.at >= log.resumedAt ? lastFix : null, now),
        idle: still && log.status === 'recording',
        unstored,
        verdict,
      };
    },
  };
}
