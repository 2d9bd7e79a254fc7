import { Timestamp } from 'firebase-admin/firestore';

import { CHICAGO_GEONAMES_ID } from '@/dev/city/chicago';
import { findCity } from '@/domain/cities/cityList';
import { PRIVATE_BY_DEFAULT } from '@/domain/rider/preferences';
import { NO_TIES } from '@/domain/social/ties';
import { checkHandle, createRider } from '@/functions/src/riders/onboarding';

import { riderForm } from '../support/backend';
import { answerTo, atOnce, newCaller, setUpServer } from './harness';

const { server, read } = setUpServer();

const isAvailable = async (handle: string, to = newCaller()) =>
  (await checkHandle(server, { handle }, to)).available;

test('a new rider gets a handle, a profile, private preferences, ties and access', async () => {
  const ann = newCaller();
  const form = riderForm({ handle: 'rider_01', displayName: 'Ann', lang: 'de', units: 'mi' });
  const now = Timestamp.fromMillis(server.clock.now());
  const profile = {
    handle: 'rider_01',
    displayName: 'Ann',
    homeCity: findCity(CHICAGO_GEONAMES_ID),
    rankLevel: 0,
    totalKm: 0,
    rideCount: 0,
    isSubscriber: false,
    status: 'active',
  };
  const preferences = { ...PRIVATE_BY_DEFAULT, lang: 'de', units: 'mi', shareLive: false };

  expect(await createRider(server, form, ann)).toEqual({
    rider: { id: ann.uid, ...profile },
    preferences,
  });
  expect(await read(`users/${ann.uid}`)).toEqual({ ...profile, createdAt: now });
  expect(await read(`preferences/${ann.uid}`)).toEqual(preferences);
  expect(await read('handles/@rider_01')).toEqual({ userId: ann.uid });
  expect(await read(`ties/${ann.uid}`)).toEqual(NO_TIES);
  expect(await read(`access/${ann.uid}`)).toEqual({
    status: 'active',
    blocking: [],
    blockedBy: [],
    friends: [],
    clanId: null,
    meetupIds: [],
    isSubscriber: false,
    liveId: null,
    appearanceId: null,
    termsAcceptedAt: now,
  });
});

test.each(['plain', '__ann__'])(
  'once %s is taken, it is available to its holder alone',
  async (handle) => {
    const holder = newCaller();
    expect(await isAvailable(handle)).toBe(true);
    await createRider(server, riderForm({ handle }), holder);
    expect(await isAvailable(handle)).toBe(false);
    expect(await isAvailable(handle, holder)).toBe(true);
  },
);

test('of two riders racing for a handle one wins, and the other can choose again', async () => {
  const form = riderForm();
  const racers = [newCaller(), newCaller()];
  const answers = await Promise.all(
    racers.map((racer) => answerTo(createRider(server, form, racer))),
  );
  expect([...answers].sort()).toEqual(['handle_taken', 'ok']);

  const loser = racers[answers.indexOf('handle_taken')]!;
  expect(await read(`users/${loser.uid}`)).toBeUndefined();
  expect(await answerTo(createRider(server, riderForm(), loser))).toBe('ok');
});

test('a rider who sends two forms at once gets one profile and holds one handle', async () => {
  const ann = newCaller();
  const [first, second] = await atOnce(2, (index) =>
    createRider(server, riderForm({ handle: `twice_${index}` }), ann),
  );

  expect(second).toEqual(first);
  expect([await isAvailable('twice_0'), await isAvailable('twice_1')].sort()).toEqual([
    false,
    true,
  ]);
  expect(await createRider(server, riderForm(), ann)).toEqual(first);
});

test('a city that is not on the list is refused', async () => {
  expect(await answerTo(createRider(server, riderForm({ homeCityId: 1 }), newCaller()))).toBe(
    'invalid_input',
  );
});
