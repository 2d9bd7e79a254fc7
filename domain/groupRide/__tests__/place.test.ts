import * as fc from 'fast-check';

import { PathFollower } from '@/dev/city/pathFollower';

import { metresAlong, travel } from '../../geo/point';
import { decodePath } from '../../geo/polyline';
import { fromGrid, toGrid } from '../../live/grid';
import { lineOf, outing } from './outing';

const LOOP = lineOf([0, 0], [900, 0], [900, 500], [0, 500], [0, 0]);
const OUT_AND_BACK = lineOf([0, 0], [800, 0], [800, 700], [800, 0], [0, 0]);
const EIGHT = lineOf([0, 0], [500, 400], [500, -400], [-500, 400], [-500, -400], [0, 0]);
const LOLLIPOP = lineOf([0, 0], [700, 0], [1100, 300], [1100, -300], [700, 0], [0, 0]);

function phoneOn(follower: PathFollower, stepM: number, errorDeg: number) {
  const fix = travel(follower.advance(stepM), errorDeg, 15);
  return { at: fromGrid(toGrid(fix)), heading: Math.round(follower.heading), speedKmh: stepM / 4 };
}

test.each([
  ['a loop', LOOP],
  ['an out-and-back route', OUT_AND_BACK],
  ['a figure of eight', EIGHT],
  ['a loop on a stem', LOLLIPOP],
])('a rider is placed rightly for two laps of %s, stops included', (_, line) => {
  const step = fc.tuple(fc.constantFrom(0, 60, 80, 100), fc.nat(359));
  fc.assert(
    fc.property(fc.array(step, { minLength: 130, maxLength: 130 }), (steps) => {
      const lap = decodePath(line);
      const follower = new PathFollower([...lap, ...lap]);
      const group = outing([line], Infinity);
      let riddenM = 0;
      group.see({ ann: { at: follower.place, heading: null, speedKmh: 0 } });
      for (const [stepM, errorDeg] of steps) {
        riddenM += stepM;
        if (riddenM > 2 * metresAlong(lap)) break;
        group.see({ ann: phoneOn(follower, stepM, errorDeg) });
        expect(Math.abs(group.rider('ann')!.alongM! - riddenM)).toBeLessThan(120);
      }
    }),
    { seed: 8, numRuns: 25 },
  );
});

test('a group that rides a loop the other way round has its front in front', () => {
  const back = decodePath(LOOP).reverse();
  const [ann, ben] = [new PathFollower(back), new PathFollower(back)];
  const group = outing([LOOP]);
  group.see({ ann: 0, ben: 0 });
  for (let step = 0; step < 20; step++)
    group.see({ ann: phoneOn(ann, 80, 0), ben: phoneOn(ben, step < 8 ? 80 : 0, 0) });
  expect(group.dropped()).toEqual(['ben']);
});
