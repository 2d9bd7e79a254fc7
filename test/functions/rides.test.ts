import { Timestamp } from 'firebase-admin/firestore';

import { ownedId } from '@/domain/id';
import { RIDE_LIMITS } from '@/domain/ride/limits';
import type { RideUpload } from '@/domain/ride/upload';
import { rankAt } from '@/domain/rider/ranks';
import { HOUR_MS, SECOND_MS } from '@/domain/time';
import { buildQuery } from '@/functions/src/core/buildQuery';
import { deleteRide } from '@/functions/src/rides/deleteRide';
import { submitRide } from '@/functions/src/rides/submitRide';

import { answerTo, atOnce, setUpServer, type SignedIn, times } from './harness';
import { LAST_WEEK, upload } from './uploads';

const { server, db, read, onboard } = setUpServer();
const NOTHING = { totalKm: 0, rideCount: 0, rankLevel: 0 };

let ann: SignedIn;
beforeEach(async () => {
  ann = await onboard();
});

const submit = (ride: RideUpload, rider = ann) => submitRide(server, ride, rider);
const remove = ({ id }: RideUpload, rider = ann) => deleteRide(server, { id }, rider);
const stored = ({ id }: RideUpload) => read(`rides/${ownedId(ann.uid, id)}`);
const profile = () => read(`users/${ann.uid}`);
const between = (fromS: number, toS: number) =>
  upload({ from: LAST_WEEK + fromS * SECOND_MS, seconds: toS - fromS });

describe('submitting', () => {
  test('stores a 3.4 km ride and adds it to the total', async () => {
    const ride = upload({ seconds: 680 });
    const { distanceKm, ...receipt } = await submit(ride);
    const totals = { totalKm: distanceKm, rideCount: 1, rankLevel: 0 };

    expect(distanceKm).toBeCloseTo(3.4, 1);
    expect(receipt).toEqual({ outcome: 'counted', flag: null, totals });
    expect(await profile()).toMatchObject(totals);
    expect(await stored(ride)).toEqual({
      userId: ann.uid,
      id: ride.id,
      status: 'finished',
      startedAt: Timestamp.fromMillis(LAST_WEEK),
      endedAt: Timestamp.fromMillis(LAST_WEEK + 680 * SECOND_MS),
      distanceKm,
      durationS: 680,
      maxSpeedKmh: expect.closeTo(18, 0),
      line: [expect.any(String)],
      times: [expect.any(String)],
      flag: null,
      credited: true,
    });
  });

  test('counts a ride once, however often and however soon it is sent again', async () => {
    const ride = upload({ seconds: 200 });
    const [first, ...others] = await atOnce(3, () => submit(ride));
    const altered = await submit({ ...upload({ seconds: 2000 }), id: ride.id });

    expect([...others, altered]).toEqual(times(3, first));
    expect(await profile()).toMatchObject({ totalKm: first?.distanceKm, rideCount: 1 });
  });

  test('loses none of several rides that arrive at once', async () => {
    const receipts = await atOnce(3, (index) =>
      submit(upload({ from: LAST_WEEK + index * HOUR_MS, seconds: 200 })),
    );
    const totalKm = receipts.reduce((sum, { distanceKm }) => sum + distanceKm, 0);
    expect(await profile()).toMatchObject({ totalKm: Number(totalKm.toFixed(3)), rideCount: 3 });
  });

  test.each([
    ['too_short', upload({ seconds: 20 })],
    ['weak_gps', upload({ seconds: 600, everyFix: { accuracyM: 80 } })],
  ])('stores nothing of a ride that is %s', async (outcome, ride) => {
    expect(await submit(ride)).toMatchObject({ outcome, totals: NOTHING });
    expect(await stored(ride)).toBeUndefined();
  });

  test.each([
    ['too_fast', upload({ seconds: 300, speedMps: 30 })],
    ['spoofed', upload({ seconds: 300, everyFix: { spoofed: true } })],
  ])('keeps a ride flagged %s, which neither gives nor takes km', async (flag, ride) => {
    expect(await submit(ride)).toMatchObject({ outcome: 'flagged', flag, totals: NOTHING });
    expect(await stored(ride)).toMatchObject({ status: 'finished', flag });
    expect(await remove(ride)).toEqual({ totals: NOTHING });
  });

  test.each([
    [RIDE_LIMITS.clockLeadMs, 'ok'],
    [RIDE_LIMITS.clockLeadMs + 1, 'ride_in_future'],
  ])('answers a ride that ends %d ms from now with %s', async (leadMs, answer) => {
    const from = server.clock.now() + leadMs - 200 * SECOND_MS;
    expect(await answerTo(submit(upload({ from, seconds: 200 })))).toBe(answer);
  });

  test('refuses fixes that cannot be unpacked', async () => {
    expect(await answerTo(submit({ ...between(0, 200), fixes: '41.88, -87.63' }))).toBe(
      'invalid_input',
    );
  });
});

