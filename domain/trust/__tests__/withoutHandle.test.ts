import * as fc from 'fast-check';

import { findHandles } from '../../feed/mentions';
import { withoutHandle } from '../withoutHandle';

test('only mentions of that handle are blanked', () => {
  expect(withoutHandle('@Ann, ＠ann, @anna, ann@example.com', 'ann')).toBe(
    '@…, @…, @anna, ann@example.com',
  );
});

test('no mention of the handle is left, the others all are, and the text never grows', () => {
  const part = fc.constantFrom('@ann', '@ANN', '@anna', '@bob', 'ann', '@', ' ', '\n', '.', '🛴');
  const handlesIn = (text: string) => findHandles(text).map(({ handle }) => handle);
  fc.assert(
    fc.property(fc.string({ unit: part }), (text) => {
      const blanked = withoutHandle(text, 'ann');
      expect(handlesIn(blanked)).toEqual(handlesIn(text).filter((handle) => handle !== 'ann'));
      expect(blanked.length).toBeLessThanOrEqual(text.length);
    }),
    { seed: 7 },
  );
});
