import { START } from '@/domain/ride/__tests__/route';
import { postHomeArea } from '@/test/support/phoneArea';

import { cacheKeyOf } from '../storage/riderStorage';
import {
  current,
  failing,
  open,
  parcels,
  phone,
  ride,
  saveRideOf,
  startAndRide,
  takeReportedErrors,
  upload,
  wait,
} from './story';

const phase = () => phone.runtime.account.getState().phase;

function signInAs(riderId: string | null) {
  phone.confirmRider(riderId);
  return wait();
}

test('a first launch waits to hear who is signed in', async () => {
  phone.launch();
  await wait();
  expect(phase()).toBe('starting');
  await signInAs(null);
  expect(phase()).toBe('signed_out');
});

test('the last rider opens the app and rides offline, before sign-in is confirmed', async () => {
  await open();
  phone.setOnline(false);
  phone.launch();
  await wait();
  const { session } = phone;
  expect(session.preferences.state.getState().value).toEqual(phone.server().preferences);
  await saveRideOf(300);
  phone.setOnline(true);
  await signInAs('ann');
  expect(phone.session).toBe(session);
  expect(phone.server().totals().totalKm).toBe(0.3);
});

describe('signing out', () => {
  beforeEach(open);

  test('loses no ride, and the next rider sees nothing of it', async () => {
    phone.setOnline(false);
    await postHomeArea(phone.session, START);
    await saveRideOf(300);
    await startAndRide(500);
    await phone.runtime.signOut();
    expect([phase(), phone.locating]).toEqual(['signed_out', false]);

    phone.setOnline(true);
    await signInAs('bo');
    expect([current(), parcels(), phone.session.areas.state.getState().value]).toEqual([
      null,
      [],
      [],
    ]);
    await saveRideOf(250);
    expect([phone.server('bo').totals().totalKm, phone.server().rides.size]).toEqual([0.25, 0]);

    await phone.runtime.signOut();
    await signInAs('ann');
    expect(current()).toMatchObject({ status: 'paused', elapsedS: 101 });
    await upload();
    expect([phone.server().totals().totalKm, phone.server().areas.size]).toEqual([0.8, 1]);
  });

  test('takes the live position down and leaves no timer running', async () => {
    await phone.session.preferences.set('shareLive', true);
    phone.line = failing('submitRide', 'unreachable');
    await saveRideOf(300);
    await phone.session.outbox.retry(parcels()[0]!);
    await startAndRide(100);
    expect(phone.server().isLive).toBe(true);
    await phone.runtime.signOut();
    expect([phone.server().isLive, jest.getTimerCount()]).toEqual([false, 0]);
  });

  test.each([
    ['by choice', () => phone.runtime.signOut()],
    ['by the server', () => signInAs(null)],
    ['by another rider signing in', () => signInAs('bo')],
  ])('%s erases the cache', async (_, signOut) => {
    await phone.storage.setItem(cacheKeyOf('ann'), 'ride history');
    await open();
    expect(phone.storage.keys('/caches/')).toHaveLength(1);
    await signOut();
    expect(phone.storage.keys('/caches/')).toEqual([]);
  });

  test('is not undone by a late confirmation of the rider', async () => {
    const phases: string[] = [];
    phone.runtime.account.subscribe((account) => phases.push(account.phase));
    void phone.runtime.signOut();
    await signInAs('ann');
    expect(new Set(phases)).toEqual(new Set(['signed_out']));
  });
});

describe('storage that cannot be read', () => {
  afterEach(() => expect(takeReportedErrors()).toEqual(['Error: Storage is locked']));

  async function openLocked() {
    phone.storage.locked = true;
    await open();
    expect(phase()).toBe('unreadable');
    phone.storage.locked = false;
  }

  test('opens on Retry, even for a rider whom it could not note', async () => {
    await openLocked();
    await phone.runtime.reopen();
    expect(phone.session.riderId).toBe('ann');
  });

  test('is tried again when fixes come, as nobody is there to press Retry', async () => {
    await open();
    await startAndRide(300);
    await openLocked();
    await ride(200);
    expect((await upload()).distanceKm).toBe(0.5);
  });
});
