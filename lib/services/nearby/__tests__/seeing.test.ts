import { MINUTE_MS } from '@/domain/time';
import { viewpointAt } from '@/test/support/liveViewer';

import { away, HERE, pass, setScene } from './scene';

test('riders within 10 km are listed nearest first, without the viewer or anyone hidden', async () => {
  const { server, viewer, share, shown, status } = setScene();
  const metres = { far: 9900, viewer: 0, blocked: 500, beyond: 10_100, near: 2000 };
  Object.entries(metres).forEach(([id, distance]) => share(id, away(distance)));
  server.hidden.add('blocked');
  viewer.lookFrom(viewpointAt(HERE));
  await pass(1);
  expect([status(), shown()]).toEqual(['ready', ['near', 'far']]);
});

test('a rider who starts sharing appears within 2 s, and goes within 5 s of stopping', async () => {
  const { server, viewer, shareNearestFive, shown } = setScene();
  shareNearestFive();
  viewer.lookFrom(viewpointAt(HERE));
  await pass(20);
  server.publish('bea', away(8000));
  await pass(2);
  expect(shown()).toContain('bea');
  server.takeOffMap('bea');
  await pass(5);
  expect(shown()).not.toContain('bea');
});

test('what a listener hears is in the store at once, and the other riders stay as they were', async () => {
  const { server, viewer, rider, shown } = setScene();
  server.publish('bea', away(300));
  server.publish('cal', away(400));
  viewer.lookFrom(viewpointAt(HERE));
  await pass(2.5);
  const cal = rider('cal');
  server.publish('bea', away(500));
  jest.advanceTimersByTime(server.delayMs);
  expect(shown()).toEqual(['cal', 'bea']);
  expect(rider('cal')).toBe(cal);
});

test('the store stays untouched while nothing changes', async () => {
  const { server, viewer, history } = setScene();
  server.publish('bea', away(300));
  viewer.lookFrom(viewpointAt(HERE));
  await pass(2);
  const states = history(viewer.state.getState);
  viewer.lookFrom(viewpointAt({ ...HERE }, { zoom: 12 }));
  await pass(20);
  expect(states).toHaveLength(1);
});

describe.each([0, 10, -10])('with a phone clock %d minutes off', (minutes) => {
  function setClock() {
    const scene = setScene();
    scene.server.phoneAheadMs = minutes * MINUTE_MS;
    scene.viewer.lookFrom(viewpointAt(HERE));
    return scene;
  }

  test('a rider who publishes once dims at 30 s, shows the age, and goes at 120 s', async () => {
    const { server, rider } = setClock();
    server.publish('bea', away(2000));
    await pass(29.9);
    expect(rider('bea')?.quietForS).toBeNull();
    await pass(1);
    expect(rider('bea')?.quietForS).toBe(30);
    await pass(15);
    expect(rider('bea')?.quietForS).toBe(45);
    await pass(74);
    expect(rider('bea')?.quietForS).toBe(119);
    await pass(1.1);
    expect(rider('bea')).toBeUndefined();
  });

  test('a rider without a listener dims at 75 s and goes at 120 s', async () => {
    const { server, rider, shareNearestFive } = setClock();
    shareNearestFive();
    server.publish('bea', away(6000));
    await pass(74.9);
    expect(rider('bea')?.quietForS).toBeNull();
    await pass(1);
    expect(rider('bea')?.quietForS).toBe(75);
    await pass(45.1);
    expect(rider('bea')).toBeUndefined();
  });

  test('riders who keep publishing never dim, with a listener or without', async () => {
    const { share, shareNearestFive, riders, history } = setClock();
    shareNearestFive();
    share('bea', away(6000));
    await pass(2);
    const bright = history(() => riders().filter(({ quietForS }) => quietForS === null).length);
    await pass(15 * 60);
    expect(bright).toEqual([6]);
  });
});

test('a quiet rider stays dim when their listener closes, and brightens on riding on', async () => {
  const { server, viewer, rider, shareNearestFive, listenedTo } = setScene();
  server.publish('bea', away(6000));
  viewer.lookFrom(viewpointAt(HERE));
  await pass(40);
  shareNearestFive();
  await pass(20.9);
  expect(listenedTo()).not.toContain('bea');
  expect(rider('bea')?.quietForS).toBe(60);
  server.publish('bea', away(6100));
  await pass(10);
  expect(rider('bea')?.quietForS).toBeNull();
});

test('a silent rider stays for the full 120 s however often the sweep runs', async () => {
  const { server, viewer, share, shown } = setScene();
  const fallSilent = share('bea', away(2000));
  viewer.lookFrom(viewpointAt(HERE));
  setInterval(() => server.sweep(), 1000);
  await pass(50);
  fallSilent();
  await pass(119);
  expect(shown()).toEqual(['bea']);
  await pass(2);
  expect(shown()).toEqual([]);
});

describe.each([
  ['with a listener', 30],
  ['without a listener', 6000],
])('a rider %s whose live id is replaced', (_, metres) => {
  test.each([
    ['at once', 0, 80],
    ['after a short gap', 1.5, 80],
    ['over a slow connection', 1.5, 1500],
  ])('%s neither blinks nor doubles', async (_how, gapS, delayMs) => {
    const { server, viewer, shareNearestFive, shown, rider, history } = setScene();
    shareNearestFive();
    server.publish('bea', away(metres));
    viewer.lookFrom(viewpointAt(HERE));
    await pass(3);
    server.delayMs = delayMs;
    const copies = history(() => shown().filter((id) => id === 'bea').length);
    server.takeOffMap('bea');
    await pass(gapS);
    const replacedAt = server.now();
    server.publish('bea', away(metres), { liveId: 'second' });
    await pass(20);
    expect(copies).toEqual([1]);
    expect(rider('bea')?.seenAt).toBe(replacedAt);
  });
});

test("a rider who has left is not brought back by a newcomer's arrival", async () => {
  const { server, viewer, shown, history } = setScene();
  server.publish('bea', away(300));
  viewer.lookFrom(viewpointAt(HERE));
  await pass(2);
  const lists = history(() => shown().join());
  server.takeOffMap('bea');
  await pass(5);
  server.publish('cal', away(300));
  await pass(10);
  expect(lists).toEqual(['bea', '', 'cal']);
});

test("the viewer's GPS drift does not flash a rider at the edge on and off", async () => {
  const { viewer, share, rider, shown, history } = setScene();
  share('bea', away(9900));
  viewer.lookFrom(viewpointAt(HERE));
  await pass(1);
  const toEdgeM = rider('bea')!.distanceM - 10_000;
  const counts = history(() => shown().length);
  for (const driftM of [15, -15, 10, -20, 5]) {
    viewer.lookFrom(viewpointAt(away(toEdgeM + driftM)));
    await pass(1);
  }
  expect(counts).toEqual([1]);
});
