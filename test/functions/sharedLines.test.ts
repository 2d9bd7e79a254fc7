import { seededRandom } from '@/dev/city/seededRandom';
import { travel } from '@/domain/geo/point';
import { encodePath } from '@/domain/geo/polyline';
import { closestApproachM, exposureOf, ridesAround } from '@/domain/privacy/__tests__/oneDoor';
import { circlesToAdd } from '@/domain/privacy/hiddenEnds';
import { judge } from '@/domain/ride/__tests__/route';
import { startCellOf } from '@/domain/routes/route';
import { sharedTrack, type Track, trackOf } from '@/domain/routes/track';
import { followArea } from '@/functions/src/privacy/recutLines';

import { adminDb, createTestRider, untilStored } from '../support/backend';
import { answerTo, type Onboarded, setUpServer } from './harness';
import { publish, rideOf, save, tie } from './posting';
import { START } from './uploads';

// The server's circles fall the same way in every run.
const mockDraw = seededRandom(2027);
jest.mock('node:crypto', () => ({
  ...jest.requireActual('node:crypto'),
  randomInt: (most: number) => Math.floor(mockDraw(0, most)),
}));

const { server, db, read, onboard, runErrands, runErrandsTwice } = setUpServer();

let ann: Onboarded;
let bob: Onboarded;
beforeEach(async () => {
  [ann, bob] = await Promise.all([onboard(), onboard()]);
});

const random = () => mockDraw(0, 1);
const MIDDLE = travel(START, 0, 2500);
const trackAt = async (path: string): Promise<Track> => (await read(path))!.track;

function squareInTheMiddle(userId: string, sideM = 300) {
  const corners = [45, 135, 225, 315].map((bearing) => travel(MIDDLE, bearing, sideM / Math.SQRT2));
  return { userId, id: 'work', name: 'Work', outline: encodePath(corners) };
}
const markPrivate = ({ uid }: Onboarded, sideM?: number) =>
  db.doc(`privateAreas/${uid}_work`).set(squareInTheMiddle(uid, sideM));

function expectGap({ line, distanceKm }: Track, before: Track, gapM: number): void {
  expect(line).toHaveLength(2);
  expect(closestApproachM(MIDDLE, line)).toBeGreaterThan(gapM / 2);
  expect(distanceKm).toBeCloseTo(before.distanceKm - gapM / 1000, 1);
}

test('others get exactly what the phone previewed', async () => {
  const ride = await rideOf(ann);
  const whole = trackOf((await read(`rides/${ann.uid}_${ride.id}`)) as Track);
  const circles = circlesToAdd(whole.line, { areas: [], circles: [] }, random);
  await markPrivate(ann);
  await ann.call('hideEnds', { circles });
  await ann.call('hideEnds', { circles });

  const preview = sharedTrack(whole, ann.uid, { areas: [squareInTheMiddle(ann.uid)], circles });
  expect((await publish(ann, { track: ride })).track).toEqual(preview);
  expect(await read(`hiddenEnds/${ann.uid}`)).toEqual({ circles });
});

test('a ride of which nothing would remain is refused', async () => {
  const ride = await rideOf(ann);
  await markPrivate(ann, 4800);
  expect(await answerTo(publish(ann, { track: ride }))).toBe('nothing_visible');
});

test('two posts at once agree on their circles', async () => {
  const track = await rideOf(ann);
  const [one, other] = await Promise.all([publish(ann, { track }), publish(ann, { track })]);
  expect(one.track).toEqual(other.track);
  expect((await read(`hiddenEnds/${ann.uid}`))?.circles).toHaveLength(2);
});

test("a new circle cuts every copy of a line, and leaves the rider's own whole", async () => {
  const ride = await rideOf(ann);
  const { id, track } = await publish(ann, { track: ride });
  const own = await save(ann, ride);
  await save(bob, { kind: 'post', id });
  const passedOn = await publish(bob, { track: { kind: 'route', id } });
  await db.doc('sharedRoutes/lake').set({ track, geohash: null, openAround: null });
  await db.doc('sharedRoutes/meetup').set({ track, geohash: null, openAround: MIDDLE });

  await ann.call('hideEnds', { circles: [encodePath([MIDDLE])] });
  await runErrandsTwice();
  for (const path of [
    `posts/${id}`,
    `routes/${bob.uid}_${id}`,
    `posts/${passedOn.id}`,
    'sharedRoutes/lake',
  ]) {
    expectGap(await trackAt(path), track!, 1000);
  }
  expect(await trackAt('sharedRoutes/meetup')).toEqual(track);
  expect(await trackAt(`routes/${ann.uid}_${own.id}`)).toEqual(own.track);
});

test('a copy that is saved before the cut has reached the post is cut already', async () => {
  const { id, track } = await publish(ann, { track: await rideOf(ann) });
  await markPrivate(ann);
  expectGap((await save(bob, { kind: 'post', id })).track, track!, 300);
});

test('an area over all of a line leaves the post its words, and a route no start', async () => {
  const { id, text, track } = await publish(ann, { track: await rideOf(ann) });
  await db.doc(`sharedRoutes/${id}`).set({ track, geohash: startCellOf(track!) });
  await markPrivate(ann, 6000);
  await followArea(server, undefined, squareInTheMiddle(ann.uid, 6000));

  const nothing = { line: [], distanceKm: 0, durationS: 0, cutFor: ann.uid, squares: [] };
  expect(await read(`posts/${id}`)).toMatchObject({ text, track: nothing });
  expect(await read(`sharedRoutes/${id}`)).toEqual({ track: nothing, geohash: null });
  expect(await answerTo(save(bob, { kind: 'post', id }))).toBe('nothing_visible');
});

test('50 posted rides from one door do not point at it', async () => {
  const rides = ridesAround(START, random).map((fixes, at) => ({
    ...judge(fixes),
    id: `door-${at}`,
  }));
  const batch = db.batch();
  for (const ride of rides) {
    batch.set(db.doc(`rides/${ann.uid}_${ride.id}`), {
      ...ride,
      userId: ann.uid,
      status: 'finished',
    });
  }
  await batch.commit();

  const asPosted: Track[] = [];
  for (const { id } of rides) {
    asPosted.push((await publish(ann, { id, track: { kind: 'ride', id } })).track!);
  }
  await runErrands();
  const inTheEnd = await Promise.all(rides.map(({ id }) => trackAt(`posts/${id}`)));

  for (const tracks of [asPosted, inTheEnd]) {
    const { nearestM, fitMissM } = exposureOf(
      START,
      tracks.map(({ line }) => line),
    );
    expect(nearestM).toBeGreaterThanOrEqual(200);
    expect(fitMissM).toBeGreaterThanOrEqual(100);
  }
});

test('over HTTP, triggers fan a post out, and cut it and a saved copy by a later area', async () => {
  const [author, reader] = [await createTestRider(), await createTestRider()];
  await tie(reader, 'follow', author);
  const { id, track } = await publish(author, { track: await rideOf(author) });
  await untilStored(`timelines/home_${reader.uid}_${id}`);
  await save(reader, { kind: 'post', id });

  await adminDb.doc(`privateAreas/${author.uid}_work`).set(squareInTheMiddle(author.uid));
  for (const path of [`posts/${id}`, `routes/${reader.uid}_${id}`]) {
    const cut = await untilStored(path, (data) => data?.track.line.length > 1);
    expectGap(cut?.track, track!, 300);
  }
});
