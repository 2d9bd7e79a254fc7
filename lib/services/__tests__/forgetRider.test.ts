import { finishForgetting, forgetRider, forgetRidersWhoAreGone } from '../storage/forgetRider';
import { openRiderStorage } from '../storage/riderStorage';
import { open, phone, ride, wait } from './story';

/** Leaves a ride under way, typed text and a kept photo. */
async function settleIn(riderId: string) {
  phone.riderId = riderId;
  await open();
  await phone.session.startRide();
  await ride(300);
  phone.session.typed.setState({ comment: 'Half a thought' });
  await phone.session.shelf.add([phone.files.addPhoto({ w: 800, h: 600 })], 'square');
}

const tracesOf = (riderId: string) =>
  [...phone.storage.values, ...phone.files.documents.keys()].filter((kept) =>
    String(kept).includes(riderId),
  );

test("a deleted account is signed out and erased, for good, and another rider's data stays", async () => {
  await openRiderStorage(phone.storage, 'stayer').write('typed', { comment: 'Mine' });
  await settleIn('leaver');
  const { typed } = phone.session;
  expect(phone.files.documents.size).toBeGreaterThan(0);

  await forgetRider(phone.runtime, phone.device, 'leaver');
  typed.setState({ comment: 'A late write' });
  await wait(60_000);

  expect(phone.runtime.account.getState().phase).toBe('signed_out');
  expect(phone.locating).toBe(false);
  expect(tracesOf('leaver')).toEqual([]);
  expect(tracesOf('stayer')).toHaveLength(1);
});

test('erasing that a kill cuts short is finished at the next launch', async () => {
  await settleIn('quitter');
  phone.fatalWrite = phone.writes + 2;
  void forgetRider(phone.runtime, phone.device, 'quitter');
  await wait();
  expect(phone.alive).toBe(false);

  await open();
  await finishForgetting(phone.runtime, phone.device);
  expect(phone.runtime.account.getState().phase).toBe('signed_out');
  expect(tracesOf('quitter')).toEqual([]);
});

test('a signed-out phone erases an account that was deleted elsewhere, with its caches', async () => {
  await openRiderStorage(phone.storage, 'stayer').write('typed', { comment: 'Mine' });
  await settleIn('goner');
  await phone.runtime.signOut();
  phone.goneRiders.push('goner');
  const clearCaches = jest.fn(async () => undefined);

  jest.spyOn(phone.runtime.auth, 'isAccountGone').mockRejectedValueOnce(new Error('Offline'));
  await forgetRidersWhoAreGone(phone.runtime, { ...phone.device, clearCaches });
  await forgetRidersWhoAreGone(phone.runtime, { ...phone.device, clearCaches });
  expect([tracesOf('goner').length, tracesOf('stayer').length]).toEqual([0, 1]);
  expect(clearCaches).toHaveBeenCalledTimes(1);
});
