import { DEAD_BEACON_MS, LIVE_LIMITS } from '@/domain/live/limits';
import { deleteUnchanged } from '@/functions/src/core/unchanged';
import { SWEEP_PAGE_SIZE, sweepExpired } from '@/functions/src/jobs/sweepExpired';

import { setUpServer } from './harness';

const { db, read } = setUpServer();
const NOW = Date.UTC(2027, 0, 1);

const idsIn = async (name: string) => (await db.collection(name).get()).docs.map(({ id }) => id);

afterEach(() => db.recursiveDelete(db.collection('beacons')));

test.each([
  ['beacons', 'updatedAt', NOW - DEAD_BEACON_MS],
  ['livePositions', 'updatedAt', NOW - LIVE_LIMITS.goneAfterMs],
  ['signInCodes', 'expiresAt', NOW],
  ['rateLimits', 'expiresAt', NOW],
])('expired %s are swept and the rest stay', async (name, field, lastExpired) => {
  await db.doc(`${name}/expired`).set({ [field]: new Date(lastExpired) });
  await db.doc(`${name}/current`).set({ [field]: new Date(lastExpired + 1) });
  await sweepExpired(db, NOW);
  expect(await idsIn(name)).toEqual(['current']);
});

test('the sweep goes on past pages that hold nothing expired, to the last', async () => {
  const batch = db.batch();
  for (let index = 0; index <= SWEEP_PAGE_SIZE; index++) {
    batch.set(db.doc(`beacons/current-${index}`), { updatedAt: new Date(NOW) });
    batch.set(db.doc(`beacons/expired-${index}`), { updatedAt: new Date(0) });
  }
  await batch.commit();
  await sweepExpired(db, NOW);

  const left = await idsIn('beacons');
  expect(left).toHaveLength(SWEEP_PAGE_SIZE + 1);
  expect(left.filter((id) => id.startsWith('expired'))).toEqual([]);
});

test('a document that was rewritten or deleted since it was read is left as it is', async () => {
  const beacon = db.doc('beacons/returning');
  await beacon.set({ geohash: 'dp3wj' });
  const asRead = await beacon.get();

  await beacon.set({ geohash: 'dp3wm' });
  await deleteUnchanged(asRead);
  expect(await read(beacon.path)).toEqual({ geohash: 'dp3wm' });

  await beacon.delete();
  await expect(deleteUnchanged(asRead)).resolves.toBeUndefined();
});
