import { groupId } from '@/domain/chat/conversation';
import { type LatLng, travel } from '@/domain/geo/point';
import { encodePath } from '@/domain/geo/polyline';
import { SIGNALS } from '@/domain/groupRide/summary';
import { closestApproachM } from '@/domain/privacy/__tests__/oneDoor';
import { DAY_MS, MINUTE_MS } from '@/domain/time';

import { drop, foundClan, organise, planAt } from '../support/groups';
import { answerTo, type Onboarded, setUpServer } from './harness';
import { appoint, decide, flag, targetOf } from './moderating';
import { publish, rideOf, save, tie } from './posting';
import { START } from './uploads';

const { server, onboard, read, find, runErrands } = setUpServer();

let ann: Onboarded;
let ben: Onboarded;
let cal: Onboarded;
beforeEach(async () => {
  [ann, ben, cal] = await Promise.all([onboard(), onboard(), onboard()]);
});

const chatters = async (id: string) =>
  (await read(`conversations/${groupId('meetup', id)}`))?.memberIds;

async function deleteAccountOf({ uid, call }: Onboarded) {
  await call('deleteAccount', { riderId: uid, eraseWords: true });
  await runErrands();
}

describe("a meetup's route", () => {
  const metresFromDoor = async (path: string) =>
    closestApproachM(START, (await read(path))!.track.line);

  async function meetAt(place: LatLng) {
    await ann.call('hideEnds', { circles: [encodePath([travel(START, 0, 250)])] });
    const route = await save(ann, await rideOf(ann));
    const plan = planAt(place, { savedRouteId: route.id });
    return { plan, ...(await organise(ann, plan)) };
  }

  test('hides a door that only shares a circle with the meeting point', async () => {
    const { routeId } = await meetAt(travel(START, 0, 700));
    expect(await metresFromDoor(`sharedRoutes/${routeId}`)).toBeGreaterThan(700);
  });

  test('starts at the meeting point until it is over, and so does a saved copy', async () => {
    const { id, routeId } = await meetAt(START);
    await save(ben, { kind: 'sharedRoute', id: routeId! });
    const both = () =>
      Promise.all([`sharedRoutes/${routeId}`, `routes/${ben.uid}_${routeId}`].map(metresFromDoor));
    await runErrands();
    expect(Math.max(...(await both()))).toBeLessThan(30);

    await ann.call('cancelMeetup', { id });
    await runErrands();
    expect(Math.min(...(await both()))).toBeGreaterThan(700);
  });

  test.each([
    ['the meeting point moves', { place: travel(START, 0, 2500) }],
    ['the meetup loses its route', { savedRouteId: null }],
  ])('loses its end on a saved copy when %s', async (_case, change) => {
    const { plan, routeId } = await meetAt(START);
    await save(ben, { kind: 'sharedRoute', id: routeId! });
    await organise(ann, { ...plan, ...change });
    await runErrands();
    expect(await metresFromDoor(`routes/${ben.uid}_${routeId}`)).toBeGreaterThan(700);
  });

  test('stays hidden by a moderator when the meeting point moves', async () => {
    const { plan, routeId } = await meetAt(START);
    await server.db.doc(`sharedRoutes/${routeId}`).update({ hidden: true });
    const moved = await organise(ann, { ...plan, place: travel(START, 0, 2500) });
    await runErrands();
    expect(await read(`sharedRoutes/${moved.routeId}`)).toMatchObject({ hidden: true });
    expect(await metresFromDoor(`sharedRoutes/${moved.routeId}`)).toBeGreaterThan(700);
  });

  test("opens no circle of another rider's", async () => {
    const post = await publish(ann, { track: await rideOf(ann) });
    const copy = await save(ben, { kind: 'post', id: post.id });
    const { routeId } = await organise(ben, planAt(START, { savedRouteId: copy.id }));
    expect(await read(`sharedRoutes/${routeId}`)).toMatchObject({ openAround: null });
  });
});

