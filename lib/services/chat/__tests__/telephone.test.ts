import { simulatedVoice } from '@/dev/voice/simulatedVoice';
import type { CallableInput } from '@/domain/callables';
import { type Call, CALL_LIMITS, type CallState } from '@/domain/chat/call';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';
import { ApiError } from '@/lib/api/errors';
import type { Watcher } from '@/lib/api/reading';

import { wait } from '../../__tests__/story';
import { createTelephone, ENDING_SHOWN_MS, GIVE_UP_MS } from '../telephone';

const stored = (id: string, state: CallState) => ({ id, state, callerId: 'bob' }) as Call;

function pickUpTelephone({ mayRing = true } = {}) {
  const watchers = new Map<string, Watcher<Call>>();
  const api = {
    startCall: jest.fn(async ({ id }: { id: string }) => ({ call: stored(id, 'ringing') })),
    changeCall: jest.fn(async ({ id, change }: CallableInput<'changeCall'>) => ({
      call: stored(id, change === 'hangUp' ? 'ended' : 'active'),
    })),
    watchRinging: jest.fn((_: Watcher<Call[]>) => () => undefined),
    watchCall(id: string, watcher: Watcher<Call>) {
      watchers.set(id, watcher);
      return () => void watchers.delete(id);
    },
  };
  const voice = simulatedVoice();
  const random = { id: () => 'out' };
  const telephone = createTelephone({ api, voice, random, mayRing: () => mayRing });
  return {
    ...telephone,
    api,
    voice,
    watchers,
    stop: telephone.start(),
    status: () => telephone.call.getState()?.status,
    told: () => api.changeCall.mock.calls.map(([{ change }]) => change),
    ring: (id: string) => api.watchRinging.mock.lastCall![0]([stored(id, 'ringing')]),
    hear(id: string, state: CallState) {
      watchers.get(id)?.(stored(id, state));
      return wait(SECOND_MS);
    },
  };
}

test('a call connects, mutes, keeps itself alive, and leaves nothing running', async () => {
  const phone = pickUpTelephone();
  phone.dial('bob');
  phone.dial('cy');
  await wait(SECOND_MS);
  expect([phone.status(), phone.voice.heardIn()]).toEqual(['dialling', null]);
  await phone.hear('out', 'active');
  expect([phone.status(), phone.voice.heardIn()]).toEqual(['connected', 'out']);

  phone.mute(true);
  await wait(2 * CALL_LIMITS.stayEveryMs);
  expect([phone.call.getState()?.muted, phone.voice.heardIn()]).toEqual([true, null]);
  expect([phone.told(), phone.api.startCall.mock.calls.length]).toEqual([['stay', 'stay'], 1]);

  phone.mute(false);
  await phone.hear('out', 'ended');
  expect([phone.status(), phone.voice.heardIn()]).toEqual(['ended', null]);
  await wait(ENDING_SHOWN_MS);
  expect([phone.status(), phone.watchers.size, jest.getTimerCount()]).toEqual([undefined, 0, 0]);
});

test('hanging up before the server has the call hangs up again once it has', async () => {
  const phone = pickUpTelephone();
  phone.api.changeCall.mockRejectedValueOnce(new ApiError('gone'));
  phone.dial('bob');
  phone.hangUp();
  await wait(MINUTE_MS);
  expect([phone.status(), phone.told()]).toEqual([undefined, ['hangUp', 'hangUp']]);
});

test('hanging up while the answer is on its way opens no microphone', async () => {
  const phone = pickUpTelephone();
  phone.ring('in');
  phone.accept();
  phone.hangUp();
  await wait(SECOND_MS);
  expect([phone.status(), phone.voice.heardIn()]).toEqual([undefined, null]);
});

test('a call declined offline rings no more, and the server is told later', async () => {
  const phone = pickUpTelephone();
  phone.api.changeCall.mockRejectedValueOnce(new ApiError('unreachable'));
  phone.ring('in');
  phone.hangUp();
  phone.ring('in');
  await wait(SECOND_MS);
  expect([phone.status(), phone.told()]).toEqual([undefined, ['hangUp', 'hangUp']]);
});

test("ringing stops when the rider's other phone answers, or the server falls silent", async () => {
  const phone = pickUpTelephone();
  phone.ring('first');
  await phone.hear('first', 'active');
  expect([phone.status(), phone.voice.heardIn()]).toEqual([undefined, null]);

  phone.ring('second');
  expect(phone.status()).toBe('incoming');
  await wait(GIVE_UP_MS);
  expect([phone.status(), phone.told()]).toEqual([undefined, []]);

  phone.dial('bob');
  await wait(GIVE_UP_MS);
  expect([phone.status(), phone.told()]).toEqual(['missed', ['hangUp']]);
});

test("of two riders who dial each other, one gets the other's call", async () => {
  const phone = pickUpTelephone();
  phone.api.startCall.mockResolvedValueOnce({ call: stored('out', 'busy') });
  phone.dial('bob');
  phone.ring('in');
  await wait(ENDING_SHOWN_MS);
  expect(phone.call.getState()).toMatchObject({ id: 'in', status: 'incoming' });
});

test('a refusal says why, and a call without sound is hung up', async () => {
  const phone = pickUpTelephone();
  phone.api.startCall.mockRejectedValueOnce(new ApiError('rider_unavailable'));
  phone.dial('bob');
  await wait();
  expect(phone.call.getState()).toMatchObject({ status: 'failed', failure: 'rider_unavailable' });

  jest.spyOn(phone.voice, 'join').mockRejectedValue(new Error('No microphone'));
  phone.ring('in');
  phone.accept();
  await wait();
  expect(phone.call.getState()).toMatchObject({ id: 'in', status: 'failed', failure: null });
  expect(phone.api.changeCall).toHaveBeenLastCalledWith({ id: 'in', change: 'hangUp' });
});

test('a call that may not ring is left to run out, and stopping hangs up', async () => {
  const phone = pickUpTelephone({ mayRing: false });
  phone.ring('in');
  expect([phone.status(), phone.told()]).toEqual([undefined, []]);

  phone.dial('bob');
  await wait();
  await phone.hear('out', 'active');
  phone.stop();
  expect([phone.voice.heardIn(), phone.told()]).toEqual([null, ['hangUp']]);
});
