import { metresBetween, travel } from '@/domain/geo/point';
import { encodePath } from '@/domain/geo/polyline';
import { fromGrid } from '@/domain/live/grid';
import type { LivePosition } from '@/domain/live/position';
import { isInAnyArea } from '@/domain/privacy/privateArea';
import { START } from '@/domain/ride/__tests__/route';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';
import { clearLine } from '@/test/support/phone';

import {
  delayReplies,
  failing,
  finishAndSave,
  move,
  noticeTitles,
  open,
  phone,
  recorder,
  ride,
  sent,
  sleep,
  stand,
  startAndRide,
  wait,
} from './story';

let written: (LivePosition & { liveId: string; geohash: string | null; at: number })[];

const visibility = () => phone.session.publisher.visibility.getState();
const preferences = () => phone.session.preferences;
const isLive = () => phone.server().isLive;

/** A 300 m square, centred so far north of the start. */
function squareAt(metres: number) {
  const middle = travel(START, 0, metres);
  const corners = [45, 135, 225, 315].map((bearing) => travel(middle, bearing, 150 * Math.SQRT2));
  return { id: `square-${metres}`, name: 'Home', outline: encodePath(corners) };
}

beforeEach(async () => {
  written = [];
  phone.server().onPublish = (position, liveId, geohash) =>
    written.push({ ...position, liveId, geohash, at: Date.now() });
  await open();
  await preferences().set('shareLive', true);
  await wait();
});

test('with timers stopped, a position goes out every 5 s and the beacon every 10 minutes', async () => {
  expect(visibility()).toBe('no_ride');
  await startAndRide(3100);
  expect(visibility()).toBe('visible');
  expect(new Set(written.slice(1).map(({ at }, i) => at - written[i]!.at))).toEqual(
    new Set([5000]),
  );
  expect(written.filter(({ geohash }) => geohash).map(({ at }) => at - written[0]!.at)).toEqual([
    0,
    10 * MINUTE_MS,
  ]);
});

test('the first position after a silence rewrites the beacon', async () => {
  await startAndRide(100);
  await wait();
  sleep(MINUTE_MS);
  written = [];
  await ride(100);
  expect(written.length).toBeGreaterThan(1);
  expect(written.filter(({ geohash }) => geohash)).toEqual([written[0]]);
});

test.each([
  ['switching off', () => preferences().set('shareLive', false), 'off'],
  ['pausing', () => recorder().pause(), 'paused'],
  ['finishing', () => recorder().finish(), 'no_ride'],
  ['five minutes still', () => stand(310), 'idle'],
  ['a new area around the rider', () => phone.session.areas.save(squareAt(100)), 'private_area'],
])('%s takes the position down at once', async (_, act, expected) => {
  await startAndRide(100);
  await act();
  await wait();
  expect([isLive(), visibility()]).toEqual([false, expected]);
});

test('a false first fix is never published', async () => {
  await phone.session.startRide();
  await phone.deliver([{ ...move(1, 0)[0]!, ...travel(START, 90, 900) }]);
  await ride(300);
  expect(written.length).toBeGreaterThan(5);
  expect(
    Math.max(...written.map((position) => metresBetween(fromGrid(position), START))),
  ).toBeLessThan(350);
});

test.each([400, 409, 417, 426, 433, 441])(
  'nothing inside an area %i m on is written, before or after rounding',
  async (metres) => {
    const area = squareAt(metres);
    await phone.session.areas.save(area);
    await startAndRide(Math.ceil((metres - 145) / 5) * 5);
    expect([isLive(), visibility()]).toEqual([false, 'private_area']);
    const before = written.length;
    await ride(140);
    await stand(180);
    expect(written).toHaveLength(before);

    await ride(300);
    expect(visibility()).toBe('visible');
    expect(written.filter((position) => isInAnyArea(fromGrid(position), [area]))).toEqual([]);
  },
);

test('nothing is published until areas made on another phone have loaded', async () => {
  phone.server().areas.set('home', squareAt(0));
  phone.line = failing('listAreas', 'unreachable');
  await startAndRide(50);
  expect(visibility()).toBe('offline');
  phone.line = clearLine;
  await ride(50);
  expect([written, visibility()]).toEqual([[], 'private_area']);
});

test('a rider who switches off while the live id is on its way is never published', async () => {
  const answer = delayReplies('openLive');
  await phone.session.startRide();
  void phone.deliver(move(5));
  await wait();
  await preferences().set('shareLive', false);
  await answer();
  expect([written, sent('closeLive'), visibility()]).toEqual([[], 1, 'off']);
});

test('fixes that come late, or while offline, are dropped and not queued', async () => {
  await startAndRide(100);
  written = [];
  const late = move(20);
  sleep(MINUTE_MS);
  await phone.deliver(late);
  expect([written, visibility()]).toEqual([[], 'no_signal']);

  phone.setOnline(false);
  await ride(200);
  expect(visibility()).toBe('offline');
  phone.setOnline(true);
  await wait();
  expect(written).toMatchObject([{ fixAt: Date.now() }]);
});

test('until the server confirms, the indicator says that the rider may be visible', async () => {
  await startAndRide(100);
  phone.setOnline(false);
  await preferences().set('shareLive', false);
  expect(visibility()).toBe('lingering');
  await open();
  expect(visibility()).toBe('lingering');
  await wait(140 * SECOND_MS);
  expect(visibility()).toBe('off');

  phone.setOnline(true);
  await wait();
  expect(isLive()).toBe(false);
});

test('after a kill of 20 s, the switch and the indicator match what is published', async () => {
  await startAndRide(100);
  phone.kill();
  move(20);
  await open();
  expect([isLive(), visibility()]).toEqual([true, 'no_signal']);
  await ride(25);
  expect([isLive(), visibility()]).toEqual([true, 'visible']);
});

