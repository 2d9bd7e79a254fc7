import { groupId } from '@/domain/chat/conversation';
import { type LatLng, metresBetween, travel } from '@/domain/geo/point';
import type { Meetup } from '@/domain/meetups/meetup';
import { type SharedRoute, startOf } from '@/domain/routes/route';
import { DAY_MS, HOUR_MS } from '@/domain/time';
import { advanceMeetups } from '@/functions/src/meetups/advanceMeetups';

import { area } from '../rules/documents';
import { organise, planAt } from '../support/groups';
import { answerTo, atOnce, type Onboarded, setUpServer, times } from './harness';
import { rideOf, save, tie } from './posting';
import { START } from './uploads';

const { server, db, onboard, read, find, pass, pushed, runErrands } = setUpServer();

const inHours = (hours: number) => server.clock.now() + hours * HOUR_MS;
const plan: typeof planAt = (place, changes) => planAt(place, { startsAt: inHours(3), ...changes });
const three = () => Promise.all([onboard(), onboard(), onboard()]);
const join = (rider: Onboarded, { id }: Meetup) => answerTo(rider.call('joinMeetup', { id }));

async function alertsOf({ uid }: Onboarded) {
  const all = await find('notifications', 'userId', uid);
  return all
    .map(({ kind }) => kind)
    .filter((kind) => kind !== 'badge')
    .sort();
}

/** Whether the rider is in the list, the chat, their access and their ties. */
async function seatsOf({ uid }: Onboarded, { id }: Meetup) {
  return [
    (await read(`meetups/${id}`))?.attendeeIds.includes(uid),
    (await read(`conversations/${groupId('meetup', id)}`))?.memberIds.includes(uid),
    (await read(`access/${uid}`))?.meetupIds.includes(id),
    (await read(`ties/${uid}`))?.meetupIds?.includes(id) ?? false,
  ];
}

test('joining and leaving bear repeating, and the first meetup earns its badge once', async () => {
  const [ann, ben] = await three();
  const planned = plan(START);
  const meetup = await organise(ann, planned, ben, ben);
  expect(await organise(ann, planned)).toEqual(meetup);
  expect(meetup.attendeeIds).toEqual([ann.uid, ben.uid]);
  expect(await seatsOf(ben, meetup)).toEqual(times(4, true));

  await ben.call('leaveMeetup', { id: meetup.id });
  await ben.call('leaveMeetup', { id: meetup.id });
  expect(await seatsOf(ben, meetup)).toEqual(times(4, false));
  expect(await join(ben, meetup)).toBe('ok');
  expect(await read(`users/${ben.uid}`)).toMatchObject({ badges: [{ code: 'firstMeetup' }] });
});

test('of 20 riders who race for the last seat, one gets it', async () => {
  const meetup = await organise(await onboard(), plan(START, { capacity: 2 }));
  const riders = await atOnce(20, () => onboard());
  const answers = await Promise.all(riders.map((rider) => join(rider, meetup)));

  expect([...answers].sort()).toEqual([...times(19, 'meetup_full'), 'ok']);
  expect(await Promise.all(riders.map((rider) => seatsOf(rider, meetup)))).toEqual(
    answers.map((answer) => times(4, answer === 'ok')),
  );
});

test('only the organiser edits, cancels and removes, and a removal is for good', async () => {
  const [ann, ben, cal] = await three();
  const planned = plan(START);
  const meetup = await organise(ann, planned, ben, cal);
  const { id } = meetup;
  for (const attempt of [
    () => ben.call('saveMeetup', planned),
    () => ben.call('cancelMeetup', { id }),
    () => ben.call('removeAttendee', { id, riderId: cal.uid }),
    () => ann.call('removeAttendee', { id, riderId: ann.uid }),
    () => ann.call('leaveMeetup', { id }),
  ]) {
    expect(await answerTo(attempt())).toBe('not_allowed');
  }
  expect(await answerTo(organise(ann, { ...planned, capacity: 2 }))).toBe('capacity_too_low');

  await ann.call('removeAttendee', { id, riderId: cal.uid });
  await organise(ann, { ...planned, title: 'Renamed' });
  expect(await seatsOf(cal, meetup)).toEqual(times(4, false));
  expect(await join(cal, meetup)).toBe('meetup_barred');
});

test('attendees hear of a new time or place and of a cancellation, once each', async () => {
  const [ann, ben, cal] = await three();
  await ben.call('setPushToken', { token: ben.uid, active: true });
  const first = plan(START);
  const meetup = await organise(ann, first, ben);
  const renamed = { ...first, title: 'Renamed', capacity: 5 };
  const later = { ...renamed, startsAt: inHours(4) };
  const moved = { ...later, place: travel(START, 0, 200) };

  for (const edit of [renamed, later, later, moved, moved, null, null]) {
    pass(1);
    await (edit ? organise(ann, edit) : ann.call('cancelMeetup', { id: first.id }));
    await runErrands();
  }
  expect(pushed.filter(({ token }) => token === ben.uid).map(({ kind }) => kind)).toEqual([
    'badge',
    'meetupChanged',
    'meetupChanged',
    'meetupCancelled',
  ]);
  expect(await alertsOf(ann)).toEqual([]);
  expect(await seatsOf(ben, meetup)).toEqual([true, true, false, false]);
  expect(await join(cal, meetup)).toBe('meetup_closed');
  expect(await answerTo(organise(ann, moved))).toBe('meetup_closed');
});

