import * as fc from 'fast-check';

import { matches, prefixesOf, prefixToSeek, wordsOf } from '../search';

const finds = (text: string, sought: string) =>
  prefixesOf(text).includes(prefixToSeek(sought)) && matches(text, sought);

test.each([
  ['Trottinette Électrique', 'ELEC trot'],
  ['Straßenzulassung für E-Roller', 'strassenzulassung roller'],
  ['Hulajnoga, Łódź', 'lodz'],
  ['IŞIK seti', 'ışık'],
  ['Ηλεκτρικό πατίνι', 'ΠΑΤΙΝΙ'],
  ['Шлем чёрный', 'черный'],
  ['سُكُوتَر كهربائي', 'سكوتر'],
  ['इलेक्ट्रिक स्कूटर', 'स्कूट'],
  ['小米电动滑板车Pro', '滑板车 pro'],
  ['電動キックボード', 'ｷｯｸﾎﾞｰﾄﾞ'],
  ['전동 킥보드', '킥보'],
  ['Kid’s helmet 🛴', "kid's"],
  ['Helmet', ''],
])('"%s" is found by "%s"', (text, sought) => expect(finds(text, sought)).toBe(true));

test.each([
  ['Helmet', 'met'],
  ['Red helmet', 'helmet blue'],
  ['Straßenzulassung', 'strassenzulauf'],
])('"%s" is not found by "%s"', (text, sought) => expect(finds(text, sought)).toBe(false));

test('any text is found by the start of any of its words', () => {
  const texts = fc.string({
    unit: fc.constantFrom(...'abÉßİж车ボ킥7 -🛴'),
    maxLength: 40,
    size: 'max',
  });
  fc.assert(
    fc.property(texts, fc.integer({ min: 1, max: 20 }), (text, length) => {
      expect(wordsOf(text).filter((word) => !finds(text, word.slice(0, length)))).toEqual([]);
      expect(finds(text, text)).toBe(true);
    }),
    { seed: 6, numRuns: 200 },
  );
});
