import * as fc from 'fast-check';

import { spansOf } from '../richText';

const MENTIONS = [{ handle: 'ann_lee', riderId: 'ann' }];
const targetsIn = (text: string) =>
  spansOf(text, MENTIONS).flatMap(({ url, riderId }) => url ?? riderId ?? []);

test.each([
  ['Thanks @Ann_Lee!', ['ann']],
  ['@nobody here', []],
  ['See clip.mov and photos.zip.It was fun', []],
  [
    'www.example.com or example.org/rides',
    ['https://www.example.com', 'https://example.org/rides'],
  ],
  ['write to me@ann_lee.com', []],
  [
    'See https://example.com/a?b=1, then HTTP://example.org.',
    ['https://example.com/a?b=1', 'http://example.org'],
  ],
  ['example.com/@ann_lee', ['https://example.com/@ann_lee']],
  ['javascript:alert(1) ftp://example.com file:///etc tel:911 voltflock://posts/1', []],
])('%s leads to %j', (text, targets) => {
  expect(targetsIn(text)).toEqual(targets);
});

test('the spans of any text spell that text', () => {
  const word = fc.oneof(
    fc.string({ unit: 'grapheme' }),
    fc.constantFrom('@ann_lee', 'a.com/x', ' '),
  );
  fc.assert(
    fc.property(fc.array(word), (words) => {
      const spelled = spansOf(words.join(''), MENTIONS).map(({ text }) => text);
      expect(spelled.join('')).toBe(words.join(''));
    }),
    { seed: 4 },
  );
});
