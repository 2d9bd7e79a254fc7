import { encode } from 'blurhash';
import * as fc from 'fast-check';

import { BLUR_DETAIL, isBlurHash } from '../blur';
import { cardPrint, fullPrint, lighterCardPrints } from '../prints';

const side = fc.integer({ min: 1, max: 20_000 });
const sizes = fc.record({ w: side, h: side });

test('a photo keeps its shape, and is never enlarged or shrunk to nothing', () =>
  fc.assert(
    fc.property(sizes, (size) => {
      const prints = [fullPrint, cardPrint, lighterCardPrints].flatMap((of) => of(size, 'whole'));
      for (const { w, h } of prints) {
        expect(Math.min(w, h)).toBeGreaterThanOrEqual(1);
        expect(Math.max(w, h)).toBeLessThanOrEqual(Math.min(2048, Math.max(size.w, size.h)));
        expect(Math.abs(w * size.h - h * size.w)).toBeLessThanOrEqual(Math.max(size.w, size.h));
      }
    }),
    { seed: 44 },
  ));

test('an avatar is the middle square, with a small card copy', () => {
  const crop = { x: 500, y: 0, w: 3000, h: 3000 };
  expect(fullPrint({ w: 4001, h: 3000 }, 'square')).toMatchObject({ crop, w: 1024, h: 1024 });
  expect(cardPrint({ w: 4001, h: 3000 }, 'square')).toMatchObject({ crop, w: 192, h: 192 });
});

test('only a whole blur hash passes for one', () => {
  const hash = encode(Uint8ClampedArray.from([9, 80, 99, 255]), 1, 1, ...BLUR_DETAIL);
  const broken = ['', '!!!!', hash.slice(0, -1), `${hash}0`, `${hash.slice(0, -1)}é`];
  expect([hash, ...broken].filter(isBlurHash)).toEqual([hash]);
});
