import { mkdtempSync } from 'node:fs';
import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { devVault } from '@/dev/media/devVault';
import { COLLECTIONS } from '@/domain/collections';
import { WORLD } from '@/domain/feed/timeline';
import { geohashOf } from '@/domain/geo/geohash';
import { collection } from '@/functions/src/core/documents';
import type { Tasks } from '@/functions/src/errands/errand';
import { purgeRider, PURGES } from '@/functions/src/trust/deletion/purge';
import { PURGED_AT_ONCE } from '@/functions/src/trust/deletion/step';

import { adminAuth, riderForm, uniqueName } from '../support/backend';
import { liveFully } from './fullLife';
import { answerTo, atOnce, newCaller, type Onboarded, setUpServer } from './harness';
import { appoint, decide, flag, targetOf } from './moderating';
import { commentOn, feedOf, publish } from './posting';
import { START } from './uploads';

const { server, db, onboard, callsBy, photoOf, hide, read, find, runErrands } = setUpServer();

const folder = mkdtempSync(path.join(tmpdir(), 'voltflock-media-'));
const vault = devVault(() => ({ origin: 'https://media.test', folder, secret: 'any' }), Date);
Object.assign(server, { vault });
afterAll(() => rm(folder, { recursive: true }));

async function uploadBy({ uid }: Onboarded) {
  const id = uniqueName();
  const { url } = await vault.permit(uid, { id, kind: 'image', bytes: 1 });
  await mkdir(path.join(folder, uid), { recursive: true });
  await writeFile(path.join(folder, uid, `${id}.jpg`), 'x');
  return { ...photoOf(uid), url, cardUrl: url };
}

const storedFiles = async () =>
  (await readdir(folder, { recursive: true })).filter((name) => name.endsWith('.jpg'));

/** Each document as one line, with its path. It goes by the database, not only by the known names. */
async function everything() {
  const names = new Set([...COLLECTIONS, ...(await db.listCollections()).map(({ id }) => id)]);
  const found = await Promise.all([...names].map((name) => db.collectionGroup(name).get()));
  return found
    .flatMap(({ docs }) => docs)
    .map((one) => ({
      name: one.ref.parent.id,
      line: `${one.ref.path} ${JSON.stringify(one.data())}`,
    }));
}

async function search(words: readonly string[]) {
  return (await everything()).filter(({ line }) =>
    words.some((word) => line.toLowerCase().includes(word.toLowerCase())),
  );
}

const leave = ({ uid, call }: Pick<Onboarded, 'uid' | 'call'>, eraseWords: boolean) =>
  call('deleteAccount', { riderId: uid, eraseWords });

/** Runs the first purge as if it were killed after each step, before it could note its progress. */
async function purgeWithInterruptions() {
  const [errand] = (await collection(db, 'errands').where('kind', '==', 'purgeRider').get()).docs;
  let task = errand!.get('task') as Tasks['purgeRider'] | void;
  while (task) {
    await purgeRider(server, task);
    task = await purgeRider(server, task);
  }
  await errand!.ref.delete();
}

/** These hold a rider only as a hash or a random id, or not at all. */
const NAMELESS = ['beacons', 'groupRides', 'signInCodes', 'rateLimits', 'boundaries', 'formats'];

test('the purge says what it does with every collection', () => {
  expect(Object.keys(PURGES).sort()).toEqual([...COLLECTIONS].sort());
});

