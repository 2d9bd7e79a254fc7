import { readdressUploads } from '@/dev/media/readdressUploads';
import { MEDIA_LIMITS } from '@/domain/media/limits';
import { removeUpload, signUpload } from '@/functions/src/media/uploads';

import { createTestRider } from '../support/backend';
import { answerTo, newCaller, photoOf, setUpServer } from './harness';

const { server, db, read, onboard, hide, removed } = setUpServer();
const FILE = { id: 'photo', kind: 'image', bytes: 5 } as const;

test('only an active rider uploads or removes', async () => {
  const hidden = await onboard();
  await hide(hidden);
  const signedOut = { ...newCaller(), uid: null };
  for (const [caller, reason] of [
    [signedOut, 'signed_out'],
    [newCaller(), 'not_active'],
    [hidden, 'not_active'],
  ] as const) {
    const { url } = photoOf(caller.uid ?? 'nobody');
    expect(await answerTo(signUpload(server, FILE, caller))).toBe(reason);
    expect(await answerTo(removeUpload(server, { url }, caller))).toBe(reason);
  }
});

test.each([
  ['image', MEDIA_LIMITS.largestPhotoBytes],
  ['video', MEDIA_LIMITS.largestVideoBytes],
] as const)('the largest %s is %d bytes', async (kind, largest) => {
  const rider = await onboard();
  const ask = (bytes: number) => answerTo(signUpload(server, { ...FILE, kind, bytes }, rider));
  expect([await ask(largest), await ask(largest + 1)]).toEqual(['ok', 'invalid_input']);
});

test("a rider removes their own upload and nobody else's", async () => {
  const [owner, other] = [await onboard(), await onboard()];
  const { url } = await signUpload(server, FILE, owner);
  expect(await answerTo(removeUpload(server, { url }, other))).toBe('foreign_media');
  expect(removed).toEqual([]);
  await removeUpload(server, { url }, owner);
  expect(removed).toEqual([url]);
});

test("the stack's functions and its file server agree, for a page too", async () => {
  const rider = await createTestRider();
  const { uploadUrl, headers, url } = await rider.call('signUpload', FILE);
  const sent = await fetch(uploadUrl, { method: 'PUT', headers, body: 'hello' });
  expect(sent.headers.get('Access-Control-Allow-Origin')).toBe('*');
  expect(await (await fetch(url)).text()).toBe('hello');
  await rider.call('removeUpload', { url });
  expect((await fetch(url)).status).toBe(404);
});

test('saved dev data follows the file server to a new address', async () => {
  const postAt = (base: string) => ({ likeCount: 2, media: [{ url: `${base}/ana/1.jpg`, w: 4 }] });
  const [desk, cafe] = ['http://desk.test/media', 'http://cafe.test/media'];
  await readdressUploads(db, desk);
  await db.doc('posts/moved').set(postAt(desk));
  await readdressUploads(db, cafe);
  expect(await read('posts/moved')).toEqual(postAt(cafe));
});