describe('overlaps', () => {
  test.each([
    [1000, 2000, 'overlap'],
    [500, 1001, 'overlap'],
    [1999, 2500, 'overlap'],
    [1200, 1400, 'overlap'],
    [500, 2500, 'overlap'],
    [500, 1000, null],
    [2000, 2500, null],
  ])(
    'beside a ride from 1000 to 2000 s, one from %d to %d s has flag %s',
    async (from, to, flag) => {
      await submit(between(1000, 2000));
      expect(await submit(between(from, to))).toMatchObject({
        outcome: flag ? 'flagged' : 'counted',
        flag,
        totals: { rideCount: flag ? 1 : 2 },
      });
    },
  );

  test('are found behind a shorter ride, and with a ride that ends a day later', async () => {
    await submit(between(0, RIDE_LIMITS.longestMs / SECOND_MS));
    await submit(between(1000, 1200));
    expect((await submit(between(3000, 3200))).flag).toBe('overlap');
    expect((await submit(between(-199, 1))).flag).toBe('overlap');
  });

  test('leave one of three copies counted when they arrive at once', async () => {
    const receipts = await atOnce(3, () => submit(between(0, 200)));
    expect(receipts.map(({ outcome }) => outcome).sort()).toEqual([
      'counted',
      'flagged',
      'flagged',
    ]);
    expect(await profile()).toMatchObject({ rideCount: 1 });
  });

  test("are not found with a deleted ride or another rider's", async () => {
    const deleted = between(0, 200);
    await submit(deleted);
    await remove(deleted);
    await submit(between(0, 200), await onboard());
    expect((await submit(between(0, 200))).outcome).toBe('counted');
  });
});

describe('deleting', () => {
  test('takes back the km and the rank that a ride gave, once', async () => {
    const before = { totalKm: 245.001, rideCount: 40, rankLevel: 1 };
    await db.doc(`users/${ann.uid}`).update(before);
    const ride = upload({ seconds: 1200 });
    expect(rankAt((await submit(ride)).totals.rankLevel).name).toBe('cruiser');

    expect(await atOnce(2, () => remove(ride))).toEqual(times(2, { totals: before }));
    expect(await profile()).toMatchObject(before);
  });

  test.each(['has arrived', 'is on its way'])(
    'a ride that %s leaves a bare tombstone, which a resend does not change',
    async (state) => {
      const ride = upload({ seconds: 200 });
      if (state === 'has arrived') await submit(ride);
      await remove(ride);

      expect((await submit(ride)).totals).toEqual(NOTHING);
      expect(await profile()).toMatchObject(NOTHING);
      expect(await stored(ride)).toEqual({ userId: ann.uid, id: ride.id, status: 'discarded' });
      const history = await buildQuery(db, 'rideHistory', {
        userId: ann.uid,
        status: 'finished',
      }).get();
      expect(history.size).toBe(0);
    },
  );

  test("does not reach another rider's ride with the same id", async () => {
    const ride = upload({ seconds: 200 });
    await submit(ride);
    await remove(ride, await onboard());
    expect(await stored(ride)).toMatchObject({ status: 'finished' });
  });
});
