import { LIVE_LIMITS } from '@/domain/live/limits';
import { setTimeout as sleep } from 'node:timers/promises';
import { deleteApp, getApps, initializeApp } from 'firebase/app';
import { connectAuthEmulator, getAuth, signInWithCustomToken } from 'firebase/auth';
import {
  collection,
  connectFirestoreEmulator,
  doc,
  documentId,
  type Firestore,
  getDocFromServer,
  getDocsFromServer,
  getFirestore,
  query,
  setDoc,
  setLogLevel,
  where,
} from 'firebase/firestore';

import { PROJECT_ID } from '@/dev/ports';
import { localUrl, LOOPBACK } from '@/dev/stack/addresses';
import type { Audience } from '@/domain/live/position';
import type { TieChange } from '@/domain/social/ties';
import { MOST_LISTED_BLOCKERS } from '@/functions/src/social/limits';

import { adminAuth, adminDb, createTestRider, ports } from '../support/backend';
import { position } from './documents';
import { isAllowed } from './harness';
import { watchPosition } from './watchPosition';

// Riders sign in and use the real callables, and a bare SDK client then tries to see them.

async function connectRider() {
  const rider = await createTestRider();
  const app = initializeApp({ projectId: PROJECT_ID, apiKey: 'emulator' }, rider.uid);
  const [auth, db] = [getAuth(app), getFirestore(app)];
  connectAuthEmulator(auth, localUrl(ports.auth, '/'), { disableWarnings: true });
  connectFirestoreEmulator(db, LOOPBACK, ports.firestore);
  await signInWithCustomToken(auth, await adminAuth.createCustomToken(rider.uid));
  return { ...rider, auth, db };
}
type Connected = Awaited<ReturnType<typeof connectRider>>;

let ann: Connected;
let bob: Connected;

beforeAll(() => setLogLevel('silent'));
beforeEach(async () => {
  ann = await connectRider();
  bob = await connectRider();
});
afterEach(() => Promise.all(getApps().map(deleteApp)));

const act = (rider: Connected, change: TieChange['change'], other: Connected) =>
  rider.call('changeTie', { riderId: other.uid, change });

async function annRidesTo(row: number, audience: Audience = 'everyone'): Promise<string> {
  const { liveId } = await ann.call('openLive', { appearanceId: 'morning' });
  const target = doc(ann.db, 'livePositions', liveId);
  if (row > 1) await sleep(LIVE_LIMITS.soonestRewriteMs);
  await setDoc(target, position(ann.uid, { row, audience }));
  return target.path;
}

async function expectShutOut(db: Firestore, path: string): Promise<void> {
  const target = doc(db, path);
  const positions = collection(db, 'livePositions');
  const lists = [
    positions,
    query(positions, where('userId', '==', ann.uid)),
    query(positions, where('audience', '==', 'everyone')),
    query(positions, where(documentId(), '==', target.id)),
  ];
  expect(await isAllowed(getDocFromServer(target))).toBe(false);
  for (const list of lists) expect(await isAllowed(getDocsFromServer(list))).toBe(false);
}

test.each([0, MOST_LISTED_BLOCKERS])(
  'a blocked rider, whom %d others block, gets no position by get, list or an open listener',
  async (count) => {
    await adminDb.doc(`access/${bob.uid}`).update({ blockedBy: Array(count).fill('someone') });
    const oldPath = await annRidesTo(1);
    const watcher = watchPosition(bob.db, oldPath);
    expect(await watcher.next()).toBe(1);

    await act(ann, 'block', bob);
    expect(await isAllowed(setDoc(doc(ann.db, oldPath), position(ann.uid)))).toBe(false);
    const path = await annRidesTo(2);
    expect(await watcher.next()).toMatch(/left|permission-denied/);
    await expectShutOut(bob.db, path);

    await act(ann, 'unblock', bob);
    expect((await getDocFromServer(doc(bob.db, path))).get('row')).toBe(2);
  },
);

test('a rider who blocks another stops seeing them too', async () => {
  const watcher = watchPosition(bob.db, await annRidesTo(1));
  expect(await watcher.next()).toBe(1);

  await act(bob, 'block', ann);
  const path = await annRidesTo(2);
  expect(await watcher.next()).toBe('permission-denied');
  await expectShutOut(bob.db, path);
});

test('a stranger to a friends-only rider gets no position by get, list or an open listener', async () => {
  const path = await annRidesTo(1, 'friends');
  await expectShutOut(bob.db, path);
  await act(bob, 'follow', ann);
  await expectShutOut(bob.db, path);

  await act(ann, 'follow', bob);
  const watcher = watchPosition(bob.db, path);
  expect(await watcher.next()).toBe(1);

  await act(ann, 'unfollow', bob);
  await annRidesTo(2, 'friends');
  expect(await watcher.next()).toBe('permission-denied');
  await expectShutOut(bob.db, path);
});

test('a signed-out client gets no position by get, list or an open listener', async () => {
  const path = await annRidesTo(1);
  const watcher = watchPosition(bob.db, path);
  expect(await watcher.next()).toBe(1);

  await bob.auth.signOut();
  await annRidesTo(2);
  expect(await watcher.next()).toBe('permission-denied');
  await expectShutOut(bob.db, path);
});
