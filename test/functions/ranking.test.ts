import { FieldValue } from 'firebase-admin/firestore';

import type { CallableInput } from '@/domain/callables';
import { searchCities } from '@/domain/cities/cityList';
import { periodsOf } from '@/domain/ranking/ranking';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';
import { migrate } from '@/functions/src/jobs/migrate';
import { toMetres } from '@/functions/src/rides/totals';

import { atOnce, type Onboarded, setUpServer } from './harness';
import { tie } from './posting';
import { LAST_WEEK, upload } from './uploads';

async function ride(rider: Onboarded, km: number, from: number) {
  const sent = upload({ from, seconds: km * 200 });
  return { id: sent.id, ...(await rider.call('submitRide', sent)) };
}

describe('tables', () => {
  const { server, db, onboard, pass, hide } = setUpServer();
  const MONDAY = Date.UTC(2030, 2, 11);
  let ann: Onboarded, bob: Onboarded, cat: Onboarded, dan: Onboarded;

  beforeAll(async () => {
    pass(MONDAY + 2 * DAY_MS - server.clock.now());
    [ann, bob, cat, dan] = await Promise.all([onboard(), onboard(), onboard(), onboard()]);
    await ride(ann, 2, MONDAY + HOUR_MS);
    // It ends on Monday, but belongs to the week in which it started.
    await ride(ann, 4, MONDAY - MINUTE_MS);
    await ride(bob, 3, MONDAY);
    await ride(cat, 3, MONDAY);
    await ride(cat, 5, MONDAY - 20 * DAY_MS);
    for (const [displayName, rider] of Object.entries({ ann, bob, cat, dan }))
      await rider.call('updateProfile', { displayName });
    await bob.call('updateProfile', { homeCityId: searchCities('Lisbon')[0]!.id });
  });

  type Table = CallableInput<'readRanking'>;
  async function seenBy(rider: Onboarded, span: Table['span'], reach: Table['reach']) {
    const { top } = await rider.call('readRanking', { span, reach });
    return top
      .map(({ place, displayName, km }) => `${place} ${displayName} ${Math.round(km)}`)
      .sort();
  }

  test('each span and reach has its own, in which equal distances share a place', async () => {
    expect(await seenBy(ann, 'week', 'world')).toEqual(['1 bob 3', '1 cat 3', '3 ann 2']);
    expect(await seenBy(ann, 'week', 'city')).toEqual(['1 cat 3', '2 ann 2']);
    expect(await seenBy(ann, 'month', 'city')).toEqual(['1 ann 6', '2 cat 3']);
    expect(await seenBy(ann, 'all', 'world')).toEqual(['1 cat 8', '2 ann 6', '3 bob 3']);
    expect(await seenBy(bob, 'all', 'city')).toEqual(['1 bob 3']);
  });

  test('a deleted ride leaves no place behind', async () => {
    const { id } = await ride(dan, 9, MONDAY);
    await dan.call('deleteRide', { id });
    const { top, own } = await dan.call('readRanking', { span: 'week', reach: 'city' });
    expect([top.length, own.km, own.place]).toEqual([2, 0, null]);
  });

  test('a block takes each out of the table of the other, and hiding out of all', async () => {
    await tie(cat, 'block', ann);
    expect(await seenBy(ann, 'week', 'city')).toEqual(['2 ann 2']);
    expect(await seenBy(cat, 'week', 'city')).toEqual(['1 cat 3']);
    await hide(cat);
    expect(await seenBy(bob, 'all', 'world')).toEqual(['1 ann 6', '2 bob 3']);
  });

  test('a rider below the table still gets their exact place', async () => {
    const [period] = periodsOf(MONDAY);
    const batch = db.batch();
    for (let index = 0; index < 70; index++) {
      const standing = {
        userId: `fast-${index}`,
        period,
        metres: 9000 + index,
        hidden: index < 10,
      };
      batch.set(db.doc(`standings/fast-${index}_${period}`), standing);
    }
    await batch.commit();
    const { top, own } = await bob.call('readRanking', { span: 'week', reach: 'world' });
    expect([top.length, own.place]).toEqual([50, 61]);
  });
});

