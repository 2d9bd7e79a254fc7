import * as fc from 'fast-check';

import { NAME_END } from '../cityTable';
import { foldName } from '../foldName';

test.each([
  ['Łódź', 'lodz'],
  ['Tromsø', 'tromso'],
  ['Gießen', 'giessen'],
  ['İZMİR', 'izmir'],
  ['Diyarbakır', 'diyarbakir'],
  ['Đà Nẵng', 'da nang'],
  ['Xi’an', 'xian'],
  ['  St.  Louis ', 'st louis'],
  ['Winston–Salem', 'winston salem'],
  ['Βόλος', 'βολοσ'],
  ['Орёл', 'орел'],
  ['Ｔｏｋｙｏ', 'tokyo'],
  ['서울', '서울'],
])('%s folds to %s', (name, folded) => {
  expect(foldName(name)).toBe(folded);
});

test('any text folds to single-spaced words without the name separator', () => {
  const text = fc.oneof(fc.string(), fc.string({ unit: 'binary' }));
  fc.assert(
    fc.property(text, (typed) => {
      expect(foldName(typed)).not.toMatch(/^\s|\s$|\s\s/);
      expect(foldName(typed)).not.toContain(NAME_END);
    }),
    { seed: 1 },
  );
});
