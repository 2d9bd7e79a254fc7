import * as fc from 'fast-check';

import { initialsOf } from '../initials';
import { displayNameSchema, handleSchema } from '../names';

const SEEDED = { seed: 1, numRuns: 300 };

test.each(['rider_01', ' @Rider_01 ', 'ＲＩＤＥＲ＿０１'])('the handle %j is rider_01', (typed) => {
  expect(handleSchema.parse(typed)).toBe('rider_01');
});

test.each([
  ['', 'handleLength'],
  ['@ab', 'handleLength'],
  ['a'.repeat(21), 'handleLength'],
  ['ann lee', 'handleCharacters'],
  ['ann/lee', 'handleCharacters'],
  ['\u0430nn', 'handleCharacters'],
])('the handle %j is refused with %s', (typed, problem) => {
  expect(handleSchema.safeParse(typed).error?.issues[0]?.message).toBe(problem);
});

test('every handle of 3 to 20 allowed characters is accepted, in either case', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[a-z0-9_]{3,20}$/), (handle) => {
      expect(handleSchema.parse(handle.toUpperCase())).toBe(handle);
    }),
    SEEDED,
  );
});

test.each([
  ['  Ann \n Lee ', 'Ann Lee'],
  ['Zoe\u0308', 'Zoë'],
  ['Ann\u202eLee', 'Ann Lee'],
  ['Ann \ud83d', 'Ann'],
  ['👩\u200d🔧', '👩\u200d🔧'],
  ['🛴'.repeat(20), '🛴'.repeat(20)],
])('the name %j is stored as %j', (typed, name) => {
  expect(displayNameSchema.parse(typed)).toBe(name);
});

test.each([
  [' ', 'nameMissing'],
  ['\u200b\u0301', 'nameMissing'],
  ['\u3164', 'nameMissing'],
  ['\u2800', 'nameMissing'],
  ['🛴'.repeat(21), 'nameLength'],
])('the name %j is refused with %s', (typed, problem) => {
  expect(displayNameSchema.safeParse(typed).error?.issues[0]?.message).toBe(problem);
});

test('a name that the form accepts passes the server unchanged, and has initials', () => {
  fc.assert(
    fc.property(
      fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: 'grapheme' })),
      (typed) => {
        const name = displayNameSchema.safeParse(typed).data;
        fc.pre(name !== undefined);
        expect(displayNameSchema.parse(name)).toBe(name);
        expect(initialsOf(name)).toMatch(/^\P{Cs}+$/u);
      },
    ),
    SEEDED,
  );
});

test.each([
  ['ann', 'A'],
  ['Ann van der Lee', 'AL'],
  ['🛴 émile (zola)', 'ÉZ'],
  ['山田 太郎', '山太'],
  ['प्रिया', 'प्'],
  ['🛴💨', '🛴'],
  ['', ''],
])('the initials of %j are %j', (name, initials) => {
  expect(initialsOf(name)).toBe(initials);
});
