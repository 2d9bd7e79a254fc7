import * as fc from 'fast-check';

import { clanFormSchema } from '../clan';
import { tableAround } from '../table';

const tagFrom = (typed: string) => clanFormSchema.shape.tag.safeParse(typed).data;

test.each([
  [' owl ', 'OWL'],
  ['ñandú', 'ÑANDÚ'],
  ['ｏｗｌ', 'OWL'],
  ['сова', 'СОВА'],
  ['夜鷹', '夜鷹'],
  ['बिजली', 'बिजली'],
])('the tag "%s" is kept as %s', (typed, tag) => {
  expect([tagFrom(typed), tagFrom(tag)]).toEqual([tag, tag]);
});

test.each(['', 'O', 'OWLETS', 'O W', 'OWL5', '🦉🦉', 'große'])('"%s" is no tag', (typed) => {
  expect(tagFrom(typed)).toBeUndefined();
});

const week = '2030-01-07';

test('a place is the true one, or is left open where unread clans may be ahead', () => {
  const distances = fc.array(fc.nat(9), { minLength: 1, maxLength: 12 });
  fc.assert(
    fc.property(distances, fc.nat(), (kms, pick) => {
      const all = kms.sort((a, b) => b - a).map((weeklyKm, n) => ({ id: `${n}`, week, weeklyKm }));
      const own = all[pick % all.length]!;
      const top = all.slice(0, 5);
      const table = tableAround(own, week, top, all.length > top.length);

      expect(table.filter(({ clan }) => clan.id === own.id)).toHaveLength(1);
      for (const { clan, place } of table) {
        const truth = kms.indexOf(clan.weeklyKm) + 1;
        expect(place).toBe(clan.weeklyKm > 0 && truth <= top.length ? truth : null);
      }
    }),
    { seed: 9 },
  );
});

test("last week's distance counts for nothing", () => {
  const own = { id: 'own', week: '2029-12-31', weeklyKm: 80 };
  expect(tableAround(own, week, [{ id: 'other', week, weeklyKm: 1 }], false)).toMatchObject([
    { clan: { id: 'other' }, place: 1 },
    { clan: { id: 'own', weeklyKm: 0 }, place: null },
  ]);
});
