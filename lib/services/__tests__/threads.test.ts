import { createStore } from 'zustand/vanilla';

import type { Media } from '@/domain/media/media';
import type { TrackSource } from '@/domain/routes/route';
import type { TieChange } from '@/domain/social/ties';
import { SECOND_MS } from '@/domain/time';
import { ApiError, type Failure } from '@/lib/api/errors';
import { clearLine } from '@/test/support/phone';
import { apiOf } from '@/test/support/phoneServer';

import type { MediaShelf } from '../media/shelf';
import { createCouriers } from '../outbox/couriers';
import { openOutbox, type Outbox } from '../outbox/outbox';
import { type Sending, SUBJECT, tieSubject } from '../outbox/parcel';
import { createJournals } from '../recorder/journal';
import { openRiderStorage } from '../storage/riderStorage';
import { phone, wait } from './story';

const PHOTO: Media = { kind: 'image', url: 'a', cardUrl: 'b', w: 4, h: 3, blur: '', alt: '' };
const TRACK = { line: [], distanceKm: 1, durationS: 200, cutFor: null };

let outbox: Outbox;
let stop: () => void;
/** By subject, the requests that wait for the test to answer. */
let requests: Map<string, Sending & { end(failure?: Failure): void }>;

beforeEach(async () => {
  requests = new Map();
  const storage = openRiderStorage(phone.storage, 'ann');
  const api = apiOf(phone.server(), clearLine);
  const couriers = createCouriers(api, createJournals(storage), {} as MediaShelf);
  const send = (content: unknown, sending: Sending) =>
    new Promise<void>((resolve, reject) => {
      const { subject } = outbox.parcels.getState().find((one) => one.content === content)!;
      const end = (failure?: Failure) => (failure ? reject(new ApiError(failure)) : resolve());
      requests.set(subject, { ...sending, end });
    });
  for (const courier of Object.values(couriers)) Object.assign(courier, { send });
  outbox = await openOutbox(
    storage,
    couriers,
    createStore<boolean>(() => true),
  );
  stop = outbox.start();
});

const underWay = () => [...requests.keys()];

function answer(subject: string, failure?: Failure) {
  requests.get(subject)!.end(failure);
  requests.delete(subject);
  return wait();
}

function post(id: string, media: Media[] = [], source?: TrackSource) {
  const attached = source ? { source, track: TRACK, routeName: null } : null;
  return outbox.post(SUBJECT.post(id), 'post', {
    id,
    text: id,
    media,
    attached,
    audience: 'everyone',
  });
}
const comment = (id: string, postId: string) =>
  outbox.post(SUBJECT.comment(id), 'comment', { id, postId, parentId: null, text: id });
const like = (liked: boolean) => outbox.post(SUBJECT.like('p'), 'like', { postId: 'p', liked });

function saveRoute(id: string) {
  const own = { userId: 'ann', authorId: 'ann', visibility: 'private', shareable: true } as const;
  const route = { ...own, id, name: id, city: '', track: TRACK, createdAt: 0 };
  return outbox.post(SUBJECT.route(id), 'route', { from: { kind: 'ride', id }, route });
}

test('two uploads go at a time, and hold up no comment, like, block or plain post', async () => {
  for (const id of ['a', 'b', 'c']) await post(id, [PHOTO]);
  await Promise.all([post('words'), comment('hi', 'p'), like(true)]);
  await outbox.post('tie/bo', 'tie', { riderId: 'bo', change: 'block' });
  expect(underWay()).toEqual(['post/a', 'post/b', 'post/words', 'comment/hi', 'like/p', 'tie/bo']);
  await answer('tie/bo');
  await answer('post/b');
  expect(underWay()).toContain('post/c');
});

test('comments under one post keep their order through a retry, while others go on', async () => {
  await Promise.all([comment('first', 'p'), comment('second', 'p')]);
  await answer('comment/first', 'unreachable');
  await comment('elsewhere', 'q');
  expect(underWay()).toEqual(['comment/elsewhere']);
  await wait(SECOND_MS);
  await answer('comment/first');
  expect(underWay()).toEqual(['comment/elsewhere', 'comment/second']);
});

test('a refused comment holds up none after it', async () => {
  await Promise.all([comment('first', 'p'), comment('second', 'p')]);
  await answer('comment/first', 'gone');
  await answer('comment/second');
  expect(outbox.parcels.getState()).toMatchObject([{ subject: 'comment/first', failure: 'gone' }]);
});