test('the job reminds, starts and finishes on time, and a second run changes nothing', async () => {
  const [ann, ben, cal] = await three();
  const meetup = await organise(ann, plan(START), ben);
  const stored = () =>
    Promise.all([read(`meetups/${meetup.id}`), find('notifications', 'userId', ben.uid)]);

  async function at(msAfterStart: number) {
    pass(meetup.startsAt + msAfterStart - server.clock.now());
    await advanceMeetups(server);
    const once = await stored();
    pass(1);
    await advanceMeetups(server);
    expect(await stored()).toEqual(once);
    return [once[0]?.status, ...(await alertsOf(ben))];
  }
  expect(await at(-HOUR_MS - 2)).toEqual(['scheduled']);
  expect(await at(-HOUR_MS)).toEqual(['scheduled', 'meetupSoon']);
  expect(await at(0)).toEqual(['ongoing', 'meetupSoon']);
  expect(await join(cal, meetup)).toBe('ok');
  expect(await at(6 * HOUR_MS - 2)).toEqual(['ongoing', 'meetupSoon']);

  // It is over by the clock, though the job has yet to say so.
  pass(1);
  await ann.call('cancelMeetup', { id: meetup.id });
  expect(await at(6 * HOUR_MS)).toEqual(['finished', 'meetupSoon']);
  expect(await alertsOf(ann)).toEqual(['meetupSoon']);
  expect(await seatsOf(cal, meetup)).toEqual([true, true, false, false]);
});

test('a start lies within the coming year, but one that has passed may stay', async () => {
  const ann = await onboard();
  for (const startsAt of [inHours(0), inHours(1) + 366 * DAY_MS])
    expect(await answerTo(organise(ann, plan(START, { startsAt })))).toBe('meetup_time');

  const planned = plan(START);
  await organise(ann, planned);
  pass(4 * HOUR_MS);
  expect(await answerTo(organise(ann, { ...planned, capacity: 30 }))).toBe('ok');
});

test('nearby means within 30 km, soonest first, and neither cancelled, hidden nor blocked', async () => {
  const [ann, ben, cal] = await three();
  const near = { lat: -16.8, lng: 179.99 };
  const away = (km: number, hours = 3) =>
    plan(travel(near, 90, km * 1000), { startsAt: inHours(hours) });
  const late = await organise(ann, away(0, 9));
  const soon = await organise(ann, away(29, 2));
  await organise(ann, away(31));
  await ann.call('cancelMeetup', { id: (await organise(ann, away(1))).id });
  const hidden = await organise(ann, away(1));
  await db.doc(`meetups/${hidden.id}`).update({ hidden: true });
  const blockers = await organise(cal, away(1));
  await tie(cal, 'block', ben);

  expect(await ben.call('findMeetups', { near, after: null })).toEqual({
    rows: [soon, late],
    next: null,
  });
  expect([await join(ben, hidden), await join(ben, blockers)]).toEqual(['gone', 'gone']);
});

test('a meeting point cannot be put in, or moved into, a private area', async () => {
  const ann = await onboard();
  const older = plan(START);
  await organise(ann, older);
  await db.doc(`privateAreas/${ann.uid}_home`).set(area(ann.uid));

  expect(await answerTo(organise(ann, plan(START)))).toBe('invalid_input');
  const moveBy = (metres: number) =>
    answerTo(organise(ann, { ...older, place: travel(START, 0, metres) }));
  expect(await answerTo(organise(ann, { ...older, title: 'Renamed' }))).toBe('ok');
  expect([await moveBy(20), await moveBy(400)]).toEqual(['invalid_input', 'ok']);
});

test('a route shows its start only while the meeting point is there', async () => {
  const ann = await onboard();
  const route = await save(ann, await rideOf(ann));
  const planned = plan(START, { savedRouteId: route.id });

  async function hiddenMetresAt(place: LatLng) {
    const { routeId } = await organise(ann, { ...planned, place });
    const shared = (await find('sharedRoutes', 'userId', ann.uid)) as SharedRoute[];
    expect(shared).toMatchObject([{ id: routeId, geohash: null }]);
    return metresBetween(START, startOf(shared[0]!.track)!);
  }
  expect(await hiddenMetresAt(START)).toBeLessThan(30);
  await ann.call('deleteRoute', { id: route.id });
  expect(await hiddenMetresAt(travel(START, 0, 2500))).toBeGreaterThan(200);

  await organise(ann, { ...planned, savedRouteId: null });
  expect(await find('sharedRoutes', 'userId', ann.uid)).toEqual([]);
});
