import { groupId } from '@/domain/chat/conversation';
import type { Clan } from '@/domain/clans/clan';
import { weekOf } from '@/domain/ranking/ranking';
import { NO_TIES } from '@/domain/social/ties';
import { DAY_MS, HOUR_MS } from '@/domain/time';

import { uniqueName } from '../support/backend';
import { drop, foundClan, propose } from '../support/groups';
import { answerTo, atOnce, type Onboarded, setUpServer, times } from './harness';
import { feedOf, publish, tie } from './posting';
import { upload } from './uploads';

const { server, db, onboard, read, find, pass, photoOf, removed, runErrands, runErrandsTwice } =
  setUpServer();

const three = () => Promise.all([onboard(), onboard(), onboard()]);
const stored = ({ id }: Clan) => read(`clans/${id}`);
const formOf = ({ id, name, tag, emblem }: Clan) => ({ id, name, tag, emblem });
const handOver = (by: Onboarded, { id }: Clan, to: Onboarded) =>
  by.call('handOverClan', { clanId: id, riderId: to.uid });

async function alertsOf({ uid }: Onboarded) {
  return (await find('notifications', 'userId', uid)).map(({ kind }) => kind).sort();
}

/** Whether the rider is in the roster, the chat, their access and their ties. */
async function placesOf({ uid }: Onboarded, { id }: Clan) {
  return [
    (await read(`clans/${id}`))?.memberIds.includes(uid) ?? false,
    (await read(`conversations/${groupId('clan', id)}`))?.memberIds.includes(uid),
    (await read(`access/${uid}`))?.clanId === id,
    (await read(`ties/${uid}`))?.clanId === id,
  ];
}

test('a rider is in once both sides agree, whichever asks first', async () => {
  const [ann, ben, cal] = await three();
  const clan = await foundClan('Owls', ann);
  for (let round = 0; round < 2; round++) {
    expect(await propose(ben, clan)).toEqual({ status: 'requested' });
    expect(await propose(ann, clan, cal)).toEqual({ status: 'invited' });
  }
  expect(await stored(clan)).toMatchObject({ memberIds: [ann.uid] });

  await propose(ann, clan, ben);
  await propose(cal, clan);
  expect(await stored(clan)).toMatchObject({
    memberIds: [ann.uid, ben.uid, cal.uid],
    memberCount: 3,
  });
  expect(await placesOf(cal, clan)).toEqual(times(4, true));
  expect(await read(`ties/${ben.uid}`)).toMatchObject({ clanmates: [ann.uid, cal.uid] });
  expect(await read(`users/${ben.uid}`)).toMatchObject({ badges: [{ code: 'firstClan' }] });
  expect(await find('clanRequests', 'clanId', clan.id)).toEqual([]);
  expect(await Promise.all([ann, ben, cal].map(alertsOf))).toEqual([
    ['badge', 'clanRequest'],
    ['badge', 'clanAccepted'],
    ['badge', 'clanInvite'],
  ]);
});

test('a withdrawn request or invitation takes its alert along, and admits nobody', async () => {
  const [ann, ben] = await three();
  const clan = await foundClan('Owls', ann);
  await propose(ben, clan);
  await drop(ben, clan);
  expect(await propose(ann, clan, ben)).toEqual({ status: 'invited' });
  await drop(ann, clan, ben);
  expect([await alertsOf(ann), await alertsOf(ben)]).toEqual([['badge'], []]);
});

test('only the leader invites, accepts, removes, edits and hands over', async () => {
  const [ann, ben, cal] = await three();
  const clan = await foundClan('Owls', ann, ben);
  await propose(cal, clan);
  for (const attempt of [
    () => propose(ben, clan, cal),
    () => drop(ben, clan, cal),
    () => drop(ben, clan, ann),
    () => handOver(ben, clan, ben),
    () => ben.call('saveClan', formOf(clan)),
  ]) {
    expect(await answerTo(attempt())).toBe('not_allowed');
  }
  expect(await answerTo(handOver(ann, clan, cal))).toBe('rider_unavailable');
});

test('a member, or a rider blocked by the leader, gets into no other clan', async () => {
  const [ann, ben, cal] = await three();
  const clan = await foundClan('Owls', ann);
  await foundClan('Larks', ben);
  await tie(ann, 'block', cal);
  expect(await answerTo(propose(ben, clan))).toBe('in_a_clan');
  expect(await answerTo(foundClan('Second', ben))).toBe('in_a_clan');
  expect(await answerTo(propose(ann, clan, ben))).toBe('rider_in_clan');
  expect(await answerTo(propose(cal, clan))).toBe('gone');
  expect(await answerTo(propose(ann, clan, cal))).toBe('rider_unavailable');
});

