import {
  array,
  assert,
  boolean,
  constantFrom,
  double,
  integer,
  oneof,
  option,
  property,
  record,
} from 'fast-check';

import type { Fix } from '../fix';
import { RIDE_LIMITS } from '../limits';
import {
  isWellFormed,
  MalformedFixesError,
  packFixes,
  roundFix,
  unpackFixes,
} from '../packedFixes';
import { isAccurate } from '../stage';
import { startRoute, withDrift } from './route';

const SEEDED = { seed: 1 };
const between = (min: number, max: number) => double({ min, max, noNaN: true });
const anyFix = record({
  at: integer({ min: 0, max: 2 ** 47 }),
  lat: between(-90, 90),
  lng: between(-180, 180),
  accuracyM: option(oneof(between(-1e9, 1e9), constantFrom(-1, 0, 0.01, 30, 30.01))),
  speedMps: option(between(-1, 1e9)),
  spoofed: boolean(),
  atRest: boolean(),
});

const SAMPLE: Fix[] = [
  { at: 1_799_409_600_000, lat: 41.88, lng: -87.63, accuracyM: 10, speedMps: 0, atRest: true },
  { at: 1_799_409_601_000, lat: 41.880045, lng: -87.630002, accuracyM: null, speedMps: 5.1 },
  {
    at: 1_799_409_601_990,
    lat: 41.88009,
    lng: -87.63,
    accuracyM: 31,
    speedMps: null,
    spoofed: true,
  },
];
const PACKED_SAMPLE = 'Xwhhul13oDg8k8vC_qwknFUACA6CDmDJT6CEqB';

test('the stored format does not change', () => {
  expect(packFixes(SAMPLE)).toBe(PACKED_SAMPLE);
  expect(unpackFixes(PACKED_SAMPLE)).toStrictEqual(SAMPLE);
});

test('joined chunks unpack to their rounded fixes, and need no escaping', () => {
  assert(
    property(array(array(anyFix)), (chunks) => {
      const packed = chunks.map(packFixes).join('');
      expect(packed).toMatch(/^[\w-]*$/);
      expect(unpackFixes(packed)).toStrictEqual(chunks.flat().map(roundFix));
    }),
    SEEDED,
  );
});

test('rounding is final, and never changes whether a fix is accurate enough', () => {
  assert(
    property(anyFix, (fix) => {
      const rounded = roundFix(fix);
      expect(roundFix(rounded)).toStrictEqual(rounded);
      expect(isAccurate(rounded)).toBe(isAccurate(fix));
    }),
    { ...SEEDED, numRuns: 500 },
  );
});

test('a negative speed is unknown', () => {
  expect(roundFix({ ...SAMPLE[0]!, speedMps: -1 }).speedMps).toBeNull();
});

test('a ride at 1 Hz takes under 9 characters a fix', () => {
  const fixes = withDrift(startRoute({ everyS: 1 }).ride(3000, 45).fixes, 3, 0.9);
  expect(packFixes(fixes).length / fixes.length).toBeLessThan(9);
});

test.each([
  { lat: 90.1 },
  { lng: -181 },
  { lat: NaN },
  { at: -1 },
  { at: Infinity },
  { accuracyM: NaN },
  { speedMps: Infinity },
])('a fix with %p cannot be packed', (fault) => {
  const fix = { ...SAMPLE[0]!, ...fault };
  expect(isWellFormed(fix)).toBe(false);
  expect(() => packFixes([fix])).toThrow(MalformedFixesError);
});

test.each([
  ['cut short', PACKED_SAMPLE.slice(0, -1)],
  ['not allowed', `${PACKED_SAMPLE}é`],
  ['start is missing', 'AAAA'],
  ['unknown flags', 'wBAAA'],
  ['too long', `Q${'_'.repeat(20)}`],
  ['out of range', 'QA______BA'],
  ['longer than any ride', 'A'.repeat(RIDE_LIMITS.mostPackedChars + 1)],
])('unpacking says "%s"', (cause, packed) => {
  expect(() => unpackFixes(packed)).toThrow(MalformedFixesError);
  expect(() => unpackFixes(packed)).toThrow(cause);
});

test('the fullest possible ride unpacks, and one fix more does not', () => {
  const most = RIDE_LIMITS.longestMs / RIDE_LIMITS.closestFixesMs + 1;
  expect(unpackFixes('QAAA'.repeat(most))).toHaveLength(most);
  expect(() => unpackFixes('QAAA'.repeat(most + 1))).toThrow('more than a ride can hold');
});
