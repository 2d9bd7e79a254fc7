import type { CallableInput } from '@/domain/callables';
import { filesOf } from '@/domain/media/media';
import { HOUR_MS } from '@/domain/time';
import { setSubscriber } from '@/functions/src/riders/subscription';
import { toMetres } from '@/functions/src/rides/totals';

import { GARAGE } from './guards/garage';
import { answerTo, atOnce, type Onboarded, photoOf, setUpServer } from './harness';
import { LAST_WEEK, upload } from './uploads';

const { db, read, find, onboard, pass, removed, runErrands } = setUpServer();

let ann: Onboarded;
beforeEach(async () => {
  ann = await onboard();
});

function park(id: string, changes?: Partial<CallableInput<'saveScooter'>>) {
  pass(1);
  return answerTo(ann.call('saveScooter', { ...GARAGE.saveScooter.input, id, ...changes }));
}
const riddenM = async (id: string) => (await read(`scooters/${ann.uid}_${id}`))?.riddenM;

test('a garage holds one scooter, or three for a subscriber, under parallel requests too', async () => {
  const rush = async (name: string) =>
    (await atOnce(3, (index) => park(`${name}-${index}`))).sort();
  expect(await rush('free')).toEqual(['ok', 'scooter_limit', 'scooter_limit']);
  await setSubscriber(db, ann.uid, true);
  expect(await rush('paid')).toEqual(['ok', 'ok', 'scooter_limit']);
  expect(await find('scooters', 'userId', ann.uid)).toHaveLength(3);
});

test('after a lapse all stay, and only the oldest can be changed', async () => {
  await setSubscriber(db, ann.uid, true);
  await park('old');
  await park('new');
  await setSubscriber(db, ann.uid, false);

  const change = { mods: ['Bell'] };
  expect([await park('old', change), await park('new', change)]).toEqual(['ok', 'read_only']);
  await ann.call('deleteScooter', { id: 'old' });
  expect([await park('old'), await park('new', change)]).toEqual(['scooter_limit', 'ok']);
});

test("a store's word about a deleted account brings nothing back", async () => {
  await setSubscriber(db, 'deleted', true);
  expect([await read('users/deleted'), await read('access/deleted')]).toEqual([
    undefined,
    undefined,
  ]);
});

test.each([{ isSubscriber: true }, { rankLevel: 4 }, { badges: [] }, { riddenM: 1e6 }])(
  'no form takes %j',
  async (earned) => {
    expect(await answerTo(ann.call('updateProfile', earned as object))).toBe('invalid_input');
    expect(await park('one', earned as object)).toBe('invalid_input');
  },
);

test('an odometer counts the rides that name it and count, once each', async () => {
  await park('one');
  const rideAt = (hour: number, scooterId: string | null, speedMps = 5) => ({
    ...upload({ from: LAST_WEEK + hour * HOUR_MS, seconds: 400, speedMps }),
    scooterId,
  });
  const ride = rideAt(0, 'one');
  const { distanceKm } = await ann.call('submitRide', ride);
  for (const other of [ride, rideAt(1, null), rideAt(2, 'gone'), rideAt(3, 'one', 25)])
    await ann.call('submitRide', other);
  await (await onboard()).call('submitRide', rideAt(4, 'one'));
  await park('one', { startKm: 100 });
  expect([await riddenM('one'), await riddenM('gone')]).toEqual([toMetres(distanceKm), undefined]);

  await ann.call('deleteRide', { id: ride.id });
  expect(await riddenM('one')).toBe(0);
});

test("photos are the rider's own uploads, and go when they are no longer shown", async () => {
  const [first, second] = [photoOf(ann.uid), photoOf(ann.uid)];
  expect(await park('one', { photos: [photoOf('bob')] })).toBe('foreign_media');
  await park('one', { photos: [first, second] });
  await park('one', { photos: [second] });
  await runErrands();
  expect(removed.sort()).toEqual(filesOf([first]).sort());
  await ann.call('deleteScooter', { id: 'one' });
  await runErrands();
  expect(removed.sort()).toEqual(filesOf([first, second]).sort());
});

test('an edit brings no deleted scooter back', async () => {
  await park('one');
  expect(await park('one', { isEdit: true })).toBe('ok');
  await ann.call('deleteScooter', { id: 'one' });
  expect([await park('one', { isEdit: true }), await riddenM('one')]).toEqual(['gone', undefined]);
});
