import * as fc from 'fast-check';

import { PhoneStorage } from '@/test/support/phoneStorage';

import { openRiderStorage } from '../storage/riderStorage';
import { hasRoomForRide, judgeTracking, type PhoneFacts } from '../trackingHealth';

const HEALTHY: PhoneFacts = {
  access: 'precise',
  always: true,
  signal: 'good',
  saver: false,
  optimised: false,
  hasRoom: true,
  alerts: 'allowed',
};

test.each<[Partial<PhoneFacts>, string, string, string | null]>([
  [{ access: 'switched_off' }, 'blocked', 'services', 'openSettings'],
  [{ access: 'unasked' }, 'blocked', 'permission', 'askWhileUsing'],
  [{ access: 'denied' }, 'blocked', 'permission', 'openSettings'],
  [{ access: 'approximate' }, 'blocked', 'precision', 'openSettings'],
  [{ hasRoom: false }, 'blocked', 'room', null],
  [{ signal: 'weak' }, 'risky', 'signal', null],
  [{ signal: 'lost' }, 'risky', 'signal', null],
  [{ saver: true }, 'risky', 'saver', 'saver'],
  [{ optimised: true }, 'risky', 'optimised', 'optimised'],
  [{ signal: 'searching' }, 'fine', 'signal', null],
  [{ always: false }, 'fine', 'always', 'askAlways'],
  [{ alerts: 'unasked' }, 'fine', 'alerts', 'askAlerts'],
  [{ alerts: 'denied' }, 'fine', 'alerts', 'openSettings'],
])('%j is %s, and only %s is marked', (change, verdict, name, remedy) => {
  const health = judgeTracking({ ...HEALTHY, ...change });
  const marked = health.checks.filter(({ state }) => state !== 'fine' && state !== 'waiting');
  expect([health.verdict, marked]).toMatchObject([verdict, [{ name, remedy }]]);
});

test('it says blocked just when no ride could start, and offers only what the system would do', () => {
  const anyPhone = fc.record<PhoneFacts>({
    access: fc.constantFrom('precise', 'approximate', 'unasked', 'denied', 'switched_off'),
    always: fc.boolean(),
    signal: fc.constantFrom('searching', 'good', 'weak', 'lost'),
    saver: fc.boolean(),
    optimised: fc.option(fc.boolean()),
    hasRoom: fc.boolean(),
    alerts: fc.constantFrom('allowed', 'unasked', 'denied', null),
  });
  const holds = fc.property(anyPhone, (facts) => {
    const { verdict, checks } = judgeTracking(facts);
    const isPrecise = facts.access === 'precise';
    expect(verdict === 'blocked').toBe(!isPrecise || !facts.hasRoom);
    if (verdict !== 'fine') expect(checks[0]?.state).toBe(verdict);
    expect(checks.some(({ remedy }) => remedy === 'askAlways')).toBe(isPrecise && !facts.always);
    expect(checks.some(({ name }) => name === 'optimised')).toBe(facts.optimised !== null);
  });
  fc.assert(holds, { seed: 7 });
});

test('the check for room leaves nothing behind, and notices a full phone', async () => {
  const phone = new PhoneStorage();
  const storage = openRiderStorage(phone, 'ann');
  expect([await hasRoomForRide(storage), phone.used]).toEqual([true, 0]);
  phone.capacity = 1000;
  expect([await hasRoomForRide(storage), phone.used]).toEqual([false, 0]);
});
