import * as fc from 'fast-check';

import { afterChange, afterExpiry, type Call, CALL_CHANGES, CALL_LIMITS } from '../call';

const RINGING: Call = {
  id: 'call-1',
  conversationId: 'direct_ann_bob',
  callerId: 'ann',
  calleeId: 'bob',
  state: 'ringing',
  startedAt: 0,
  answeredAt: null,
  endedAt: null,
  expiresAt: CALL_LIMITS.ringsMs,
};

test('a call is missed at 30 s, and not a moment sooner', () => {
  expect(afterExpiry(RINGING, 29_999)).toBe(RINGING);
  expect(afterExpiry(RINGING, 45_000)).toMatchObject({ state: 'missed', endedAt: 30_000 });
  expect(afterChange(RINGING, 'accept', 'bob', 29_999).state).toBe('active');
  expect(afterChange(RINGING, 'accept', 'bob', 30_000).state).toBe('missed');
});

test('whatever either does, only the callee answers, and a closed call stays as it is', () => {
  const step = fc.record({
    change: fc.constantFrom(...CALL_CHANGES),
    by: fc.constantFrom('ann', 'bob'),
    waitMs: fc.oneof(fc.nat(10_000), fc.nat(2 * CALL_LIMITS.silentMs)),
  });
  const property = fc.property(fc.array(step), (steps) => {
    let [call, now] = [RINGING, 0];
    for (const { change, by, waitMs } of steps) {
      const next = afterChange(call, change, by, (now += waitMs));
      if (call.endedAt !== null) expect(next).toBe(call);
      if (next.answeredAt !== call.answeredAt) expect([change, by]).toEqual(['accept', 'bob']);
      if (change === 'hangUp') expect(next.endedAt).not.toBeNull();
      expect(next.expiresAt === null).toBe(next.endedAt !== null);
      call = next;
    }
  });
  fc.assert(property, { seed: 1 });
});
