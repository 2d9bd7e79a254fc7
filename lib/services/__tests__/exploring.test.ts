import { judgeRide } from '@/domain/ride/judge';
import { unpackFixes } from '@/domain/ride/packedFixes';
import { type RideUpload, rideUploadSchema } from '@/domain/ride/upload';
import { HOUR_MS, MINUTE_MS } from '@/domain/time';
import { EXPLORING } from '@/domain/world/outing';
import type { RiderApi } from '@/lib/api';
import type { LocationSource } from '@/lib/ports/LocationSource';

import type { openRiderSession } from '../riderSession';
import {
  failing,
  finishAndSave,
  move,
  open,
  parcels,
  phone,
  ride,
  sleep,
  stand,
  startAndRide,
  takeReportedErrors,
  wait,
} from './story';

/** What the phone in memory leaves out: "always", and a server that takes explorations. */
const mockSystem = {
  always: true,
  purpose: undefined as string | undefined,
  onReturn: new Set<() => void>(),
  received: [] as RideUpload[],
  location: (usual: LocationSource): LocationSource => ({
    ...usual,
    readPermissions: async () => ({ access: 'precise', always: mockSystem.always }),
    onPermissionsStale(listener) {
      mockSystem.onReturn.add(listener);
      return () => void mockSystem.onReturn.delete(listener);
    },
    startRecording(notice, purpose = 'ride') {
      mockSystem.purpose = purpose;
      return usual.startRecording(notice);
    },
  }),
  api(usual: RiderApi): RiderApi {
    const submitExploration = (upload: RideUpload) =>
      phone.line('submitExploration', () =>
        mockSystem.received.push(rideUploadSchema.parse(upload)),
      );
    return Object.create(usual, { world: { value: { submitExploration } } });
  },
};

jest.mock('../riderSession', () => {
  const actual = jest.requireActual('../riderSession');
  const opening: typeof openRiderSession = (riderId, api, device, online) =>
    actual.openRiderSession(
      riderId,
      mockSystem.api(api),
      { ...device, location: mockSystem.location(device.location) },
      online,
    );
  return { openRiderSession: opening };
});

const explorer = () => phone.session.explorer;
const rest = () => wait(EXPLORING.endsAfterMs + MINUTE_MS);
const kmSent = () =>
  mockSystem.received.map(({ legs, fixes }) => judgeRide(legs, unpackFixes(fixes)).distanceKm);
const about = (km: number) => expect.closeTo(km, 0.8);

async function begin() {
  Object.assign(mockSystem, { always: true, received: [], onReturn: new Set() });
  await open();
  expect(await explorer().switchOn()).toBe(true);
}

function comeBack(always: boolean) {
  mockSystem.always = always;
  mockSystem.onReturn.forEach((listener) => listener());
  return wait();
}

beforeEach(begin);

test('keeps what is moved above 8 km/h, and publishes none of it with live sharing on', async () => {
  await phone.session.preferences.set('shareLive', true);
  await phone.session.preferences.set('sharingExplained', true);
  await ride(1000);
  await phone.deliver(move(200, 7.5 / 3.6));
  await phone.deliver(move(200, 9 / 3.6));
  expect(kmSent()).toEqual([]);
  await rest();

  expect(kmSent()).toEqual([about(1.5)]);
  expect(mockSystem.received[0]!.legs).toHaveLength(2);
  expect([phone.server().positionsPublished, phone.server().rides.size]).toEqual([0, 0]);
  expect([...phone.storage.keys('outing'), ...parcels()]).toEqual([]);
});

test('stores nothing of a walk, and sends nothing of a drive', async () => {
  await phone.deliver(move(900, 1.4));
  expect(phone.storage.keys('outing')).toEqual([]);
  await phone.deliver(move(300, 30));
  await rest();
  expect(kmSent()).toEqual([]);
});

