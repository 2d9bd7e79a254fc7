import { doc, setDoc, updateDoc } from 'firebase/firestore';

import { GRID_EXTENT, toGrid } from '@/domain/live/grid';
import { LIVE_LIMITS } from '@/domain/live/limits';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';

import { access, beacon, liveIdOf, position, without } from './documents';
import { isAllowed, setUpRules } from './harness';

const { clientOf, seed } = setUpRules();

const write = (name: string, data: object, liveId = liveIdOf('ann')) =>
  isAllowed(setDoc(doc(clientOf('ann'), name, liveId), data));
const publish = (changes: object) => write('livePositions', position('ann', changes));
const fromNow = (ms: number) => new Date(Date.now() + ms);
const writtenAgo = (ms: number) => ({ updatedAt: fromNow(-ms) });

beforeEach(() =>
  seed({
    'access/ann': access('ann', { clanId: 'volts', meetupIds: ['lakefront'] }),
    [`beacons/${liveIdOf('ann')}`]: null,
    [`livePositions/${liveIdOf('ann')}`]: null,
  }),
);

describe('a position', () => {
  test.each([
    { heading: null },
    { heading: 359, speedKmh: LIVE_LIMITS.topSpeedKmh },
    { heading: 0, speedKmh: 0 },
    toGrid({ lat: -90, lng: 0 }),
    toGrid({ lat: 0, lng: -180 }),
    toGrid({ lat: -0.00001, lng: -0.00001 }),
    { audience: 'friends' },
    { audience: 'clan', audienceId: 'volts' },
    { audience: 'meetup', audienceId: 'lakefront' },
  ])('may have %j', async (changes) => {
    expect(await publish(changes)).toBe(true);
  });

  test.each([
    ['an unrounded row', { row: 93137.4 }],
    ['an unrounded column', { col: -87.63 }],
    ['exact coordinates beside the grid', { lat: 41.88123, lng: -87.63123 }],
    ['a row off the globe', { row: GRID_EXTENT.row + 1 }],
    ['a column off the globe', { col: -GRID_EXTENT.col - 1 }],
    ["another rider's name", { userId: 'bob' }],
    ['a heading of 360', { heading: 360 }],
    ['a fractional heading', { heading: 41.88 }],
    ['a negative speed', { speedKmh: -1 }],
    ['a fractional speed', { speedKmh: 18.5 }],
    ['too high a speed', { speedKmh: LIVE_LIMITS.topSpeedKmh + 1 }],
    ['an unknown audience', { audience: 'followers' }],
    ['a group for an audience that has none', { audienceId: 'volts' }],
    ["another's clan", { audience: 'clan', audienceId: 'amps' }],
    ['a clan audience with no clan', { audience: 'clan' }],
    ['a meetup not joined', { audience: 'meetup', audienceId: 'volts' }],
    ['a forged write time', { updatedAt: fromNow(10 * MINUTE_MS) }],
    ['a fix time that is a number', { fixAt: Date.now() }],
  ])('may not have %s', async (_case, changes) => {
    expect(await publish(changes)).toBe(false);
  });

  test.each(Object.keys(position('ann')))('needs %s', async (field) => {
    expect(await write('livePositions', without(position('ann'), field))).toBe(false);
  });

  test("must come from a fix close to the server's time", async () => {
    expect(await publish({ fixAt: fromNow(-LIVE_LIMITS.oldestFixMs - SECOND_MS) })).toBe(false);
    expect(await publish({ fixAt: fromNow(LIVE_LIMITS.oldestFixMs + MINUTE_MS) })).toBe(false);
    expect(await publish({ fixAt: fromNow(-SECOND_MS) })).toBe(true);
  });

  test('cannot be moved without a new write time', async () => {
    await seed({ [`livePositions/${liveIdOf('ann')}`]: position('ann', writtenAgo(MINUTE_MS)) });
    const own = doc(clientOf('ann'), 'livePositions', liveIdOf('ann'));
    expect(await isAllowed(updateDoc(own, { row: 1 }))).toBe(false);
  });
});

describe('a beacon', () => {
  test.each([
    ['a finer geohash', { geohash: 'dp3wjz' }],
    ['a coarser geohash', { geohash: 'dp3w' }],
    ['a letter that no geohash has', { geohash: 'dp3wa' }],
    ["the rider's name", { userId: 'ann' }],
    ['a forged time', { updatedAt: fromNow(10 * MINUTE_MS) }],
  ])('may not have %s', async (_case, changes) => {
    expect(await write('beacons', { ...beacon(), ...changes })).toBe(false);
  });

  test.each(Object.keys(beacon()))('needs %s', async (field) => {
    expect(await write('beacons', without(beacon(), field))).toBe(false);
  });
});

test.each([
  ['beacons', beacon],
  ['livePositions', () => position('ann')],
])('%s are rewritten at most once a second', async (name, fresh) => {
  const { soonestRewriteMs } = LIVE_LIMITS;
  await seed({ [`${name}/${liveIdOf('ann')}`]: { ...fresh(), ...writtenAgo(soonestRewriteMs) } });
  const [startedAt, answers] = [Date.now(), [] as boolean[]];
  while (answers.length < 10) answers.push(await write(name, fresh()));

  expect(answers[0]).toBe(true);
  const most = 1 + (Date.now() - startedAt) / soonestRewriteMs;
  expect(answers.filter(Boolean).length).toBeLessThanOrEqual(most);
});

test('a rider cannot put up a second beacon or position', async () => {
  expect(await write('beacons', beacon())).toBe(true);
  expect(await write('beacons', beacon(), 'second')).toBe(false);
  expect(await write('livePositions', position('ann'), 'second')).toBe(false);
});

test.each([null, 'replacement'])(
  'a late write is refused once the live id is %s',
  async (liveId) => {
    await seed({ 'access/ann': access('ann', { liveId }) });
    expect(await write('beacons', beacon())).toBe(false);
    expect(await publish({})).toBe(false);
  },
);
