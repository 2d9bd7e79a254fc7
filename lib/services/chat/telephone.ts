import { createStore, type StoreApi } from 'zustand/vanilla';

import { type Call, CALL_LIMITS } from '@/domain/chat/call';
import { SECOND_MS } from '@/domain/time';
import type { ChatApi } from '@/lib/api/chat';
import { failureOf, mayPass } from '@/lib/api/errors';
import type { Randomness } from '@/lib/ports/Randomness';
import type { VoiceTransport } from '@/lib/ports/VoiceTransport';
import { backoffMs } from '@/lib/utils/backoff';
import { keepWatching } from '@/lib/utils/keepWatching';
import { reportError } from '@/lib/utils/reportError';

import { type CallEnding, type CurrentCall, isUnderWay } from './currentCall';

export const ENDING_SHOWN_MS = 4 * SECOND_MS;
/** The server ends the ringing. This is for a phone that no longer hears from it. */
export const GIVE_UP_MS = CALL_LIMITS.ringsMs + 5 * SECOND_MS;
const MOST_HANG_UP_TRIES = 8;

export interface Telephone {
  /** A call that is over stays for a moment, to say why. */
  readonly call: StoreApi<CurrentCall | null>;
  /** Does nothing during another call. */
  dial(partnerId: string): void;
  accept(): void;
  /** Also declines, and cancels. It holds at once, offline too. */
  hangUp(): void;
  mute(muted: boolean): void;
  /** Begins taking calls, and returns the way to stop, which hangs up. */
  start(): () => void;
}

interface Parts {
  readonly api: Pick<ChatApi, 'startCall' | 'changeCall' | 'watchCall' | 'watchRinging'>;
  readonly voice: VoiceTransport;
  readonly random: Pick<Randomness, 'id'>;
  /** A call that may not ring runs out, and is missed. */
  mayRing(): boolean;
}

export function createTelephone({ api, voice, random, mayRing }: Parts): Telephone {
  const call = createStore<CurrentCall | null>(() => null);
  const offered = new Set<string>();
  let ringing: readonly Call[] = [];
  let unwatch: (() => void) | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  /** Replies come late and in any order, so each step first asks whether its call is still on. */
  function current(id: string): CurrentCall | null {
    const now = call.getState();
    return now?.id === id && isUnderWay(now) ? now : null;
  }

  function update(id: string, change: Partial<CurrentCall>): void {
    if (current(id)) call.setState(change);
  }

  function after(ms: number, step: () => void): void {
    clearTimeout(timer);
    timer = setTimeout(step, ms);
  }

  /** Without an ending, the call leaves the screen at once. */
  function finish(id: string, ending: CallEnding | null, error?: unknown): void {
    const last = current(id);
    if (!last) return;
    clearTimeout(timer);
    unwatch?.();
    voice.leave().catch(reportError);
    call.setState(ending && { ...last, status: ending, failure: failureOf(error) }, true);
    if (ending) after(ENDING_SHOWN_MS, () => call.setState(null, true));
    offer();
  }

  function tellHungUp(id: string, tries = 1): void {
    api.changeCall({ id, change: 'hangUp' }).catch((error: unknown) => {
      if (mayPass(error) && tries < MOST_HANG_UP_TRIES)
        setTimeout(() => tellHungUp(id, tries + 1), backoffMs(tries));
    });
  }

  // The server may have acted, with only its reply lost.
  const failer = (id: string) => (error: unknown) => {
    finish(id, 'failed', error);
    tellHungUp(id);
  };

  function stay(id: string): void {
    after(CALL_LIMITS.stayEveryMs, () => {
      stay(id);
      api.changeCall({ id, change: 'stay' }).then(hearReply, () => undefined);
    });
  }

  function connect(id: string): void {
    update(id, { status: 'connecting' });
    stay(id);
    const connected = (): void => update(id, { status: 'connected', connectedAt: Date.now() });
    voice.join(id).then(connected, failer(id));
  }

  function hear(stored: Call | null): void {
    if (!stored || stored.state === 'ringing') return;
    const { id, state } = stored;
    const status = current(id)?.status;
    // The caller has given up, or the rider has answered on another phone.
    if (status === 'incoming') finish(id, null);
    else if (state !== 'active') finish(id, status === 'answering' ? 'ended' : state);
    else if (status === 'dialling' || status === 'answering') connect(id);
  }
  const hearReply = (reply: { call: Call }): void => hear(reply.call);

  function offer(): void {
    const waiting = ringing.find(({ id }) => !offered.has(id));
    if (!waiting || isUnderWay(call.getState()) || !mayRing()) return;
    const { id, callerId } = waiting;
    offered.add(id);
    call.setState({ id, partnerId: callerId, status: 'incoming' }, true);
    after(GIVE_UP_MS, () => finish(id, null));
    unwatch = api.watchCall(id, hear);
  }

  function awaitAnswer(started: Call): void {
    const { id } = started;
    // The rider hung up before the server knew of the call.
    if (!current(id)) return tellHungUp(id);
    after(GIVE_UP_MS, () => {
      finish(id, 'missed');
      tellHungUp(id);
    });
    unwatch = api.watchCall(id, hear);
    hear(started);
  }

  function hangUp(): void {
    const now = call.getState();
    if (!now || !isUnderWay(now)) return call.setState(null, true);
    finish(now.id, null);
    tellHungUp(now.id);
  }

  return {
    call,
    hangUp,
    dial(partnerId) {
      if (isUnderWay(call.getState())) return;
      const id = random.id();
      clearTimeout(timer);
      call.setState({ id, partnerId, status: 'dialling' }, true);
      api
        .startCall({ id, calleeId: partnerId })
        .then((reply) => awaitAnswer(reply.call), failer(id));
    },
    accept() {
      const now = call.getState();
      if (now?.status !== 'incoming') return;
      clearTimeout(timer);
      update(now.id, { status: 'answering' });
      api.changeCall({ id: now.id, change: 'accept' }).then(hearReply, failer(now.id));
    },
    mute(muted) {
      const now = call.getState();
      // Shown only once it holds, so that nobody speaks freely into an open microphone.
      if (now?.status === 'connected')
        voice.mute(muted).then(() => update(now.id, { muted }), reportError);
    },
    start() {
      const stop = keepWatching(api.watchRinging, (calls) => {
        ringing = calls ?? [];
        offer();
      });
      return () => {
        stop();
        ringing = [];
        hangUp();
      };
    },
  };
}
