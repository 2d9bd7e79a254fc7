import { travel } from '@/domain/geo/point';
import { GROUP_LIMITS } from '@/domain/groupRide/limits';
import { toGrid } from '@/domain/live/grid';
import { HOUR_MS, MINUTE_MS } from '@/domain/time';

import { uniqueName } from '../support/backend';
import { answerTo, atOnce, type Onboarded, setUpServer } from './harness';

const { db, hide, onboard, pass, read, server } = setUpServer();
const place = { lat: 48.2, lng: 16.4 };

async function gather(startsInMs = 10 * MINUTE_MS) {
  const [ann, ben, cy] = await Promise.all([onboard(), onboard(), onboard()]);
  const id = uniqueName();
  const startsAt = server.clock.now() + startsInMs;
  const plan = { id, title: 'Owls', description: '', savedRouteId: null, capacity: 10 };
  await ann.call('saveMeetup', { ...plan, startsAt, place });
  for (const rider of [ben, cy]) await rider.call('joinMeetup', { id });

  async function appear(rider: Onboarded, eastM: number, audienceId: string | null = id) {
    const { liveId } = await rider.call('openLive', { appearanceId: 'ride' });
    await db.doc(`livePositions/${liveId}`).set({
      ...toGrid(travel(place, 90, eastM)),
      userId: rider.uid,
      heading: 90,
      speedKmh: 18,
      audience: audienceId ? 'meetup' : 'friends',
      audienceId,
      updatedAt: new Date(server.clock.now()),
    });
  }
  const ask = (viewer: Onboarded) => viewer.call('readGroupRide', { meetupId: id });
  const seenBy = async (viewer: Onboarded) =>
    (await ask(viewer)).riders.flatMap(({ sighting }) => sighting?.riderId ?? []);
  await Promise.all([ann, ben, cy].map((rider) => appear(rider, 0)));
  return { id, ann, ben, cy, appear, ask, seenBy };
}

type Gathered = Awaited<ReturnType<typeof gather>>;

test('it opens to attendees 30 minutes before the start, and leaves nothing when it closes', async () => {
  const { id, ann, ben, ask } = await gather(HOUR_MS);
  expect(await answerTo(ask(ben))).toBe('meetup_time');
  pass(30 * MINUTE_MS);
  expect(await answerTo(ask(ben))).toBe('ok');
  const stranger = await onboard();
  expect(await answerTo(ask(stranger))).toBe('gone');
  expect(await answerTo(stranger.call('signalGroup', { meetupId: id, kind: 'help' }))).toBe('gone');
  await ann.call('cancelMeetup', { id });
  expect(await answerTo(ask(ben))).toBe('meetup_closed');
  expect(await read(`groupRides/${id}`)).toBeUndefined();
});

test.each<[string, (group: Gathered) => Promise<unknown>]>([
  ['leaves', ({ cy, id }) => cy.call('leaveMeetup', { id })],
  ['is removed', ({ ann, cy, id }) => ann.call('removeAttendee', { id, riderId: cy.uid })],
  ['is blocked', ({ ben, cy }) => ben.call('changeTie', { riderId: cy.uid, change: 'block' })],
  ['blocks', ({ ben, cy }) => cy.call('changeTie', { riderId: ben.uid, change: 'block' })],
  ['is hidden by staff', ({ cy }) => hide(cy)],
  ['enters a private area', ({ cy }) => cy.call('closeLive', { appearanceId: 'ride' })],
])('a fresh summary does not show a rider who then %s', async (_, change) => {
  const group = await gather();
  const { ann, ben, cy, seenBy } = group;
  expect(await seenBy(ben)).toEqual([ann.uid, ben.uid, cy.uid]);
  await change(group);
  // A block takes the blocker off the map until their next position.
  await group.appear(ben, 0);
  expect(await seenBy(ben)).toEqual([ann.uid, ben.uid]);
});

test('an attendee who shares with another audience is not in it', async () => {
  const { ann, ben, cy, appear, seenBy } = await gather();
  await appear(cy, 0, null);
  expect(await seenBy(ben)).toEqual([ann.uid, ben.uid]);
});

test('riders who ask at once agree on a drop, and a fresh summary is not written again', async () => {
  const { id, ann, ben, cy, appear, ask } = await gather();
  const writtenAt = async () => (await db.doc(`groupRides/${id}`).get()).updateTime;
  await ask(ann);
  const standings = [];
  for (let round = 0; round < 3; round++) {
    pass(GROUP_LIMITS.askEveryMs);
    await Promise.all([appear(ann, 800), appear(ben, 800), appear(cy, 0)]);
    const answers = await atOnce(10, () => ask(ann));
    standings.push(...new Set(answers.map(({ riders }) => riders[2]!.standing)));
  }
  expect(standings).toEqual(['with', 'with', 'dropped']);
  const before = await writtenAt();
  await atOnce(10, () => ask(ben));
  expect(await writtenAt()).toEqual(before);
});

test('a signal lasts until cleared or for five minutes, and the cache names nobody', async () => {
  const { id: meetupId, ann, ben, cy, ask } = await gather();
  const kinds = async () => (await ask(ann)).riders.flatMap(({ signal }) => signal?.kind ?? []);
  const first = await ben.call('signalGroup', { meetupId, kind: 'wait' });
  await cy.call('signalGroup', { meetupId, kind: 'help' });
  pass(1000);
  expect(await ben.call('signalGroup', { meetupId, kind: 'wait' })).toEqual(first);
  expect(await kinds()).toEqual(['wait', 'help']);
  const cache = JSON.stringify(await read(`groupRides/${meetupId}`));
  for (const { uid } of [ann, ben, cy]) expect(cache).not.toContain(uid);

  await cy.call('signalGroup', { meetupId, kind: null });
  expect(await kinds()).toEqual(['wait']);
  pass(GROUP_LIMITS.signalLastsMs);
  expect(await kinds()).toEqual([]);
});
