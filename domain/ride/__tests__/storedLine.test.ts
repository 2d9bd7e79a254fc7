import type { LatLng } from '../../geo/point';
import { decodePath } from '../../geo/polyline';
import { encodeLine } from '../storedLine';

/** Opposite corners of the world in turn, which takes the most characters. */
const zigzag = (length: number) =>
  Array.from({ length }, (_, i) => (i % 2 ? { lat: 89, lng: 179 } : { lat: -89, lng: -179 }));

function store(line: LatLng[][]) {
  let at = 0;
  return encodeLine(
    line.map((path) => path.map((place) => ({ ...place, at: (at += 500) }))),
    0,
  );
}

test('an ordinary line is kept whole', () => {
  const line = [zigzag(5000), zigzag(2)];
  expect(store(line).line.map(decodePath)).toEqual(line);
});

test.each([
  [1, 172_800],
  [2500, 64],
  [86_400, 2],
])('%i segments of %i points fit in 400 KB', (segments, points) => {
  const encoded = store(Array.from({ length: segments }, () => zigzag(points)));
  expect(encoded.line.length).toBeGreaterThan(0);
  expect(JSON.stringify(encoded).length).toBeLessThan(400_000);
  expect(encoded.line.every((segment) => decodePath(segment).length >= 2)).toBe(true);
});

test('a long segment among many scraps is kept, with both its ends', () => {
  const scraps = Array.from({ length: 20_000 }, () => zigzag(2));
  const [start, end] = [
    { lat: 1, lng: 1 },
    { lat: 2, lng: 2 },
  ];
  const kept = store([...scraps, [start, ...zigzag(50_000), end], ...scraps]).line.map(decodePath);
  expect(kept.map((points) => [points[0], points.at(-1)])).toContainEqual([start, end]);
});