test('taps made while a like is under way go as one, after it', async () => {
  const arrived: boolean[] = [];
  outbox.onArrival({ like: ({ liked }) => arrived.push(liked) });
  for (const liked of [true, false, true, false]) await like(liked);
  await answer('like/p');
  await answer('like/p');
  expect([arrived, underWay(), outbox.parcels.getState()]).toEqual([[true, false], [], []]);
});

test.each([undefined, 'route_limit'] as const)(
  'a post waits until its route has had its answer: %s',
  async (failure) => {
    await saveRoute('loop');
    await post('a', [], { kind: 'route', id: 'loop' });
    await answer('route/loop', 'unreachable');
    expect(underWay()).toEqual([]);
    await wait(SECOND_MS);
    await answer('route/loop', failure);
    expect(underWay()).toEqual(['post/a']);
  },
);

test('each upload has its own progress, which ends with the try', async () => {
  await Promise.all([post('a', [PHOTO]), post('b', [PHOTO])]);
  requests.get('post/a')!.onProgress(0.25);
  requests.get('post/b')!.onProgress(0.5);
  expect(outbox.progress.getState()).toEqual({ 'post/a': 0.25, 'post/b': 0.5 });
  await answer('post/a', 'unreachable');
  expect(outbox.progress.getState()).toEqual({ 'post/b': 0.5 });
  await answer('post/b');
  expect(outbox.progress.getState()).toEqual({});
});

test('cancelling a post aborts its upload, and the deletion follows it', async () => {
  await post('a', [PHOTO]);
  await outbox.post(SUBJECT.post('a'), 'postRemoval', { id: 'a' });
  expect(requests.get('post/a')!.signal.aborted).toBe(true);
  await answer('post/a', 'denied');
  expect(outbox.parcels.getState()).toMatchObject([{ kind: 'postRemoval', failure: null }]);
  expect(requests.get('post/a')!.signal.aborted).toBe(false);
});

test('signing out aborts an upload and keeps its post', async () => {
  await post('a', [PHOTO]);
  stop();
  expect(requests.get('post/a')!.signal.aborted).toBe(true);
  await answer('post/a', 'denied');
  expect(outbox.parcels.getState()).toMatchObject([{ kind: 'post', failure: null }]);
  expect(underWay()).toEqual([]);
});

const tie = (change: TieChange['change'], riderId = 'bo') =>
  outbox.post(tieSubject({ change, riderId }), 'tie', { change, riderId });

function say(id: string, routeId: string | null = null) {
  const message = { id, conversationId: 'clan_c', text: id, photo: null, listingId: null, routeId };
  return outbox.post(`message/${id}`, 'message', message);
}

test('a refused private area holds back every line, and nothing else', async () => {
  await outbox.post('area/a', 'area', { id: 'a', area: { id: 'a', name: 'Home', outline: '??' } });
  await answer('area/a', 'too_many_areas');
  await post('line', [], { kind: 'ride', id: 'r' });
  await Promise.all([say('route', 'r'), say('words'), post('words')]);
  expect(underWay()).toEqual(['message/words', 'post/words']);

  for (const subject of underWay()) await answer(subject);
  await outbox.retry(outbox.parcels.getState()[0]!);
  await answer('area/a');
  expect(underWay()).toEqual(['post/line', 'message/route']);
});

test.each([
  ['block', 'block/bo'],
  ['unfollow', 'follow/bo'],
] as const)('nothing that others read overtakes an unsent %s', async (change, subject) => {
  await tie(change);
  await answer(subject, 'unreachable');
  await Promise.all([post('a'), comment('b', 'p'), say('c')]);
  await wait(SECOND_MS);
  expect(underWay()).toEqual([subject]);
  await answer(subject);
  expect(underWay()).toEqual(['post/a', 'comment/b', 'message/c']);
});

test('a block and a preference wait for neither a ride nor a follow', async () => {
  await outbox.post(SUBJECT.ride('r'), 'rideRemoval', { id: 'r' });
  await tie('follow');
  await answer('follow/bo', 'rate_limited');
  await tie('block');
  await outbox.post(SUBJECT.preference('worldSharing'), 'preferences', { worldSharing: 'off' });
  expect(underWay()).toEqual(['ride/r', 'block/bo', 'preferences/worldSharing']);
});

test('a follow waits for the unblock of that rider', async () => {
  await tie('unblock');
  await answer('block/bo', 'unreachable');
  await tie('follow');
  await wait(SECOND_MS);
  expect(underWay()).toEqual(['block/bo']);
  await answer('block/bo');
  expect(underWay()).toEqual(['follow/bo']);
});
