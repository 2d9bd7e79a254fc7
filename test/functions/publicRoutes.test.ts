import { metresBetween, travel } from '@/domain/geo/point';
import { PERKS } from '@/domain/rider/perks';
import { type Route, startOf } from '@/domain/routes/route';

import { answerTo, atOnce, type Onboarded, setUpServer } from './harness';
import { appoint, decide, flag, targetOf } from './moderating';
import { rideOf, save, tie } from './posting';
import { START } from './uploads';

const { db, find, onboard } = setUpServer();

let ann: Onboarded;
let bob: Onboarded;
let route: Route;
beforeEach(async () => {
  [ann, bob] = await Promise.all([onboard(), onboard()]);
  route = await save(ann, await rideOf(ann));
});

const change = async (visibility: Route['visibility'], name = route.name, id = route.id) =>
  (await ann.call('changeRoute', { id, name, visibility })).route;

async function foundByBob(near = START) {
  const { rows } = await bob.call('findRoutes', { near, after: null });
  return rows.filter(({ userId }) => userId === ann.uid);
}

test('a public route is found once, nearby, without its ends, until it is private again', async () => {
  expect(await foundByBob()).toEqual([]);
  await atOnce(2, () => change('public'));
  const { sharedId, track } = await change('public', 'By the lake');
  expect(track).toEqual(route.track);

  const found = await foundByBob(travel(START, 90, 25_000));
  expect(found).toMatchObject([{ id: sharedId, name: 'By the lake', track: { cutFor: ann.uid } }]);
  expect(metresBetween(START, startOf(found[0]!.track)!)).toBeGreaterThan(200);
  expect(await foundByBob(travel(START, 90, 35_000))).toEqual([]);

  await change('private');
  expect(await find('sharedRoutes', 'userId', ann.uid)).toEqual([]);
  expect((await change('public')).sharedId).not.toBe(sharedId);
  await ann.call('deleteRoute', { id: route.id });
  expect(await find('sharedRoutes', 'userId', ann.uid)).toEqual([]);
});

test('only its author makes a route public, and a block keeps it from being found', async () => {
  const { id } = await save(bob, { kind: 'sharedRoute', id: (await change('public')).sharedId! });
  const byBob = (routeId: string, visibility: Route['visibility']) =>
    answerTo(bob.call('changeRoute', { id: routeId, name: 'Mine', visibility }));
  expect(await byBob(route.id, 'private')).toBe('gone');
  expect([await byBob(id, 'public'), await byBob(id, 'private')]).toEqual(['not_allowed', 'ok']);

  await tie(ann, 'block', bob);
  expect(await foundByBob()).toEqual([]);
});

test('a route that its hidden ends would swallow stays private', async () => {
  const { id } = await save(bob, await rideOf(bob, 0.3));
  const published = bob.call('changeRoute', { id, name: 'Short', visibility: 'public' });
  expect(await answerTo(published)).toBe('nothing_visible');
});

test('over the free limit, a route can only be taken out of sight', async () => {
  await change('public');
  await atOnce(PERKS.free.mostRoutes, (createdAt) =>
    db.doc(`routes/${ann.uid}_old-${createdAt}`).set({ userId: ann.uid, createdAt }),
  );
  expect(await answerTo(change('public', 'Renamed'))).toBe('read_only');
  expect(await answerTo(change('private'))).toBe('ok');
  expect(await answerTo(change('public'))).toBe('read_only');

  await ann.call('deleteRoute', { id: 'old-0' });
  expect(await answerTo(change('public', 'Renamed'))).toBe('ok');
});

test('a hidden route stays hidden through being private, until a moderator restores it', async () => {
  const moderator = await appoint(await onboard());
  const target = targetOf('route', { id: (await change('public')).sharedId! });
  await flag(bob, target);
  await decide(moderator, 'hide', target);
  for (const visibility of ['private', 'private', 'public', 'private', 'public'] as const)
    await change(visibility);
  expect(await foundByBob()).toEqual([]);

  await decide(moderator, 'restore', target);
  expect(await foundByBob()).toHaveLength(1);
});