test('a rider who is in every collection and the media store leaves no trace in either', async () => {
  const [ann, moderator] = [await appoint(await onboard()), await appoint(await onboard())];
  const [bob, cat, dan] = [await onboard(), await onboard(), await onboard()];
  // Her home city would otherwise be theirs too.
  const homeCity = { lat: 0, lng: 0 };
  for (const { uid } of [bob, cat, dan, moderator])
    await db.doc(`users/${uid}`).set({ homeCity }, { merge: true });
  const made = await liveFully({ db, ann, others: { bob, cat, dan, moderator }, uploadBy });

  const filled = await search([ann.uid]);
  await runErrands();
  filled.push(...(await search([ann.uid])));
  const unfilled = COLLECTIONS.filter((name) => !filled.some((found) => found.name === name));
  expect(unfilled.sort()).toEqual(NAMELESS.sort());

  const shapes = filled.flatMap(({ line }) =>
    [...line.matchAll(/"(?:line|circles|outline|cells)":\[?"([^"]{6,})"/g)].map(
      (match) => match[1]!,
    ),
  );
  expect(new Set(shapes).size).toBeGreaterThan(4);
  const coordinates = [...shapes, '"lat":41.', '"lng":-87.', `"${geohashOf(START, 3)}`];
  const personal = [ann.email, ann.handle, 'Annabel', 'Her words', 'Her message', ...coordinates];

  await leave(ann, true);
  await leave(ann, true);
  await expect(adminAuth.getUser(ann.uid)).rejects.toThrow('no user record');
  expect(await answerTo(publish(ann))).toBe('not_active');
  expect(await search(['beacons/', 'livePositions/'])).toEqual([]);
  expect(await bob.call('searchRiders', { prefix: ann.handle })).toEqual({ riders: [] });

  await purgeWithInterruptions();
  const last = await collection(db, 'errands').where('kind', '==', 'purgeRider').get();
  await Promise.all(last.docs.map(({ ref }) => ref.delete()));
  await runErrands();
  expect(await search(personal)).toEqual([]);
  expect((await search([ann.uid])).map(({ name }) => name)).toEqual(['users', 'access']);
  expect(await storedFiles()).toEqual([]);

  // Her token is still good, and a call and an upload that began in time now end.
  await expect(ann.call('createRider', riderForm())).rejects.toThrow();
  await db.doc('comments/late').set({ ...made.remark, id: 'late' });
  await uploadBy(ann);
  await Promise.all(last.docs.map((errand) => errand.ref.set(errand.data())));
  await runErrands();
  expect(await search([ann.uid, ...personal])).toEqual([]);
  expect(await storedFiles()).toEqual([]);

  const unblocked = { friends: [], blocking: [], blockedBy: [] };
  expect(await read(`access/${dan.uid}`)).toMatchObject(unblocked);
  expect(await read(`access/${bob.uid}`)).toMatchObject({ meetupIds: [made.attended.id] });
  expect(await read(`clans/${made.clanId}`)).toMatchObject({ leaderId: bob.uid, memberCount: 2 });
  expect(await read(`meetups/${made.organised.id}`)).toMatchObject({ status: 'cancelled' });
  expect((await find('notifications', 'userId', bob.uid)).map(({ kind }) => kind)).toEqual(
    expect.arrayContaining(['meetupCancelled', 'clanLead']),
  );
  expect(await read(`posts/${made.hers.id}`)).toMatchObject({ hidden: false, commentCount: 1 });
  expect(await read(`posts/${made.his.id}`)).toMatchObject({
    text: `With @… and @${cat.handle}`,
    likeCount: 0,
  });
  expect(await feedOf(bob, WORLD)).toEqual([made.his.id]);
  const hidden = await moderator.call('readCases', { status: 'hidden', after: null });
  expect(hidden.rows.flatMap(({ earlier }) => earlier)).toMatchObject([{ text: 'A threat' }]);
  expect((await onboard({ handle: ann.handle })).handle).toBe(ann.handle);
}, 180_000);

test('words that a rider leaves stay without a name, unless they are under report', async () => {
  const [ann, bob] = [await onboard(), await onboard()];
  const post = await publish(ann, { text: 'Kept', media: [await uploadBy(ann)] });
  const comment = await commentOn(post, ann, { text: 'Kept' });
  await atOnce(PURGED_AT_ONCE, (n) => db.doc(`comments/c${n}`).set({ ...comment, id: `c${n}` }));
  const reported = await publish(ann, { text: 'Rude' });
  await flag(bob, targetOf('post', reported));

  await leave(ann, false);
  await runErrands();
  expect(await find('posts', 'text', 'Kept')).toMatchObject([
    { authorId: null, media: [], hidden: false },
  ]);
  expect(await find('comments', 'text', 'Kept')).toHaveLength(PURGED_AT_ONCE + 1);
  expect(await feedOf(bob, WORLD)).toContain(post.id);
  expect(await search([ann.uid, '"Rude"'])).toEqual([]);
});

test('a hidden rider can leave, without their words, and so can one who has no profile', async () => {
  const [ann, newcomer] = [await onboard(), newCaller()];
  await publish(ann, { text: 'Spam and more spam' });
  await hide(ann);

  await leave(ann, false);
  await leave({ ...newcomer, call: callsBy(newcomer) }, false);
  await runErrands();
  expect(await search([ann.uid, newcomer.uid, 'more spam'])).toEqual([]);
});

test('only a deleted account is said to be gone', async () => {
  const [leaver, hidden] = [await onboard(), await onboard()];
  for (const { uid } of [leaver, hidden]) await adminAuth.createUser({ uid });
  await hide(hidden);
  await leave(leaver, true);
  const isGone = ({ uid }: Onboarded) => hidden.call('isAccountGone', { riderId: uid });
  expect([await isGone(leaver), await isGone(hidden)]).toEqual([true, false]);
});

test("others' replies come back when the rider of a hidden comment is deleted", async () => {
  const [leaver, other] = [await onboard(), await onboard()];
  const post = await publish(other);
  const comment = await commentOn(post, leaver);
  await commentOn(post, other, { parentId: comment.id });
  const target = targetOf('comment', comment);
  await flag(other, target);
  await decide(await appoint(await onboard()), 'hide', target);
  await leave(leaver, false);
  await runErrands();

  const emptied = { removed: false, authorId: null, text: '', replyCount: 1 };
  expect(await read(`comments/${comment.id}`)).toMatchObject(emptied);
  expect(await read(`posts/${post.id}`)).toMatchObject({ commentCount: 2 });
});
