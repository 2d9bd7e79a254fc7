import * as fc from 'fast-check';

import { bearings, between } from '../../geo/__tests__/places';
import { type LatLng, travel } from '../../geo/point';
import { encodePath } from '../../geo/polyline';
import { cornersOf } from '../../privacy/circle';
import { HIDDEN_END } from '../../privacy/hiddenEnds';
import { faultInOutline } from '../../privacy/outline';
import { boxAround, cornerCellsOf } from '../box';
import { type Cell, cellAt, cornersOfCell, middleOf, placeIn, stepFrom } from '../cells';
import { cellOfArea, hiddenAround, isWithheld, tilesSwayedBy, touches, withEnds } from '../secrecy';

const SEEDED = { seed: 11, numRuns: 300 };
const places = fc.record({
  lat: between(-78, 78),
  lng: fc.oneof(between(-180, 180), fc.constantFrom(179.9999, -180)),
});
const areaOf = (corners: LatLng[]) => ({ id: 'a', name: 'Area', outline: encodePath(corners) });
const NEARBY = [-1, 0, 1].flatMap((north) => [-1, 0, 1].map((east) => [north, east] as const));

test("an area in a cell's shape is known as that cell, and hides it alone", () => {
  fc.assert(
    fc.property(places.map(cellAt), (cell) => {
      const area = areaOf(cornersOfCell(cell));
      expect([cellOfArea(area), faultInOutline(cornersOfCell(cell))]).toEqual([cell, null]);
      const around = NEARBY.map((step) => stepFrom(cell, ...step));
      expect(around.filter(touches({ areas: [area], circles: [] }))).toEqual([cell]);

      const speck = areaOf(cornersOfCell(cell, 0.3));
      expect(cellOfArea(speck)).toBeNull();
      expect(around.filter(touches({ areas: [speck], circles: [] }))).toEqual([cell]);
    }),
    SEEDED,
  );
});

test('the cell of any place in an area or a circle is secret, and one well outside is not', () => {
  fc.assert(
    fc.property(places, bearings, between(0, 490), (centre, bearing, metres) => {
      const inArea = { areas: [areaOf(cornersOf({ centre, radiusM: 220 }))], circles: [] };
      for (const secrets of [inArea, { areas: [], circles: [encodePath([centre])] }]) {
        const cells = [metres, 720].map((away) => cellAt(travel(centre, bearing, away)));
        expect(cells.map(touches(secrets))).toEqual([true, false]);
      }
    }),
    SEEDED,
  );
});

test('nothing within 190 m of an end is shared, whatever ends and circles came before it', () => {
  const moves = (most: number) => fc.tuple(bearings, between(0, most));
  fc.assert(
    fc.property(places, moves(60), moves(600), bearings, (earlier, toEnd, toCircle, bearing) => {
      const end = travel(earlier, ...toEnd);
      const ends = [earlier, end].reduce((known, at) => withEnds(known, [encodePath([at])]), '');
      const circles = [encodePath([travel(earlier, ...toCircle)])];
      expect(isWithheld({ areas: [], circles }, ends)(cellAt(travel(end, bearing, 190)))).toBe(
        true,
      );
    }),
    {
      ...SEEDED,
      examples: [[placeIn(cellAt({ lat: 10, lng: 10 }), 0.55, 0.5), [0, 48], [180, 298], 0]],
    },
  );
});

test('sixteen cells share each hidden patch, so its shape does not point at a door', () => {
  const patches = new Map<string, number>();
  for (let at = 0; at < 64; at++) {
    const door = middleOf({ row: 96_000 + Math.floor(at / 8), col: 67_000 + (at % 8) });
    const patch = JSON.stringify(hiddenAround(door));
    patches.set(patch, (patches.get(patch) ?? 0) + 1);
  }
  expect([...patches.values()]).toEqual([16, 16, 16, 16]);
});

test('a rider with no room for another end shares nothing', () => {
  const ends = encodePath(Array(HIDDEN_END.most).fill({ lat: 0, lng: 0 }));
  expect(isWithheld({ areas: [], circles: [] }, ends)(cellAt({ lat: 40, lng: 40 }))).toBe(true);
});

test('a new circle sways the tiles of all that it hides or frees, and none far off', () => {
  fc.assert(
    fc.property(places, bearings, between(0, 1), (centre, bearing, share) => {
      const { radiusM, leastDepthM } = HIDDEN_END;
      const isSwayed = (cell: Cell) =>
        tilesSwayedBy({ centre, radiusM }, [
          { tile: 'one', count: 1, stamp: '', ...boxAround([cell]) },
        ]).length === 1;
      const freed = hiddenAround(travel(centre, bearing, share * (radiusM - leastDepthM)));
      const hidden = cellAt(travel(centre, bearing, share * radiusM));
      expect([hidden, ...cornerCellsOf(freed)].every(isSwayed)).toBe(true);
      expect(isSwayed(cellAt(travel(centre, bearing, 2500)))).toBe(false);
    }),
    SEEDED,
  );
});