test('gives way to a ride, takes none of its late fixes, and goes on after it', async () => {
  await ride(500);
  await startAndRide(2000);
  expect(mockSystem.purpose).toBe('ride');
  const late = move(100);
  sleep(1);
  await finishAndSave();
  expect([phone.locating, mockSystem.purpose]).toEqual([true, 'exploring']);
  await phone.deliver(late);
  await ride(800);
  await explorer().switchOff();
  await wait();
  expect([kmSent(), phone.locating]).toEqual([[about(0.5), about(0.8)], false]);
});

test('makes one outing of fixes that come late, twice and out of order', async () => {
  const fixes = move(200);
  sleep(10 * MINUTE_MS);
  for (let at = 0; at < 200; at += 20) await phone.deliver(fixes.slice(0, at + 20).reverse());
  await rest();
  expect(kmSent()).toEqual([about(1)]);
});

test('goes on after a kill, and after the clock is set back', async () => {
  await ride(600);
  phone.launch();
  await ride(400);
  phone.clockErrorMs = -HOUR_MS;
  await ride(500);
  await rest();
  expect(kmSent()).toEqual([about(1), about(0.5)]);
});

test.each([1, 2, 3])('a kill at write %i of the hand-over loses nothing', async (write) => {
  await ride(500);
  phone.fatalWrite = phone.writes + write;
  await rest();
  expect(phone.alive).toBe(false);
  await open();
  expect([...new Set(kmSent())]).toEqual([about(0.5)]);
  expect([...phone.storage.keys('outing'), ...parcels()]).toEqual([]);
});

test('outings wait for the server, and arrive in order', async () => {
  const clear = phone.line;
  phone.line = failing('submitExploration', 'unreachable');
  for (const metres of [900, 300, 600]) await ride(metres).then(rest);
  phone.line = clear;
  await rest();
  expect(kmSent()).toEqual([0.9, 0.3, 0.6].map(about));
});

test('days on the move without a connection leave room for rides', async () => {
  phone.setOnline(false);
  for (let hour = 0; hour < 50; hour++) await phone.deliver(move(3600, 5, (hour % 4) * 90));
  expect(explorer().state.getState().isFull).toBe(true);
  expect(phone.storage.used).toBeLessThan(1.2 * EXPLORING.mostUnsentChars);
  phone.setOnline(true);
  await rest();
  expect((mockSystem.received.length * EXPLORING.longestMs) / HOUR_MS).toBeCloseTo(40, -1);
  expect(explorer().state.getState().isFull).toBe(false);
});

test('a full phone says so, and hands the outing over once there is room', async () => {
  phone.storage.capacity = phone.storage.used;
  await ride(500);
  await rest();
  expect([explorer().state.getState().isFull, kmSent()]).toEqual([true, []]);
  phone.storage.capacity = Infinity;
  await rest();
  expect([explorer().state.getState().isFull, kmSent()]).toEqual([false, [about(0.5)]]);
});

test('needs "always", and stays off if the system refuses', async () => {
  await comeBack(false);
  expect([phone.locating, explorer().state.getState().isAllowed]).toEqual([false, false]);
  await comeBack(true);
  expect(phone.locating).toBe(true);

  await explorer().switchOff();
  await comeBack(false);
  expect(await explorer().switchOn()).toBe(false);
  await comeBack(true);
  phone.locationStuck = true;
  expect(await explorer().switchOn()).toBe(false);
  expect(takeReportedErrors()).toEqual(['Error: Location refused']);
  await open();
  expect(explorer().state.getState().isOn).toBe(false);
});

test('signing out stops it, and the next rider inherits neither the choice nor the outing', async () => {
  await ride(500);
  await phone.runtime.signOut();
  phone.confirmRider('bob');
  await stand(1).then(rest);
  expect([phone.locating, kmSent()]).toEqual([false, []]);
  phone.confirmRider('ann');
  await wait();
  expect([phone.locating, kmSent()]).toEqual([true, [about(0.5)]]);
});
