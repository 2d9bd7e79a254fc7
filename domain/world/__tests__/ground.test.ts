import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import * as fc from 'fast-check';

import { estimatedAreaKm2 } from '../../cities/city';
import { between } from '../../geo/__tests__/places';
import { geohashOf } from '../../geo/geohash';
import { unproject } from '../../geo/mercator';
import { type LatLng, travel } from '../../geo/point';
import { encodePath } from '../../geo/polyline';
import {
  cellCountOf,
  coverageOf,
  estimatedSpans,
  packBoundary,
  spansOf,
  unpackBoundary,
} from '../boundary';
import { boxAround, holds, isInAny, outlineOf } from '../box';
import {
  type Cell,
  CELL_HEIGHT_M,
  cellAt,
  cellIdOf,
  cellsOn,
  middleOf,
  placeIn,
  stepFrom,
  widthOfCellM,
} from '../cells';
import { layersOf, MOST_TILES_IN_VIEW, sceneOf, tilesIn } from '../drawing';
import { packCells, TILE, tileOf, unpackCells } from '../tiles';

const SEEDED = { seed: 7, numRuns: 40 };
const PHONE = { width: 390, height: 520 };
const HOME = cellAt({ lat: 41.88, lng: -87.63 });
const places = fc.record({ lat: between(-70, 70), lng: between(-179, 179) });

const block = (corner: Cell, side: number): Cell[] =>
  Array.from({ length: side ** 2 }, (_, at) => stepFrom(corner, Math.floor(at / side), at % side));

function isInside(cell: Cell, rings: readonly (readonly LatLng[])[]): boolean {
  const flat = ({ lat, lng }: LatLng) => [lng, lat];
  const coordinates = rings.map((ring) => [...ring, ring[0]!].map(flat));
  return booleanPointInPolygon(flat(middleOf(cell)), { type: 'Polygon', coordinates });
}

test('a cell is named by its geohash, and comes back from its tile', () => {
  fc.assert(
    fc.property(places, fc.integer({ min: 1, max: 1000 }), (place, visits) => {
      const cell = { ...cellAt(place), visits };
      expect(cellIdOf(cell)).toBe(geohashOf(place, 7));
      expect(unpackCells({ tile: tileOf(cell), cells: packCells([cell]) })).toEqual([cell]);
    }),
    SEEDED,
  );
});

test('a line marks the corner that it clips, but nothing in a gap or a tunnel', () => {
  const [from, to, far] = [
    placeIn(HOME, 0.97, 0.9),
    placeIn(HOME, 1.1, 1.03),
    placeIn(HOME, 3.5, 3.5),
  ];
  expect(cellsOn([encodePath([from, to])])).toEqual([HOME, stepFrom(HOME, 1, 0), cellAt(to)]);
  expect(cellsOn([encodePath([from]), encodePath([to])])).toEqual([HOME, cellAt(to)]);
  expect(cellsOn([encodePath([from, far])])).toEqual([HOME, cellAt(far)]);
});

test('a boundary holds exactly the cells whose middles are inside it and outside its hole', () => {
  const reaches = fc.array(between(700, 1200), { minLength: 6, maxLength: 14 });
  fc.assert(
    fc.property(places, reaches, (centre, metres) => {
      const rings = [1, 0.3].map((scale) =>
        metres.map((reach, at) => travel(centre, (at * 360) / metres.length, reach * scale)),
      );
      const spans = unpackBoundary(packBoundary(spansOf([rings])));
      const around = block(stepFrom(cellAt(centre), -12, -12), 25);
      expect(around.filter(isInAny(spans))).toEqual(around.filter((cell) => isInside(cell, rings)));
    }),
    SEEDED,
  );
});

test('coverage counts overlapping parts once, and no cell outside the city', () => {
  const part = (east: number) => [outlineOf(boxAround(block(stepFrom(HOME, 0, east), 10)))];
  const spans = spansOf([part(0), part(5)]);
  expect(cellCountOf(spans)).toBe(150);
  expect(coverageOf(spans, block(stepFrom(HOME, -7, 0), 10))).toBe(30 / 150);
});

test.each([13.4, 179.99, -179.99])('an estimated city at longitude %d has its area', (lng) => {
  const city = { id: 1, name: 'Town', country: 'FJ', lat: -52, lng, population: 400_000 };
  const spans = estimatedSpans(city);
  const km2 = (cellCountOf(spans) * CELL_HEIGHT_M * widthOfCellM(cellAt(city))) / 1e6;
  expect(km2 / estimatedAreaKm2(city)).toBeCloseTo(1, 2);
  const bothSides = [90, 270].map((bearing) => cellAt(travel(city, bearing, 3000)));
  expect(bothSides.map(isInAny(spans))).toEqual([true, true]);
});

test('a scene holds all that a turned view shows, over the antimeridian too', () => {
  const centres = fc.oneof(places, fc.constant({ lat: -17, lng: 179.999 }));
  fc.assert(
    fc.property(centres, between(1, 18), between(0, 2 * Math.PI), (centre, zoom, turn) => {
      const view = { centre, zoom, ...PHONE };
      const corner = unproject({ x: 325 * Math.cos(turn), y: 325 * Math.sin(turn) }, view);
      expect(holds(sceneOf(view), cellAt(corner))).toBe(true);
    }),
    { ...SEEDED, numRuns: 300 },
  );
});

test('each cell is drawn once, in the shade of its visits, and no other is drawn', () => {
  const SHADES = [[], ['once'], ...Array(3).fill(['again']), ...Array(5).fill(['often']), ['most']];
  const scene = sceneOf({ centre: middleOf(HOME), zoom: 13, ...PHONE });
  fc.assert(
    fc.property(fc.array(fc.nat(10), { minLength: 36, maxLength: 36 }), (counts) => {
      const cells = block(HOME, 6).map((cell, at) => ({ ...cell, visits: counts[at]! }));
      const visited = cells.filter(({ visits }) => visits > 0);
      const layers = layersOf(scene, visited, (cell) => cell === visited[0]);
      const shadesAt = (cell: Cell) =>
        layers.flatMap(({ shade, outlines }) =>
          outlines.filter((outline) => isInside(cell, [outline])).map(() => shade),
        );
      expect(cells.map(shadesAt)).toEqual(
        cells.map((cell) => (cell === visited[0] ? ['private'] : SHADES[cell.visits])),
      );
    }),
    SEEDED,
  );
});

test('from far above, 50,000 cells are a few shapes, and only the nearest tiles are read', () => {
  const scene = sceneOf({ centre: middleOf(HOME), zoom: 5, ...PHONE });
  const cells = block(HOME, 224).map((cell, at) => ({ ...cell, visits: 1 + (at % 11) }));
  expect(
    layersOf(scene, cells, () => false).flatMap(({ outlines }) => outlines).length,
  ).toBeLessThan(20);

  const overview = Array.from({ length: 20 }, (_, at) => stepFrom(HOME, at * TILE.rows, 0)).map(
    (cell) => ({ ...boxAround([cell]), tile: tileOf(cell), count: 1, stamp: '' }),
  );
  const { read, dots } = tilesIn(scene, overview);
  expect([read.length, dots.length]).toEqual([MOST_TILES_IN_VIEW, 4]);
});
