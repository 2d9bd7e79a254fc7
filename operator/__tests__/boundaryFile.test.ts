import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { unpackBoundary } from '@/domain/world/boundary';
import { isInAny } from '@/domain/world/box';
import { cellAt } from '@/domain/world/cells';

import { readBoundaries } from '../boundaryFile';
import { PARIS, squareCity } from './squareCity';

const fileOf = (...features: unknown[]) => JSON.stringify({ type: 'FeatureCollection', features });
const shaped = (type: string, coordinates: string) =>
  fileOf({ ...squareCity(), geometry: { type, coordinates: JSON.parse(coordinates) } });
const ring = (positions: string) => shaped('Polygon', `[[${positions}]]`);

test('reads a lone feature, with a byte order mark and its id as text', () => {
  expect(readBoundaries(`\uFEFF${JSON.stringify(squareCity(String(PARIS)))}`)).toMatchObject([
    { city: { name: 'Paris' }, boundary: { cellCount: 400 } },
  ]);
});

test.each([
  ['is not JSON', '{"type":'],
  ['must hold a GeoJSON Feature', '[]'],
  ['must hold a GeoJSON Feature', fileOf()],
  ["Feature 1: It needs the city's GeoNames id", fileOf(squareCity('Paris'))],
  ['no city with the GeoNames id 1.', fileOf(squareCity(1))],
  ['Feature 2: Paris comes twice', fileOf(squareCity(), squareCity())],
  ['must be a Polygon or a MultiPolygon', shaped('Point', '[2,48]')],
  [
    'in degrees (WGS 84) (at geometry.coordinates[0][1][0])',
    ring('[2,48],[261600,48],[3,49],[2,48]'),
  ],
  ['at least 4 positions', ring('[2,48],[3,48],[2,48]')],
  ['must end where it starts', ring('[2,48],[3,48],[3,49],[2,49]')],
  ['crosses the antimeridian', ring('[179,48],[-179,48],[179,49],[179,48]')],
  ['too small', ring('[2,48,35],[2,48,35],[2,48,35],[2,48,35]')],
  ['too large', ring('[0,10],[9,10],[2,70],[0,10]')],
  ['that longitude comes first', fileOf(squareCity(PARIS, { lat: 2.35, lng: 48.85 }))],
])('a faulty file is told: %s', (fault, file) => {
  expect(() => readBoundaries(file)).toThrow(fault);
});

const REAL_CITIES = join(__dirname, '../../../shared/data/boundaries/cities.geojson');

if (existsSync(REAL_CITIES)) {
  test('eight real cities have their known numbers of cells, within 0.5%', () => {
    const file = readFileSync(REAL_CITIES, 'utf8');
    const known: { properties: { geohash7Cells: number } }[] = JSON.parse(file).features;
    const found = readBoundaries(file).map(({ boundary }) => boundary);
    expect(found).toHaveLength(8);
    for (const [index, { cellCount }] of found.entries())
      expect(Math.abs(cellCount / known[index]!.properties.geohash7Cells - 1)).toBeLessThan(0.005);

    const isInChicago = isInAny(unpackBoundary(found[0]!));
    expect(isInChicago(cellAt({ lat: 41.88, lng: -87.63 }))).toBe(true);
    expect(isInChicago(cellAt({ lat: 41.9638, lng: -87.8167 }))).toBe(false);
  });
} else {
  test.skip('real cities: their boundaries are not beside this checkout', () => undefined);
}
