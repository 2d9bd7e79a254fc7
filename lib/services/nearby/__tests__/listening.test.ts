import { viewpointAt, ZOOMS } from '@/test/support/liveViewer';

import { away, EAST, HERE, NORTH, pass, setScene } from './scene';

function crossroads() {
  const scene = setScene();
  scene.shareNearestFive();
  scene.share('north', away(950, NORTH), { speedKmh: 0 });
  scene.share('east', away(950, EAST), { speedKmh: 0 });
  scene.share('far', away(7000));
  return scene;
}

test.each([
  ['north up', viewpointAt(HERE), ['north']],
  ['east up', viewpointAt(HERE, { bearing: EAST }), ['east']],
  ['panned away', viewpointAt(HERE, { centre: away(7000) }), ['far']],
  ['at city zoom', viewpointAt(HERE, { zoom: ZOOMS.city }), []],
  ['with a rider selected', viewpointAt(HERE, { zoom: ZOOMS.city }, 'far'), ['far']],
])('%s, listeners go to the nearest five and to whoever is in sight', async (_, from, inSight) => {
  const { viewer, listenedTo } = crossroads();
  viewer.lookFrom(from);
  await pass(2);
  const nearest = ['near1', 'near2', 'near3', 'near4', 'near5'];
  expect(listenedTo().sort()).toEqual([...nearest, ...inSight].sort());
});

test.each([
  [20, 12],
  [100, 12],
  [300, 21],
  [500, 30],
  [700, 30],
])('%d riders on screen get %d listeners, the selected one among them', async (count, most) => {
  const { server, viewer, listenedTo } = setScene();
  for (let n = 1; n < count; n++) server.publish(`r${n}`, away(200, n));
  server.publish('chosen', away(900, NORTH));
  viewer.lookFrom(viewpointAt(HERE, {}, 'chosen'));
  await pass(2);
  expect(listenedTo()).toHaveLength(most);
  expect(listenedTo()).toContain('chosen');
});

test('a rider who rides into view between two reads has a listener by then', async () => {
  const { server, viewer, shareNearestFive, listenedTo } = setScene();
  shareNearestFive();
  viewer.lookFrom(viewpointAt(HERE));
  const listened = [];
  // The screen ends 490 m to the east.
  for (let metres = 725; metres >= 475; metres -= 25) {
    server.publish('bea', away(metres), { heading: EAST + 180 });
    await pass(5);
    listened.push(listenedTo().includes('bea'));
  }
  expect([listened[0], listened.at(-1)]).toEqual([false, true]);
});

test('a rider who passes by just off screen gets no listener', async () => {
  const { server, viewer, share, shareNearestFive } = setScene();
  shareNearestFive();
  share('bea', away(650), { heading: NORTH });
  const watch = jest.spyOn(server, 'watch');
  viewer.lookFrom(viewpointAt(HERE));
  await pass(60);
  expect(watch).toHaveBeenCalledTimes(5);
});

test('riders without a listener are read together, each once a minute', async () => {
  const { server, viewer, share, shareNearestFive } = setScene();
  shareNearestFive();
  for (let n = 0; n < 60; n++) {
    share(`r${n}`, away(5000, 6 * n));
    await pass(1);
  }
  viewer.lookFrom(viewpointAt(HERE));
  await pass(5);
  const read = jest.spyOn(server, 'read');
  await pass(10 * 60);
  expect(read.mock.calls.length).toBeLessThanOrEqual(20);
  expect(read.mock.calls.flat(2).length).toBeLessThanOrEqual(600);
});

test('off screen every listener closes and nothing is billed; back on screen all is current', async () => {
  const { server, viewer, shown, status } = crossroads();
  server.publish('leaver', away(3000));
  const lookAway = viewer.lookFrom(viewpointAt(HERE));
  await pass(2);
  lookAway();
  await pass(4);
  expect([server.rangeListeners.size, server.positionListeners.size]).toEqual([0, 0]);

  const bill = { ...server.billed };
  server.takeOffMap('leaver');
  await pass(90);
  expect(server.billed).toEqual(bill);

  server.publish('newcomer', away(3000));
  viewer.lookFrom(viewpointAt(HERE));
  await pass(5);
  expect(status()).toBe('ready');
  expect(shown()).toContain('newcomer');
  expect(shown()).not.toContain('leaver');
});

test('a hop from one map to another reopens nothing', async () => {
  const { server, viewer } = crossroads();
  const lookAway = viewer.lookFrom(viewpointAt(HERE));
  await pass(2);
  const { beacons } = server.billed;
  lookAway();
  await pass(1);
  viewer.lookFrom(viewpointAt(HERE));
  await pass(10);
  expect(server.billed.beacons).toBe(beacons);
  expect(server.rangeListeners.size).toBeGreaterThan(0);
});

test('an answer that arrives after stopping opens no listener', async () => {
  const { server, viewer } = crossroads();
  viewer.lookFrom(viewpointAt(HERE));
  await pass(0.1);
  viewer.stop();
  await pass(10);
  expect([server.rangeListeners.size, server.positionListeners.size]).toEqual([0, 0]);
});
