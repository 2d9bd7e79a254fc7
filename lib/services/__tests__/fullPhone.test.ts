import { encodePath } from '@/domain/geo/polyline';
import { cornersOf } from '@/domain/privacy/circle';
import { START } from '@/domain/ride/__tests__/route';
import { MB } from '@/test/support/phoneStorage';

import { cacheKeyOf } from '../storage/riderStorage';
import {
  current,
  finishAndSave,
  move,
  open,
  parcels,
  phone,
  recorder,
  ride,
  rideKeys,
  saveRideOf,
  sent,
  stand,
  startAndRide,
  takeReportedErrors,
  upload,
  wait,
} from './story';

const fill = () => void (phone.storage.capacity = phone.storage.used);
const makeRoom = () => void (phone.storage.capacity = Infinity);

beforeEach(open);

test('two 24-hour rides recorded offline outlast a restart, and caches give way', async () => {
  const { storage } = phone;
  for (const rider of ['ann', 'bo', 'cy'])
    await storage.setItem(cacheKeyOf(rider), 'x'.repeat(1.8 * MB));
  phone.setOnline(false);
  const saved = [];
  for (let day = 0; day < 2; day++) {
    await phone.session.startRide();
    for (let turn = 0; turn < 24 * 6; turn++) await phone.deliver(move(600, 6, turn * 77));
    saved.push(await finishAndSave());
  }
  expect(storage.keys('/caches/')).toEqual([]);
  expect(Math.max(...[...storage.values.values()].map(({ length }) => length))).toBeLessThan(
    MB / 4,
  );

  await open();
  expect(parcels()).toHaveLength(2);
  phone.setOnline(true);
  await wait();
  expect([...phone.server().rides]).toEqual(saved.map(({ id, verdict }) => [id, verdict]));
  expect(phone.server().totals().totalKm).toBeCloseTo(2 * 86.4 * 6, 0);
  expect(rideKeys()).toEqual([]);
}, 180_000);

test('a ride goes on in memory, says so, and is stored once there is room', async () => {
  await startAndRide(300);
  fill();
  await ride(1500);
  await recorder().pause();
  await ride(500);
  await recorder().resume();
  await stand(1);
  expect(current()).toMatchObject({
    unstored: true,
    progress: { distanceM: expect.closeTo(1800, 0) },
  });
  makeRoom();
  await ride(200);
  expect(current()!.unstored).toBe(false);
  await open();
  expect(await upload()).toMatchObject({ distanceKm: 2, durationS: 402 });
});

test('a kill while full keeps what had been stored', async () => {
  await startAndRide(300);
  fill();
  await ride(500);
  await open();
  expect(current()!.progress.distanceM).toBeCloseTo(300, 0);
});

test('a save that does not fit fails in sight and can be repeated', async () => {
  await startAndRide(300);
  fill();
  await ride(200);
  await expect(finishAndSave()).rejects.toThrow('full');
  makeRoom();
  expect((await upload()).distanceKm).toBe(0.5);
});

test('a start that does not fit fails in sight', async () => {
  fill();
  await expect(phone.session.startRide()).rejects.toThrow('full');
  expect([current(), phone.locating]).toEqual([null, false]);
});

test('a start that fails leaves no ride for the next launch', async () => {
  jest.spyOn(phone.storage, 'getItem').mockRejectedValueOnce(new Error('Busy'));
  await expect(phone.session.startRide()).rejects.toThrow('Busy');
  await open();
  expect(current()).toBeNull();
});

test('fixes that cannot be erased hold up no discard, and go at the next launch', async () => {
  await startAndRide(100);
  jest.spyOn(phone.storage, 'getAllKeys').mockRejectedValueOnce(new Error('Busy'));
  await recorder().discard();
  expect([current(), takeReportedErrors()]).toEqual([null, ['Error: Busy']]);
  await open();
  expect(rideKeys()).toEqual([]);
});

test('a private area that a full phone cannot store holds up nothing', async () => {
  phone.setOnline(false);
  await saveRideOf(2000);
  fill();
  const outline = encodePath(cornersOf({ centre: START, radiusM: 300 }));
  await Promise.allSettled([
    phone.session.areas.save({ id: 'home', name: 'Home', outline }),
    phone.session.ties.change({ riderId: 'bob', change: 'block' }),
  ]);
  phone.setOnline(true);
  await wait(60_000);

  expect([sent('saveArea'), sent('changeTie'), sent('submitRide')]).toEqual([1, 1, 1]);
  expect(parcels()).toEqual([]);
  expect(takeReportedErrors()).not.toEqual([]);
});
