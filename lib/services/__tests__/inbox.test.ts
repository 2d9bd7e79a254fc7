import { createStore } from 'zustand/vanilla';

import type { Notification } from '@/domain/inbox/notification';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';
import { ApiError } from '@/lib/api/errors';
import type { Watcher } from '@/lib/api/reading';
import { never } from '@/test/support/phoneServer';

import { openInbox } from '../inbox';
import { noticeTitles, phone, wait } from './story';

const like = (id: string, createdAt: number, more: Partial<Notification> = {}): Notification => ({
  id,
  createdAt,
  userId: 'ann',
  kind: 'like',
  actorId: 'bo',
  actorName: 'Bo',
  link: `posts/${id}`,
  sourceId: null,
  detail: '',
  count: 1,
  unread: true,
  ...more,
});

function listenToInbox({ inFront = true } = {}) {
  const api = {
    page: never,
    watchUnread: jest.fn((_: Watcher<Notification[]>) => () => undefined),
    markRead: jest.fn(async (_: string) => undefined),
    setPushToken: jest.fn(async (_: object) => null),
  };
  const onReceive = jest.fn((_: (news: Notification) => void) => () => undefined);
  const push = { register: async () => 'token', onReceive };
  const inbox = openInbox(
    'ann',
    api,
    { alerts: phone.device.alerts, push },
    createStore(() => ({ upTo: 0 })),
    { covers: ({ id }) => id === 'reminded' },
  );
  const told: string[] = [];
  const stop = inbox.listen(({ id }) => inFront && told.push(id) > 0);
  return {
    api,
    inbox,
    told,
    stop,
    hear: (rows: Notification[] | null) => api.watchUnread.mock.lastCall![0](rows),
    push: onReceive.mock.lastCall![0],
    unread: () => inbox.unread.getState().map(({ id }) => id),
  };
}

test('what was unread at launch is counted but not announced, nor is what moves up', () => {
  const { hear, told, unread } = listenToInbox();
  hear([like('b', 20)]);
  hear([like('d', 40), like('c', 30), like('a', 10)]);
  expect(told).toEqual(['c', 'd']);
  expect(unread()).toEqual(['d', 'c', 'a']);
});

test('news that comes by push and by listener is told once, and to its own rider alone', () => {
  const { hear, push, told } = listenToInbox();
  hear([]);
  push(like('a', 10));
  hear([like('b', 20), like('a', 10)]);
  push(like('b', 20));
  push(like('c', 30, { userId: 'cy' }));
  expect([told, noticeTitles()]).toEqual([['a', 'b'], []]);
});

test('in the background, the likes of one post share an alert, which reading takes away', () => {
  const { hear, inbox } = listenToInbox({ inFront: false });
  hear([]);
  hear([like('a', 10)]);
  hear([like('a', 20, { actorName: 'Cy', count: 3 })]);
  expect([...phone.notices.values()]).toMatchObject([
    { title: 'Cy and 2 others liked your post', link: 'posts/a' },
  ]);
  inbox.markRead(['a']);
  expect(noticeTitles()).toEqual([]);
});

test('reading holds at once and costs one write each, and a further like is unread again', () => {
  const { api, hear, inbox, unread } = listenToInbox();
  hear([like('b', 20), like('a', 10)]);
  inbox.markRead(['a', 'b']);
  hear([like('a', 10)]);
  expect(unread()).toEqual([]);
  inbox.markRead(['a']);
  expect(api.markRead.mock.calls).toEqual([['b'], ['a']]);
  hear([like('a', 30, { count: 2 })]);
  expect(unread()).toEqual(['a']);
});

test('what was read offline is marked on the server once that answers again', async () => {
  const { api, hear, inbox, unread } = listenToInbox();
  hear([like('a', 10)]);
  api.markRead.mockRejectedValueOnce(new ApiError('unreachable'));
  inbox.markRead(['a']);
  await wait();
  hear([like('a', 10)]);
  hear([like('a', 10)]);
  expect([unread(), api.markRead.mock.calls.length]).toEqual([[], 2]);
});

test('a listener that fails keeps the count and starts again, until it is stopped', async () => {
  const { api, hear, stop, told, unread } = listenToInbox();
  hear([like('a', 10)]);
  hear(null);
  expect(unread()).toEqual(['a']);
  await wait(SECOND_MS);
  hear([like('b', 20), like('a', 10)]);
  hear(null);
  stop();
  await wait(MINUTE_MS);
  expect([told, api.watchUnread.mock.calls.length]).toEqual([['b'], 2]);
});

test('the push token is sent until it arrives, and signing out takes it and the alerts back', async () => {
  const { api, inbox, push } = listenToInbox({ inFront: false });
  api.setPushToken.mockRejectedValueOnce(new ApiError('unreachable'));
  for (let reconnection = 0; reconnection < 3; reconnection++) {
    inbox.register();
    await wait();
  }
  push(like('a', 10));
  expect(noticeTitles()).toEqual(['Bo liked your post']);
  await inbox.close();
  expect(noticeTitles()).toEqual([]);
  expect(api.setPushToken.mock.calls.flat()).toEqual(
    [true, true, false].map((active) => ({ token: 'token', active })),
  );
});

test("a call's alert goes once it is answered, or gives way to the missed call", () => {
  const { hear, unread } = listenToInbox({ inFront: false });
  hear([]);
  hear([like('a', 10, { kind: 'call' })]);
  expect([noticeTitles(), unread()]).toEqual([['Bo is calling'], []]);
  hear([]);
  expect(noticeTitles()).toEqual([]);
  hear([like('b', 20, { kind: 'call' })]);
  hear([like('b', 30, { kind: 'missedCall' })]);
  expect([noticeTitles(), unread()]).toEqual([['Missed call from Bo'], ['b']]);
});

test('reading the inbox clears older news too, without a write for each', () => {
  const { api, inbox, hear, unread } = listenToInbox();
  hear([like('c', 30)]);
  inbox.markAllRead();
  hear([like('d', 40), like('b', 20), like('a', 10)]);
  expect(unread()).toEqual(['d']);
  expect(api.markRead.mock.calls).toEqual([['c']]);
});

test("the server's reminder raises no alert beside the phone's own", () => {
  const { hear, unread } = listenToInbox({ inFront: false });
  hear([]);
  hear([like('other', 20, { kind: 'meetupSoon' }), like('reminded', 10, { kind: 'meetupSoon' })]);
  expect([[...phone.notices.keys()], unread()]).toEqual([['other'], ['other', 'reminded']]);
});