test('the lead passes to the longest-standing member, and the last to leave ends the clan', async () => {
  const [ann, ben, cal] = await three();
  const clan = await foundClan('Owls', ann, ben, cal);
  const form = { ...formOf(clan), emblem: photoOf(ann.uid) };
  await ann.call('saveClan', form);
  await handOver(ann, clan, cal);
  await cal.call('saveClan', { ...form, name: 'Éowyn' });
  expect((await stored(clan))?.prefixes).toEqual(expect.arrayContaining(['eow', 'crew']));
  expect(await answerTo(cal.call('saveClan', { ...form, emblem: photoOf(ann.uid) }))).toBe(
    'foreign_media',
  );

  await drop(cal, clan);
  expect(await stored(clan)).toMatchObject({ leaderId: ann.uid, memberCount: 2 });
  expect(await alertsOf(ann)).toContain('clanLead');
  await drop(ann, clan, ben);
  expect(await read(`ties/${ann.uid}`)).toMatchObject({ clanmates: [] });
  await propose(cal, clan);
  await drop(ann, clan);
  await drop(ann, clan);
  await runErrandsTwice();

  expect(await stored(clan)).toBeUndefined();
  for (const rider of [ann, ben, cal]) expect(await placesOf(rider, clan)).toEqual(times(4, false));
  expect(await find('clanRequests', 'clanId', clan.id)).toEqual([]);
  expect(removed).toContain(form.emblem.url);
  // Its posts are still addressed to this id.
  expect(await answerTo(ben.call('saveClan', formOf(clan)))).toBe('gone');
});

test('clan posts reach a newcomer, and leave with a removed member', async () => {
  const [ann, ben] = await three();
  const clan = await foundClan('Owls', ann);
  const earlier = await publish(ann, { audience: 'clan' });
  await runErrands();
  await propose(ben, clan);
  await propose(ann, clan, ben);
  await runErrandsTwice();
  pass(1);
  const later = await publish(ann, { audience: 'clan' });
  await runErrands();
  expect(await feedOf(ben)).toEqual([later.id, earlier.id]);

  await drop(ann, clan, ben);
  await runErrandsTwice();
  expect(await find('timelines', 'of', ben.uid)).toEqual([]);
});

test('leaving takes a position that was meant for the clan off the map, and no other', async () => {
  const [ann, ben, cal] = await three();
  const clan = await foundClan('Owls', ann, ben, cal);
  for (const [rider, audienceId] of [
    [ben, clan.id],
    [cal, null],
  ] as const) {
    const { liveId } = await rider.call('openLive', { appearanceId: 'one' });
    const position = db.doc(`livePositions/${liveId}`);
    await position.set({ audience: audienceId ? 'clan' : 'everyone', audienceId });
    await drop(ann, clan, rider);
    expect((await position.get()).exists).toBe(audienceId === null);
  }
});

test("the week sums its members' rides from Monday 00:00 UTC", async () => {
  const week = weekOf(server.clock.now() - 7 * DAY_MS);
  const monday = Date.parse(week);
  pass(monday + 2 * DAY_MS - server.clock.now());
  const [ann, ben] = await three();
  const clan = await foundClan('Owls', ann, ben);
  const ride = upload({ from: monday, seconds: 400 });
  await ann.call('submitRide', upload({ from: monday - HOUR_MS, seconds: 1000 }));
  await ann.call('submitRide', ride);
  await ben.call('submitRide', upload({ from: monday + HOUR_MS, seconds: 600 }));

  async function expectKm(km: number) {
    await runErrandsTwice();
    expect(await stored(clan)).toMatchObject({ week, weeklyKm: expect.closeTo(km, 1) });
  }
  await expectKm(5);
  await ann.call('deleteRide', { id: ride.id });
  await expectKm(3);
  await drop(ben, clan);
  await expectKm(0);
});

test('a rider whom two clans accept at once is in one', async () => {
  const [ann, ben, cal] = await three();
  const [owls, larks] = [await foundClan('Owls', ann), await foundClan('Larks', ben)];
  await propose(cal, owls);
  await propose(cal, larks);
  const answers = await Promise.all(
    [propose(ann, owls, cal), propose(ben, larks, cal)].map(answerTo),
  );

  expect([...answers].sort()).toEqual(['ok', 'rider_in_clan']);
  expect([await placesOf(cal, owls), await placesOf(cal, larks)]).toEqual(
    answers.map((answer) => times(4, answer === 'ok')),
  );
  expect(await find('clanRequests', 'userId', cal.uid)).toEqual([]);
});

test('of 20 riders who race to be the 50th member, one is', async () => {
  const ann = await onboard();
  const clan = await foundClan('Owls', ann);
  const others = Array.from({ length: 48 }, uniqueName);
  await others
    .reduce((batch, id) => batch.set(db.doc(`ties/${id}`), NO_TIES), db.batch())
    .update(db.doc(`clans/${clan.id}`), { memberIds: [ann.uid, ...others], memberCount: 49 })
    .commit();
  const riders = await atOnce(20, () => onboard());
  for (const rider of riders) await propose(ann, clan, rider);
  const answers = await Promise.all(riders.map((rider) => answerTo(propose(rider, clan))));

  expect([...answers].sort()).toEqual([...times(19, 'clan_full'), 'ok']);
  expect(await stored(clan)).toMatchObject({ memberCount: 50 });
  expect(await Promise.all(riders.map((rider) => placesOf(rider, clan)))).toEqual(
    answers.map((answer) => times(4, answer === 'ok')),
  );
});
