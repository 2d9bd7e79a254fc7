import * as fc from 'fast-check';

import { project, unproject } from '@/domain/geo/mercator';

import { clusterNear, clustersInView } from '../clusters';

const viewAt = (zoom: number, lng = -87.63) => ({
  centre: { lat: 41.88, lng },
  zoom,
  width: 390,
  height: 844,
});
const ridersAt = (view: ReturnType<typeof viewAt>, spots: { x: number; y: number }[]) =>
  spots.map((spot, index) => ({ riderId: `r${index}`, at: unproject(spot, view) }));
const groupsOf = (clusters: ReturnType<typeof clustersInView>) =>
  clusters.map(({ riders }) => riders.map(({ riderId }) => riderId).sort());

test('every rider on screen is in exactly one marker close by, whatever the order of the list', () => {
  const spot = fc.record({
    x: fc.integer({ min: -195, max: 195 }),
    y: fc.integer({ min: -422, max: 422 }),
  });
  const zooms = fc.integer({ min: 90, max: 180 });
  fc.assert(
    fc.property(
      fc.array(spot, { maxLength: 120, size: 'max' }),
      zooms,
      fc.constantFrom(-87.63, 179.9999),
      (spots, zoom, lng) => {
        const view = viewAt(zoom / 10, lng);
        const riders = ridersAt(view, spots);
        const clusters = clustersInView(riders, view, null);
        expect(groupsOf(clusters).flat().sort()).toEqual(
          riders.map(({ riderId }) => riderId).sort(),
        );
        expect(groupsOf(clustersInView([...riders].reverse(), view, null))).toEqual(
          groupsOf(clusters),
        );
        const strays = clusters.flatMap(({ at, riders: members }) =>
          members
            .map((rider) => project(rider.at, { centre: at, zoom: view.zoom }))
            .filter(({ x, y }) => Math.hypot(x, y) > 96),
        );
        expect(strays).toEqual([]);
      },
    ),
    { seed: 3, numRuns: 60 },
  );
});

test.each([11, 14.5, 14.9])('at zoom %d, avatars merge only where they would overlap', (zoom) => {
  const view = viewAt(zoom);
  const riders = ridersAt(
    view,
    [0, 30, 100, 3000].map((x) => ({ x, y: 0 })),
  );
  expect(groupsOf(clustersInView(riders, view, null))).toEqual([['r0', 'r1'], ['r2']]);
  expect(groupsOf(clustersInView(riders, view, 'r1'))).toEqual([['r0'], ['r2'], ['r1']]);
});

test('a tap beside a marker is taken for the nearest one, and a tap far from all for none', () => {
  const view = viewAt(15);
  const clusters = clustersInView(
    ridersAt(view, [
      { x: 0, y: 0 },
      { x: 100, y: 0 },
    ]),
    view,
    null,
  );
  const tapped = (x: number) =>
    clusterNear(clusters, { ...view, centre: unproject({ x, y: 0 }, view) })?.id;
  expect([-40, 60, 190].map(tapped)).toEqual(['r0', 'r1', undefined]);
});
