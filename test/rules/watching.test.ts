import { doc, getDocFromServer } from 'firebase/firestore';

import { LIVE_LIMITS } from '@/domain/live/limits';
import { type Audience, AUDIENCES } from '@/domain/live/position';
import { SECOND_MS } from '@/domain/time';

import { uniqueName } from '../support/backend';
import { access, position } from './documents';
import { isAllowed, setUpRules } from './harness';
import { watchPosition } from './watchPosition';

const { clientOf, seed } = setUpRules();

const INSIDER = { friends: ['ann'], clanId: 'volts', meetupIds: ['harbour', 'lakefront'] };

const VIEWERS = {
  ann: {},
  friend: { friends: INSIDER.friends },
  clanmate: { clanId: INSIDER.clanId },
  attendee: { meetupIds: INSIDER.meetupIds },
  stranger: { friends: ['bob'], clanId: 'amps', meetupIds: ['harbour'] },
  blocked: { ...INSIDER, blockedBy: ['ann'] },
  blocker: { ...INSIDER, blocking: ['ann'] },
  hidden: { ...INSIDER, status: 'hidden' },
  deleted: { ...INSIDER, status: 'deleted' },
};

const SHOWN: Record<Audience, { audienceId: string | null; to: string[] }> = {
  everyone: { audienceId: null, to: ['ann', 'friend', 'clanmate', 'attendee', 'stranger'] },
  friends: { audienceId: null, to: ['ann', 'friend'] },
  clan: { audienceId: 'volts', to: ['ann', 'clanmate'] },
  meetup: { audienceId: 'lakefront', to: ['ann', 'attendee'] },
};

let path: string;

beforeEach(() => {
  path = `livePositions/${uniqueName()}`;
  const cast = Object.entries(VIEWERS).map(([uid, ties]) => [`access/${uid}`, access(uid, ties)]);
  return seed(Object.fromEntries(cast));
});

const publish = (changes: object) => seed({ [path]: position('ann', changes) });
const isSeenBy = (uid: string) => isAllowed(getDocFromServer(doc(clientOf(uid), path)));

test.each(AUDIENCES)('the audience "%s" reaches its members and nobody else', async (audience) => {
  await publish({ audience, audienceId: SHOWN[audience].audienceId });
  const seenBy = [];
  for (const uid of [...Object.keys(VIEWERS), 'notOnboarded']) {
    if (await isSeenBy(uid)) seenBy.push(uid);
  }
  expect(seenBy).toEqual(SHOWN[audience].to);
});

test.each([
  [45 * SECOND_MS, true],
  [LIVE_LIMITS.goneAfterMs + SECOND_MS, false],
])('a position %d ms old is shown: %s', async (ageMs, shown) => {
  // A new client, since the emulator dates a read from when the client's stream was opened.
  const viewer = uniqueName();
  await seed({ [`access/${viewer}`]: access(viewer) });
  await publish({ updatedAt: new Date(Date.now() - ageMs) });
  expect(await isSeenBy(viewer)).toBe(shown);
});

describe('a listener that is already open', () => {
  let watcher: ReturnType<typeof watchPosition>;

  beforeEach(async () => {
    await publish({ row: 1 });
    watcher = watchPosition(clientOf('stranger'), path);
    await watcher.next();
  });
  afterEach(() => watcher.stop());

  test('follows the rider and sees them leave', async () => {
    await publish({ row: 2 });
    expect(await watcher.next()).toBe(2);
    await seed({ [path]: null });
    expect(await watcher.next()).toBe('left');
  });

  test('ends after a block, without one more position', async () => {
    await seed({ 'access/stranger': access('stranger', { blockedBy: ['ann'] }) });
    await publish({ row: 2 });
    expect(await watcher.next()).toBe('permission-denied');
  });

  test('ends when the audience narrows, without one more position', async () => {
    await publish({ row: 2, audience: 'friends' });
    expect(await watcher.next()).toBe('permission-denied');
  });
});

test.each([
  ['clan', 'clanmate'],
  ['meetup', 'attendee'],
] as const)('an open listener ends when its rider leaves the %s', async (audience, uid) => {
  const shown = { audience, audienceId: SHOWN[audience].audienceId };
  await publish({ ...shown, row: 1 });
  const watcher = watchPosition(clientOf(uid), path);
  expect(await watcher.next()).toBe(1);

  await seed({ [`access/${uid}`]: access(uid) });
  await publish({ ...shown, row: 2 });
  expect(await watcher.next()).toBe('permission-denied');
});
