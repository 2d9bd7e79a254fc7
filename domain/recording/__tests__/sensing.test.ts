import * as fc from 'fast-check';

import { createFixClock } from '../fixClock';
import { createRestDetector } from '../rest';
import { signalOf } from '../signal';

describe('the fix clock', () => {
  function shiftAfter(stamps: number[], receipts: number[]) {
    const clock = createFixClock();
    stamps.forEach((stamp, index) => clock.observe(stamp, receipts[index]!));
    return clock.toPhoneTime(0);
  }

  test.each([
    ['ordinary delays', [0, 1000, 2000], [900, 1800, 2950]],
    ['a cached fix', [-600_000, 1000, 2000], [0, 1000, 2000]],
    ['a cached fix that comes twice', [-600_000, -600_000], [0, 10]],
    ['a backlog', [0, 1000, 2000], [60_000, 60_020, 60_040]],
  ])('sees no wrong clock in %s', (_, stamps, receipts) => {
    expect(shiftAfter(stamps, receipts)).toBe(0);
  });

  test('follows each change of the clock within two fixes', () => {
    fc.assert(
      fc.property(fc.array(fc.integer({ min: -999, max: 999 }), { minLength: 1 }), (minutes) => {
        const errors = minutes.flatMap((error) => [error * 60_000, error * 60_000]);
        const stamps = errors.map((_, second) => second * 1000);
        const receipts = stamps.map((stamp, index) => stamp + errors[index]!);
        expect(shiftAfter(stamps, receipts)).toBe(errors.at(-1));
      }),
      { seed: 1 },
    );
  });
});

describe('the rest detector', () => {
  function felt(gAt: (at: number) => number) {
    const rest = createRestDetector();
    for (let at = 0; at <= 5000; at += 100) rest.feel(at, gAt(at));
    return rest;
  }

  test('needs three calm seconds, and a sensor that is still reporting', () => {
    const rest = felt((at) => 1 + 0.005 * Math.sin(at));
    expect([2900, 3000, 6500, 6600].filter(rest.wasAtRest)).toEqual([3000, 6500]);
    expect(createRestDetector().wasAtRest(5000)).toBe(false);
  });

  test('starts again after a jolt', () => {
    expect(felt((at) => (at === 4000 ? 1.1 : 1)).wasAtRest(5000)).toBe(false);
  });
});

test.each([
  [30, 15_000, 'good'],
  [null, 0, 'good'],
  [31, 0, 'weak'],
  [0, 0, 'weak'],
  [5, 15_001, 'lost'],
])('the signal with an accuracy of %s m, %i ms ago, is %s', (accuracyM, now, signal) => {
  expect(signalOf({ at: 0, lat: 0, lng: 0, accuracyM, speedMps: null }, now)).toBe(signal);
});
