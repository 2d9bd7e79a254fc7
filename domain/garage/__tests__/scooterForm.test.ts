import * as fc from 'fast-check';

import { UNITS } from '../../rider/preferences';
import { GARAGE_LIMITS } from '../scooter';
import { scooterFormOf, scooterFormSchema } from '../scooterForm';

const TYPED = scooterFormOf({ make: 'NIU', model: 'KQi3' }, 'km');

test.each([
  [{}, { year: null, startKm: 0, mods: [] }],
  [{ year: ' ２０２４ ' }, { year: 2024 }],
  [{ year: '٢٠٢٤' }, { year: 2024 }],
  [{ startKm: '1,200' }, { startKm: 1200 }],
  [{ startKm: '1.200' }, { startKm: 1200 }],
  [{ startKm: '1\u202f200' }, { startKm: 1200 }],
  [{ mods: ' Bell \r\n\n Wide  bars' }, { mods: ['Bell', 'Wide bars'] }],
])('%j is read as %j', (typed, read) => {
  expect(scooterFormSchema('km').parse({ ...TYPED, ...typed })).toMatchObject(read);
});

test.each([
  ['make', ' ', 'missing'],
  ['year', '24', 'garage:problems.year'],
  ['year', 'new', 'garage:problems.year'],
  ['startKm', '12.5', 'garage:problems.start'],
  ['startKm', '-3', 'garage:problems.start'],
  ['startKm', String(GARAGE_LIMITS.mostStartKm), 'garage:problems.start'],
  ['mods', 'x'.repeat(GARAGE_LIMITS.longestMod + 1), 'garage:problems.mods'],
  ['mods', 'x\n'.repeat(GARAGE_LIMITS.mostMods + 1), 'garage:problems.mods'],
])('in miles, %s %j has one problem, on its own field', (field, typed, message) => {
  const { error } = scooterFormSchema('mi').safeParse({ ...TYPED, [field]: typed });
  expect(error?.issues).toMatchObject([{ path: [field], message }]);
});

test('a saved odometer opens as it was typed, in either unit', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...UNITS),
      fc.integer({ min: 1, max: 300_000 }),
      (units, reading) => {
        const typed = { ...TYPED, startKm: String(reading) };
        expect(scooterFormOf(scooterFormSchema(units).parse(typed), units)).toEqual(typed);
      },
    ),
    { seed: 1 },
  );
});
