import { MINUTE_MS, SECOND_MS } from '../time';

export const CALL_LIMITS = {
  ringsMs: 30 * SECOND_MS,
  /** Each phone in a call says this often that it is still there. */
  stayEveryMs: MINUTE_MS,
  /** A call that neither has spoken for in this long is over. */
  silentMs: 3 * MINUTE_MS,
} as const;

export type CallState = 'ringing' | 'active' | 'ended' | 'missed' | 'declined' | 'busy';

/** `calls/{id}`. */
export interface Call {
  readonly id: string;
  readonly conversationId: string;
  readonly callerId: string;
  readonly calleeId: string;
  readonly state: CallState;
  readonly startedAt: number;
  readonly answeredAt: number | null;
  readonly endedAt: number | null;
  /** When it closes by itself. Null once it is closed. */
  readonly expiresAt: number | null;
}

export const CALL_CHANGES = ['accept', 'stay', 'hangUp'] as const;

export const isOpen = (call: Call | undefined, now: number): boolean =>
  (call?.expiresAt ?? 0) > now;

const closed = (call: Call, state: CallState, endedAt: number): Call => ({
  ...call,
  state,
  endedAt,
  expiresAt: null,
});

export function afterExpiry(call: Call, now: number): Call {
  if (call.expiresAt === null || isOpen(call, now)) return call;
  return closed(call, call.state === 'ringing' ? 'missed' : 'ended', call.expiresAt);
}

/** Returns the same call where the change does not apply. */
export function afterChange(
  call: Call,
  change: (typeof CALL_CHANGES)[number],
  riderId: string,
  now: number,
): Call {
  if (!isOpen(call, now)) return afterExpiry(call, now);
  const isCallee = riderId === call.calleeId;
  const expiresAt = now + CALL_LIMITS.silentMs;

  if (call.state === 'active')
    return change === 'hangUp' ? closed(call, 'ended', now) : { ...call, expiresAt };
  if (change === 'hangUp') return closed(call, isCallee ? 'declined' : 'missed', now);
  return change === 'accept' && isCallee
    ? { ...call, state: 'active', answeredAt: now, expiresAt }
    : call;
}
