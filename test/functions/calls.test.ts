import type { CallableInput } from '@/domain/callables';
import { type Call, CALL_LIMITS } from '@/domain/chat/call';
import { expireCalls } from '@/functions/src/chat/calls';

import { ring } from './chatting';
import { answerTo, type Onboarded, setUpServer } from './harness';
import { tie } from './posting';

const { server, read, find, onboard, pass, runErrands, runErrandsTwice } = setUpServer();

let ann: Onboarded;
let bob: Onboarded;
let cy: Onboarded;
beforeEach(async () => {
  [ann, bob, cy] = await Promise.all([onboard(), onboard(), onboard()]);
});

const act = async (rider: Onboarded, change: CallableInput<'changeCall'>['change'], { id }: Call) =>
  (await rider.call('changeCall', { id, change })).call.state;
const stateOf = async ({ id }: Call) => (await read(`calls/${id}`))?.state;
const toldTo = async ({ uid }: Onboarded) =>
  (await find('notifications', 'userId', uid)).map(({ kind }) => kind);

test('a call that nobody touches is missed at 30 s, with one notification', async () => {
  const call = await ring(ann, bob);
  expect(await ring(ann, bob, call.id)).toEqual(call);
  pass(CALL_LIMITS.ringsMs - 1);
  await expireCalls(server);
  expect([await stateOf(call), await toldTo(bob)]).toEqual(['ringing', ['call']]);

  pass(1);
  await runErrandsTwice();
  expect([await stateOf(call), await toldTo(bob)]).toEqual(['missed', ['missedCall']]);
  expect([await act(bob, 'accept', call), await toldTo(ann)]).toEqual(['missed', []]);
});

test('an accepted call outlasts the ringing, until both phones fall silent', async () => {
  const call = await ring(ann, bob);
  expect(await answerTo(act(cy, 'accept', call))).toBe('gone');
  expect(await answerTo(ring(cy, bob, call.id))).toBe('invalid_input');
  expect([await act(ann, 'accept', call), await act(bob, 'accept', call)]).toEqual([
    'ringing',
    'active',
  ]);

  pass(CALL_LIMITS.silentMs - 1);
  await runErrands();
  await act(ann, 'stay', call);
  pass(CALL_LIMITS.silentMs - 1);
  await expireCalls(server);
  expect(await stateOf(call)).toBe('active');
  pass(1);
  await expireCalls(server);
  expect([await stateOf(call), await toldTo(bob)]).toEqual(['ended', []]);
});

test('declining leaves no notification, and giving up leaves a missed call', async () => {
  expect([await act(bob, 'hangUp', await ring(ann, bob)), await toldTo(bob)]).toEqual([
    'declined',
    [],
  ]);
  expect(await act(ann, 'hangUp', await ring(ann, bob))).toBe('missed');
  expect(await toldTo(bob)).toEqual(['missedCall']);
});

test('of two who call a rider at once, one rings and one finds them busy', async () => {
  const calls = await Promise.all([ring(ann, cy), ring(bob, cy)]);
  expect(calls.map(({ state }) => state).sort()).toEqual(['busy', 'ringing']);
  expect((await toldTo(cy)).sort()).toEqual(['call', 'missedCall']);
});

test('a rider whose app died in a call can dial again at once', async () => {
  const first = await ring(ann, bob);
  await act(bob, 'accept', first);
  expect([(await ring(ann, bob)).state, await stateOf(first)]).toEqual(['ringing', 'ended']);
});

test('a block ends the call between the two, no other, and stops the next', async () => {
  const call = await ring(ann, bob);
  await act(bob, 'accept', call);
  await tie(bob, 'block', cy);
  expect(await stateOf(call)).toBe('active');
  await tie(bob, 'block', ann);
  expect(await stateOf(call)).toBe('ended');
  for (const [caller, callee] of [
    [ann, bob],
    [bob, ann],
    [ann, ann],
  ] as const)
    expect(await answerTo(ring(caller, callee))).toBe('rider_unavailable');

  const ringing = await ring(ann, cy);
  await tie(ann, 'block', cy);
  expect([await stateOf(ringing), await toldTo(cy)]).toEqual(['declined', []]);
});