describe('a block', () => {
  test('keeps a seat nameless, as all are to a rider without one', async () => {
    const near = { lat: 10, lng: 10 };
    const { id } = await organise(ann, planAt(near), ben);
    const outside = { attendeeIds: [ann.uid], unnamedSeats: 1 };
    expect(await cal.call('findMeetups', { near, after: null })).toMatchObject({ rows: [outside] });
    expect(await cal.call('readMeetup', { id })).toMatchObject({ meetup: outside });

    await tie(ben, 'block', cal);
    const inside = { meetup: { attendeeIds: [ann.uid, cal.uid], unnamedSeats: 1 } };
    expect(await cal.call('joinMeetup', { id })).toMatchObject(inside);
    expect(await cal.call('joinMeetup', { id })).toMatchObject(inside);
  });

  test('by or of the organiser frees the seat, and one between attendees frees none', async () => {
    const { id } = await organise(ann, planAt(START), ben, cal);
    await tie(ben, 'block', cal);
    expect(await chatters(id)).toEqual([ann.uid, ben.uid, cal.uid]);

    await tie(cal, 'block', ann);
    await tie(ann, 'block', ben);
    expect(await chatters(id)).toEqual([ann.uid]);
    for (const { uid, call } of [ben, cal]) {
      expect(await read(`access/${uid}`)).toMatchObject({ meetupIds: [] });
      expect(await call('readMeetup', { id })).toEqual({ meetup: null });
    }
  });

  test('stops a clan from being handed over', async () => {
    const clan = await foundClan('Night Owls', ann, ben);
    await tie(ben, 'block', ann);
    const handOver = ann.call('handOverClan', { clanId: clan.id, riderId: ben.uid });
    expect(await answerTo(handOver)).toBe('rider_unavailable');
  });

  test('clears each rider from the inbox of the other', async () => {
    const heardBy = async ({ uid }: Onboarded) =>
      (await find('notifications', 'userId', uid)).flatMap(({ actorId }) => actorId ?? []);
    await tie(ann, 'follow', ben);
    await tie(ben, 'follow', ann);
    await tie(cal, 'follow', ben);
    await tie(ann, 'block', ben);
    expect([await heardBy(ann), await heardBy(ben)]).toEqual([[], [cal.uid]]);
  });
});

test('a group ride loses only the rider who is deleted, and starts afresh at a new time', async () => {
  const plan = planAt(START, { startsAt: server.clock.now() + MINUTE_MS });
  const { id: meetupId } = await organise(ann, plan, ben, cal);
  for (const rider of [ben, cal]) await rider.call('signalGroup', { meetupId, kind: SIGNALS[0] });
  await deleteAccountOf(ben);
  expect(Object.keys((await read(`groupRides/${meetupId}`))?.signals)).toHaveLength(1);
  const { riders } = await ann.call('readGroupRide', { meetupId });
  expect(riders.filter(({ signal }) => signal)).toMatchObject([{ riderId: cal.uid }]);

  await organise(ann, { ...plan, title: 'Renamed' });
  expect(await read(`groupRides/${meetupId}`)).toBeDefined();
  await organise(ann, { ...plan, startsAt: plan.startsAt + DAY_MS });
  expect(await read(`groupRides/${meetupId}`)).toBeUndefined();
});

test('the organiser can leave the chat after the end, and anyone once the organiser is deleted', async () => {
  const ended = await organise(ann, planAt(START), ben);
  await ann.call('cancelMeetup', { id: ended.id });
  await ann.call('leaveMeetup', { id: ended.id });
  expect(await chatters(ended.id)).toEqual([ben.uid]);

  const { id } = await organise(ann, planAt(START), ben, cal);
  await deleteAccountOf(ann);
  await ben.call('leaveMeetup', { id });
  expect(await chatters(id)).toEqual([cal.uid]);
});

test('a clan is led by an active member whenever it has one', async () => {
  const moderator = await appoint(await onboard());
  const clan = await foundClan('Night Owls', ann, ben, cal);
  const leader = async () => (await read(`clans/${clan.id}`))?.leaderId;
  const target = targetOf('rider', { id: ann.uid });
  await flag(cal, target);
  await decide(moderator, 'hide', target);
  await runErrands();
  expect(await leader()).toBe(ben.uid);

  const handBack = ben.call('handOverClan', { clanId: clan.id, riderId: ann.uid });
  expect(await answerTo(handBack)).toBe('rider_unavailable');
  await drop(ben, clan);
  expect(await leader()).toBe(cal.uid);
});
