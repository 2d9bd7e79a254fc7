import { PERKS } from '@/domain/rider/perks';
import type { TrackSource } from '@/domain/routes/route';

import { answerTo, inTurn, type Onboarded, setUpServer } from './harness';
import { befriend, publish, rideOf, save, tie } from './posting';

const { server, db, read, find, onboard } = setUpServer();

let ann: Onboarded;
let bob: Onboarded;
let ride: TrackSource;
beforeEach(async () => {
  [ann, bob] = await Promise.all([onboard(), onboard()]);
  ride = await rideOf(ann);
});

const { mostRoutes } = PERKS.free;
const routesOf = ({ uid }: Onboarded) => find('routes', 'userId', uid);
const posted = async (audience: 'everyone' | 'friends' = 'everyone'): Promise<TrackSource> => ({
  kind: 'post',
  id: (await publish(ann, { track: ride, audience })).id,
});

async function giveRoutes({ uid }: Onboarded, count: number): Promise<void> {
  const batch = db.batch();
  for (let at = 0; at < count; at++) {
    batch.set(db.doc(`routes/${uid}_old-${at}`), { userId: uid, createdAt: at });
  }
  await batch.commit();
}

test("a rider's own ride is saved whole, once, and outlives the ride", async () => {
  const route = await save(ann, ride, ' To the\nlake ');
  expect(route).toEqual({
    id: ride.id,
    userId: ann.uid,
    authorId: ann.uid,
    name: 'To the lake',
    city: 'Chicago',
    track: {
      line: [expect.any(String)],
      distanceKm: expect.closeTo(5, 1),
      durationS: 1000,
      cutFor: null,
    },
    visibility: 'private',
    shareable: true,
    createdAt: server.clock.now(),
  });
  await ann.call('deleteRide', { id: ride.id });
  expect(await save(ann, ride)).toEqual(route);
  expect(await answerTo(publish(ann, { track: ride }))).toBe('gone');

  const { track, routeName } = await publish(ann, { track: { kind: 'route', id: route.id } });
  expect([routeName, track?.cutFor]).toEqual(['To the lake', ann.uid]);
  expect(track?.distanceKm).toBeLessThan(4.6);
});

test("another rider's ride, route or unseen post is out of reach", async () => {
  const { id } = await save(ann, ride);
  const wordsOnly = await publish(ann);
  const sources: TrackSource[] = [
    ride,
    { kind: 'route', id },
    await posted('friends'),
    { kind: 'post', id: wordsOnly.id },
  ];
  for (const source of sources) {
    expect(await answerTo(save(bob, source))).toBe('gone');
    expect(await answerTo(publish(bob, { track: source }))).toBe('gone');
  }
  await bob.call('deleteRoute', { id });
  expect(await routesOf(ann)).toHaveLength(1);
});

test('a public line is saved as it was shown, and can be passed on', async () => {
  const source = await posted();
  const { track } = (await read(`posts/${source.id}`))!;
  const route = await save(bob, source);
  expect(route).toMatchObject({ userId: bob.uid, authorId: ann.uid, track, shareable: true });
  expect(await publish(bob, { track: { kind: 'route', id: route.id } })).toMatchObject({ track });
  expect(await read(`hiddenEnds/${bob.uid}`)).toBeUndefined();
});

test('a line for friends can be saved, but only its author can pass it on', async () => {
  await befriend(ann, bob);
  const source = await posted('friends');
  const { id } = await save(bob, source);
  expect(await answerTo(publish(bob, { track: source }))).toBe('not_shareable');
  expect(await answerTo(publish(bob, { track: { kind: 'route', id } }))).toBe('not_shareable');
  expect(await answerTo(publish(ann, { track: source }))).toBe('ok');
});

test('a shared route can be saved unless it is hidden or blocked, and passed on if public', async () => {
  const { track } = await publish(ann, { track: ride });
  const known = { userId: ann.uid, authorId: ann.uid, name: 'Lake', city: 'Evanston', track };
  const saveShared = async (id: string, changes: object) => {
    const shared = { id, ...known, geohash: null, openAround: null, hidden: false, ...changes };
    await db.doc(`sharedRoutes/${id}`).set(shared);
    return save(bob, { kind: 'sharedRoute', id });
  };

  expect(await saveShared('linked', {})).toMatchObject({
    track,
    city: 'Evanston',
    shareable: false,
  });
  expect(await saveShared('public', { geohash: 'dp3wm' })).toMatchObject({ shareable: true });
  expect(await answerTo(saveShared('hidden', { hidden: true }))).toBe('gone');
  await tie(ann, 'block', bob);
  expect(await answerTo(saveShared('blocked', {}))).toBe('gone');
});

test('a free rider keeps ten routes at most, under parallel requests too', async () => {
  await giveRoutes(bob, mostRoutes - 1);
  const sources = await inTurn(3, posted);
  const saveAll = () => Promise.all(sources.map((source) => answerTo(save(bob, source))));

  const answers = await saveAll();
  expect([...answers].sort()).toEqual(['ok', 'route_limit', 'route_limit']);
  expect(await saveAll()).toEqual(answers);
  expect(await routesOf(bob)).toHaveLength(mostRoutes);

  await bob.call('deleteRoute', { id: 'old-0' });
  expect(await answerTo(save(bob, sources[answers.indexOf('route_limit')]!))).toBe('ok');
});

test('a subscriber saves past the limit, and keeps it all when the subscription ends', async () => {
  await giveRoutes(bob, mostRoutes);
  await db.doc(`access/${bob.uid}`).update({ isSubscriber: true });
  expect(await answerTo(save(bob, await posted()))).toBe('ok');
  await db.doc(`access/${bob.uid}`).update({ isSubscriber: false });
  expect(await answerTo(save(bob, await posted()))).toBe('route_limit');
  expect(await routesOf(bob)).toHaveLength(mostRoutes + 1);
});
