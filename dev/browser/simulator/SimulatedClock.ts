import { RIDE_LIMITS } from '@/domain/ride/limits';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/time';
import type { Clock } from '@/lib/ports/Clock';

import type { PhoneStore } from './phoneStore';

const LONGEST_REWIND_MS = 12 * HOUR_MS;
/** Safely short of the lead at which the server refuses a ride. */
const LONGEST_LEAD_MS = RIDE_LIMITS.clockLeadMs - 5 * MINUTE_MS;

/** Real time plus an offset. It runs at ×1 by itself, and faster only by being pushed. */
export class SimulatedClock implements Clock {
  constructor(private readonly phone: PhoneStore) {}

  readonly now = (): number => Date.now() + this.phone.getState().clockOffsetMs;

  /** The latest time to which the clock may be pushed. */
  limit(): number {
    return Date.now() + LONGEST_LEAD_MS;
  }

  pushTo(time: number): void {
    const clockOffsetMs = Math.min(Math.round(time) - Date.now(), LONGEST_LEAD_MS);
    if (clockOffsetMs > this.phone.getState().clockOffsetMs) this.phone.setState({ clockOffsetMs });
  }

  /** Makes room for a sped-up ride, without letting it overlap the last one. */
  rewind(): void {
    const { recording, recordedUntil, clockOffsetMs } = this.phone.getState();
    if (recording) return;
    const earliest = Math.max(-LONGEST_REWIND_MS, recordedUntil + SECOND_MS - Date.now());
    this.phone.setState({ clockOffsetMs: Math.min(clockOffsetMs, earliest) });
  }
}
