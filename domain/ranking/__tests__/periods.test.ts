import * as fc from 'fast-check';

import { DAY_MS } from '../../time';
import { periodsOf, weekOf } from '../ranking';

test('a week runs for seven days from Monday 00:00 UTC', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: Date.UTC(2100, 0) }), (at) => {
      const monday = Date.parse(weekOf(at));
      expect(new Date(monday).getUTCDay()).toBe(1);
      expect(Math.floor((at - monday) / (7 * DAY_MS))).toBe(0);
    }),
    { seed: 1 },
  );
});

test('a week goes on across the new year, where the month changes', () => {
  const newYear = Date.UTC(2027, 0, 1);
  expect(periodsOf(newYear - 1)).toEqual(['2026-12-28', '2026-12']);
  expect(periodsOf(newYear)).toEqual(['2026-12-28', '2027-01']);
});
