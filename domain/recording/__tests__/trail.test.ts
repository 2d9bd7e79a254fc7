import * as fc from 'fast-check';

import type { LatLng } from '../../geo/point';
import { startRoute } from '../../ride/__tests__/route';
import { createTracker } from '../../ride/tracker';
import { createTrail } from '../trail';

const strokes = (paths: readonly (readonly LatLng[])[]) =>
  paths.flatMap((path) => path.slice(1).map((to, index) => `${path[index]!.lat}>${to.lat}`)).join();

test('draws exactly the line and its tip, in small pieces of which only the last changes', () => {
  const anyStretch = fc.tuple(fc.constantFrom(1, 2, 7, 500), fc.boolean());
  fc.assert(
    fc.property(fc.array(anyStretch), (stretches) => {
      const [route, tracker, trailOf] = [startRoute(), createTracker(), createTrail()];
      const draw = () => trailOf(tracker.line(), tracker.tip());
      for (const [fixes, pauses] of stretches) {
        const sealed = draw().slice(0, -1);
        route
          .ride(fixes * 25)
          .fixes.splice(0)
          .forEach(tracker.add);
        if (pauses) tracker.endLeg();

        const pieces = draw();
        expect(strokes(pieces.flat())).toBe(strokes([...tracker.line(), tracker.tip()]));
        expect(pieces.flat().every(({ length }) => length > 1 && length < 410)).toBe(true);
        sealed.forEach((piece, index) => expect(pieces[index]).toBe(piece));
        expect(draw()).toBe(pieces);
      }
    }),
    { seed: 1, numRuns: 40 },
  );
});