describe('badges', () => {
  const { db, read, find, onboard } = setUpServer();

  test('each is earned once, is announced, and outlasts its ride', async () => {
    const ann = await onboard();
    const news = async () => (await find('notifications', 'userId', ann.uid)).map(({ id }) => id);
    await ann.call('submitRide', upload({ from: LAST_WEEK - DAY_MS, seconds: 400, speedMps: 25 }));
    expect(await news()).toEqual([]);
    await ride(ann, 1, LAST_WEEK);
    expect(await news()).toEqual(['badge-firstRide']);

    await db.doc(`users/${ann.uid}`).update({ totalKm: 99, rankLevel: 1 });
    const { id } = await ride(ann, 2, LAST_WEEK + HOUR_MS);
    await ann.call('deleteRide', { id });
    expect(await news()).toEqual(['badge-firstRide', 'badge-hundredKm']);
    expect(await read(`users/${ann.uid}`)).toMatchObject({
      totalKm: 99,
      badges: [{ code: 'firstRide' }, { code: 'hundredKm' }],
    });
  });
});

describe('rides of format 1', () => {
  const { server, db, read, find, onboard, runErrandsTwice, runErrands } = setUpServer();
  const MORE_THAN_A_STEP = 52;

  /** As they were stored then: counted toward the total, and nothing else. */
  async function riderWithOldRides() {
    const ann = await onboard();
    const { id, distanceKm } = await ride(ann, 2, LAST_WEEK);
    const { credited: _, ...old } = (await read(`rides/${ann.uid}_${id}`))!;
    for (const name of ['rides', 'standings', 'errands', 'notifications'])
      await db.recursiveDelete(db.collection(name));

    const batch = db.batch();
    const store = (name: string, data: object) =>
      batch.set(db.doc(`rides/${ann.uid}_${name}`), { ...data, id: name });
    for (let index = 0; index < MORE_THAN_A_STEP; index++) store(`old-${index}`, old);
    store('flagged', { ...old, flag: 'too_fast' });
    store('discarded', { userId: ann.uid, status: 'discarded' });
    store('orphan', { ...old, userId: 'deleted' });
    const totals = { totalKm: MORE_THAN_A_STEP * distanceKm, rideCount: MORE_THAN_A_STEP };
    await batch
      .update(db.doc(`users/${ann.uid}`), { ...totals, badges: FieldValue.delete() })
      .commit();
    return { ann, metres: toMetres(totals.totalKm) };
  }

  test('gain their standings, badges and cells once, whatever happens meanwhile', async () => {
    const { ann, metres } = await riderWithOldRides();
    await atOnce(2, () => migrate(server));
    expect(await find('errands', 'kind', 'creditOldRides')).toHaveLength(1);
    await ann.call('deleteRide', { id: 'old-0' });
    await runErrandsTwice();

    const left = metres - metres / MORE_THAN_A_STEP;
    const standings = () => find('standings', 'hidden', false);
    expect(await standings()).toMatchObject([{ metres: left }, { metres: left }]);
    expect(await read(`users/${ann.uid}`)).toMatchObject({
      totalKm: left / 1000,
      badges: [{ code: 'firstRide' }, { code: 'hundredKm' }],
    });
    const visits = (await find('cells', 'userId', ann.uid)).map((cell) => cell.visits);
    expect(new Set(visits)).toEqual(new Set([MORE_THAN_A_STEP - 1]));

    await migrate(server);
    expect(await runErrands()).toEqual([]);
    const { totals } = await ann.call('deleteRide', { id: 'old-1' });
    expect((await standings())[0]?.metres).toBe(toMetres(totals.totalKm));
  }, 180_000);
});
