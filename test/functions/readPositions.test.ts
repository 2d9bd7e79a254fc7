import { PROJECT_ID } from '@/dev/ports';
import { localUrl } from '@/dev/stack/addresses';
import { fromGrid } from '@/domain/live/grid';
import { LIVE_LIMITS } from '@/domain/live/limits';

import { block, position } from '../rules/documents';
import { adminDb, createTestRider, ports, type TestRider, uniqueName } from '../support/backend';
import { answerTo } from './harness';

const POSITIONS = {
  everyone: {},
  friends: { audience: 'friends' },
  clan: { audience: 'clan', audienceId: 'volts' },
  meetup: { audience: 'meetup', audienceId: 'lakefront' },
  noClan: { audience: 'clan', audienceId: null },
  expired: { updatedAt: new Date(Date.now() - LIVE_LIMITS.goneAfterMs) },
};
const ann = uniqueName();
const INSIDER = { friends: [ann], clanId: 'volts', meetupIds: ['harbour', 'lakefront'] };
const EVERY_AUDIENCE = ['everyone', 'friends', 'clan', 'meetup'];

async function rulesShow({ idToken }: TestRider, liveId: string): Promise<boolean> {
  const path = `/v1/projects/${PROJECT_ID}/databases/(default)/documents/livePositions/${liveId}`;
  const headers = { Authorization: `Bearer ${idToken}` };
  return (await fetch(localUrl(ports.firestore, path), { headers })).ok;
}

const publish = (liveId: string, riderId: string, changes: object) =>
  adminDb
    .doc(`livePositions/${liveId}`)
    .set(position(riderId, { updatedAt: new Date(), ...changes }));

async function expectToSee(viewer: TestRider, riderId: string, kinds: string[]) {
  const idOf = (kind: string) => `${viewer.uid}-${kind}`;
  for (const [kind, changes] of Object.entries(POSITIONS))
    await publish(idOf(kind), riderId, changes);
  const liveIds = [...Object.keys(POSITIONS), 'missing'].map(idOf);

  const { shown } = await viewer.call('readPositions', { liveIds });
  const byRules = await Promise.all(liveIds.map((liveId) => rulesShow(viewer, liveId)));
  expect(shown.map(({ liveId }) => liveId)).toEqual(kinds.map(idOf));
  expect(liveIds.filter((_, at) => byRules[at])).toEqual(kinds.map(idOf));
}

describe('the callable and the rules show the same positions', () => {
  test.each([
    ['a stranger', {}, ['everyone']],
    ['an outsider', { friends: ['bob'], clanId: 'amps', meetupIds: ['harbour'] }, ['everyone']],
    ['a friend', { friends: INSIDER.friends }, ['everyone', 'friends']],
    ['a clanmate', { clanId: INSIDER.clanId }, ['everyone', 'clan']],
    ['an attendee', { meetupIds: INSIDER.meetupIds }, ['everyone', 'meetup']],
    ['a blocked rider', { ...INSIDER, blockedBy: [ann] }, []],
    ['a blocker', { ...INSIDER, blocking: [ann] }, []],
    ['a rider whom many others have blocked', { ...INSIDER, unlistedBlockers: 1 }, EVERY_AUDIENCE],
  ])('to %s', async (_, ties, kinds) => {
    const viewer = await createTestRider();
    await adminDb.doc(`access/${viewer.uid}`).set(ties, { merge: true });
    await expectToSee(viewer, ann, kinds);
  });

  test('to a rider whose blocker did not fit on the list', async () => {
    const viewer = await createTestRider();
    await adminDb.doc(`access/${viewer.uid}`).update({ ...INSIDER, unlistedBlockers: 1 });
    await adminDb.doc(`blocks/${ann}_${viewer.uid}`).set(block(ann, viewer.uid));
    await expectToSee(viewer, ann, []);
  });

  test('to their own rider', async () => {
    const rider = await createTestRider();
    await expectToSee(rider, rider.uid, [...EVERY_AUDIENCE, 'noClan']);
  });
});

test('a position comes as the sighting that the map draws', async () => {
  const [viewer, liveId, updatedAt] = [await createTestRider(), uniqueName(), new Date()];
  const gridPoint = { row: 5, col: -7 };
  await publish(liveId, ann, { ...gridPoint, updatedAt });
  const sighting = { riderId: ann, at: fromGrid(gridPoint), heading: 90, speedKmh: 18 };
  expect(await viewer.call('readPositions', { liveIds: [liveId] })).toEqual({
    shown: [{ liveId, sighting: { ...sighting, seenAt: updatedAt.getTime() } }],
  });
});

test.each([
  ['none', []],
  ['too many', Array(LIVE_LIMITS.mostReadAtOnce + 1).fill('id')],
  ['a path', ['a/b/c']],
])('asking for %s is refused', async (_, liveIds) => {
  const viewer = await createTestRider();
  expect(await answerTo(viewer.call('readPositions', { liveIds }))).toBe('invalid_input');
});
