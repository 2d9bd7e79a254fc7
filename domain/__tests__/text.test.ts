import * as fc from 'fast-check';

import { SEEDED } from '../geo/__tests__/places';
import { directionOf, excerptOf, filled, lineOf, proseOf, tidyProse } from '../text';

test.each([
  ['  Hello  ', 'Hello'],
  ['one\r\ntwo\rthree\u2028four', 'one\ntwo\nthree\nfour'],
  ['one  \n \n\n\ntwo', 'one\n\ntwo'],
  ['Cafe\u0301', 'Café'],
  ['a\u202eb\u0000c', 'a b c'],
  ['half \ud83d', 'half'],
  ['👩‍👩‍👧 👍🏽 می\u200cروم', '👩‍👩‍👧 👍🏽 می\u200cروم'],
])('%j is tidied to %j', (typed, tidy) => {
  expect(tidyProse(typed)).toBe(tidy);
});

test('a tidy text survives storage, and the server leaves it as the phone made it', () => {
  const unit = fc.constantFrom(...'ae \n\r\t\u0301\u202e\u2800\u0958🛴', '\ud83d', '\udc4d');
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 30 }), (typed) => {
      const tidy = tidyProse(typed);
      expect(Buffer.from(tidy).toString()).toBe(tidy);
      expect(tidyProse(tidy)).toBe(tidy);
    }),
    SEEDED,
  );
});

test('a limit applies to the tidy text, and names its problem', () => {
  expect(proseOf(3).parse('  abc \n')).toBe('abc');
  expect(lineOf(3).parse('a \n\n b')).toBe('a b');
  for (const typed of ['abcd', 'a'.repeat(1000)]) {
    const { error } = proseOf(3, 'noteLength').safeParse(typed);
    expect(error?.issues.map(({ message }) => message)).toEqual(['noteLength']);
  }
});

test.each(['', ' \n', '\u200b', '\u3164\u2800', '\u0301'])('%j fills nothing', (typed) => {
  expect(filled(proseOf(10)).safeParse(typed).error?.issues[0]?.message).toBe('missing');
});

test.each([
  ['🛴 جولة مسائية', 'rtl'],
  ['12 ק״מ today', 'rtl'],
  ['Nice', 'ltr'],
  ['Nice جولة', 'ltr'],
  ['夜のライド', 'ltr'],
  ['🛴 ١٢ 42!', null],
])('the first letter of %s makes it %s', (text, direction) => {
  expect(directionOf(text)).toBe(direction);
});

test('an excerpt is one line, and never ends in half an emoji', () => {
  expect(excerptOf('Meet at\nthe bridge?')).toBe('Meet at the bridge?');
  expect(excerptOf('a🛴🛴', 3)).toBe('a🛴🛴');
  expect(excerptOf('a🛴🛴', 2)).toBe('a🛴…');
});
