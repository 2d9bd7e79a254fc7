import { closeLive, openLive } from '@/functions/src/live/appearances';

import { atOnce, setUpServer, type SignedIn } from './harness';

const { server, db, read, onboard } = setUpServer();
const BOTH = ['beacons', 'livePositions'];

let ann: SignedIn;
beforeEach(async () => {
  ann = await onboard();
});

const open = async (appearanceId: string, rider = ann) =>
  (await openLive(server, { appearanceId }, rider)).liveId;
const close = (appearanceId: string, rider = ann) => closeLive(server, { appearanceId }, rider);
const heldLiveId = async () => (await read(`access/${ann.uid}`))?.liveId;

async function appear(appearanceId: string): Promise<string> {
  const liveId = await open(appearanceId);
  await Promise.all(BOTH.map((name) => db.doc(`${name}/${liveId}`).set({ updatedAt: new Date() })));
  return liveId;
}

async function tracesOf(liveId: string): Promise<string[]> {
  const found = await db.getAll(...BOTH.map((name) => db.doc(`${name}/${liveId}`)));
  return found.filter(({ exists }) => exists).map(({ ref }) => ref.parent.id);
}

test('opening the same appearance again gives the same live id and deletes nothing', async () => {
  const [first, second] = await atOnce(2, () => open('morning'));
  const liveId = await appear('morning');

  expect([first, second, await open('morning'), await heldLiveId()]).toEqual([
    liveId,
    liveId,
    liveId,
    liveId,
  ]);
  expect(await tracesOf(liveId)).toEqual(BOTH);
});

test('a live id names neither the rider nor the appearance', async () => {
  const liveId = await open('morning');
  expect(liveId).not.toMatch(new RegExp(`${ann.uid}|morning`));
  expect(await open('morning', await onboard())).not.toBe(liveId);
});

test('a new appearance replaces the live id and deletes what the old one published', async () => {
  const morning = await appear('morning');
  const evening = await open('evening');

  expect(evening).not.toBe(morning);
  expect(await heldLiveId()).toBe(evening);
  expect(await tracesOf(morning)).toEqual([]);
});

test.each(['active', 'hidden'])(
  'closing takes a rider who is %s off the map, and can be repeated',
  async (status) => {
    const liveId = await appear('morning');
    await db.doc(`access/${ann.uid}`).update({ status });
    await close('morning');
    await close('morning');

    expect(await tracesOf(liveId)).toEqual([]);
    expect(await heldLiveId()).toBeNull();
  },
);

test("a late close of an earlier appearance, or another rider's close, leaves the current one", async () => {
  await appear('morning');
  const evening = await appear('evening');
  await close('morning');
  await close('evening', await onboard());

  expect(await heldLiveId()).toBe(evening);
  expect(await tracesOf(evening)).toEqual(BOTH);
});