test('after a denial the publisher asks again for its live id and the time', async () => {
  await startAndRide(50);
  phone.line = failing('publish', 'denied');
  await ride(25);
  expect(visibility()).toBe('connecting');
  phone.line = clearLine;
  await ride(25);
  expect([sent('openLive'), sent('tellTime'), visibility()]).toEqual([2, 2, 'visible']);
});

test('narrowing the audience takes the old position down at once, even without GPS', async () => {
  await startAndRide(100);
  await wait(30 * SECOND_MS);
  await preferences().set('audience', { kind: 'friends', id: null });
  await wait();
  expect(isLive()).toBe(false);

  const [before] = written.splice(0);
  await ride(50);
  expect(new Set(written.map(({ audience }) => audience))).toEqual(new Set(['friends']));
  expect(written[0]!.liveId).not.toBe(before!.liveId);
});

test.each([
  ['block', 'everyone'],
  ['unfollow', 'friends'],
] as const)(
  'no position goes out while a %s has not arrived, shared with %s',
  async (change, kind) => {
    await preferences().set('audience', { kind, id: null });
    await startAndRide(100);
    written = [];
    phone.line = failing('changeTie', 'unreachable');
    await phone.session.ties.change({ riderId: 'bo', change });
    await ride(100);
    expect(visibility()).toBe('lingering');
    await ride(700);
    expect([written, visibility()]).toEqual([[], 'offline']);

    phone.line = clearLine;
    await wait(5 * SECOND_MS);
    await ride(25);
    expect(visibility()).toBe('visible');
  },
);

test('a block that arrives during a slow write gets a new live id', async () => {
  const answer = delayReplies('publish');
  await phone.session.startRide();
  void phone.deliver(move(5));
  await wait();
  await phone.session.ties.change({ riderId: 'bo', change: 'block' });
  await wait();
  await answer();
  await ride(50);
  expect([sent('openLive'), visibility()]).toEqual([2, 'visible']);
});

test.each([
  ['a new audience', () => preferences().set('audience', { kind: 'friends', id: null })],
  ['a block', () => phone.session.ties.change({ riderId: 'bo', change: 'block' })],
])('after %s, the rest of the audience has a new beacon within a second', async (_, change) => {
  await startAndRide(100);
  for (const before = written.length; written.length === before;) await ride(5);
  written = [];
  await change();
  await wait();
  await ride(5);
  expect(written).toMatchObject([{ geohash: 'dp3wm' }]);
});

test('a refused follow is not shown as made', async () => {
  phone.line = failing('changeTie', 'rider_unavailable');
  await phone.session.ties.change({ riderId: 'bo', change: 'follow' });
  await wait();
  expect(phone.session.ties.state.getState().value.following).toEqual([]);
});

test.each([
  ['switch off', () => preferences().set('shareLive', false)],
  ['add an area', () => phone.session.areas.save(squareAt(100))],
])('a rider whose phone is full can still %s', async (_, hide) => {
  await startAndRide(100);
  phone.storage.capacity = phone.storage.used;
  await expect(hide()).rejects.toThrow('full');
  written = [];
  await ride(100);
  expect([written, isLive()]).toEqual([[], false]);
});

test('switching off on another phone ends a shared ride within about a minute', async () => {
  await startAndRide(100);
  phone.server().preferences = { ...phone.server().preferences!, shareLive: false };
  await ride(325);
  expect([isLive(), visibility()]).toEqual([false, 'off']);
});

test('"this ride only" ends with the ride, even if the app dies as it finishes', async () => {
  await preferences().set('sharedRides', 'next');
  await startAndRide(300);
  expect(visibility()).toBe('visible');
  phone.fatalWrite = phone.writes + 2;
  void recorder().finish();
  await wait();
  expect(phone.alive).toBe(false);

  await open();
  await recorder().save();
  written = [];
  await startAndRide(100);
  expect([written, visibility()]).toEqual([[], 'off']);
  expect(phone.server().preferences).toMatchObject({ shareLive: false, sharedRides: 'next' });
});

describe('a second shared ride from the same unprotected start', () => {
  async function rideHomeAndStartAgain() {
    await phone.deliver([...move(60, 5, 0), ...move(60, 5, 180)]);
    await finishAndSave();
    written = [];
    await phone.session.startRide();
    await stand(12);
  }

  beforeEach(async () => {
    await phone.session.startRide();
    await stand(5);
    await rideHomeAndStartAgain();
  });

  test('stays hidden until the rider answers, across a restart, and asks only once', async () => {
    expect(noticeTitles()).toEqual(["You're not on the map yet"]);
    await open();
    await stand(10);
    expect([written, visibility()]).toEqual([[], 'asking']);

    phone.session.startGuard.accept();
    await wait();
    expect([visibility(), noticeTitles()]).toEqual(['visible', []]);
    await rideHomeAndStartAgain();
    expect(visibility()).toBe('visible');
  });

  test('is answered by an area around the start', async () => {
    await phone.session.areas.save(squareAt(0));
    expect(visibility()).toBe('private_area');
    await ride(250);
    expect(visibility()).toBe('visible');
  });
});

test('no position follows a slow one so soon that the rules would refuse it', async () => {
  phone.line = async (name, serve) => {
    if (name === 'openLive') sleep(4500);
    return serve();
  };
  await phone.session.startRide();
  for (let step = 0; step < 40; step++) {
    await ride(5);
    sleep(500);
    await phone.session.publisher.sync();
  }
  const gaps = written.slice(1).map(({ at }, index) => at - written[index]!.at);
  expect(gaps.length).toBeGreaterThan(2);
  expect(Math.min(...gaps)).toBeGreaterThanOrEqual(SECOND_MS);
});
