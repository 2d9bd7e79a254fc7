import { setTimeout as sleep } from 'node:timers/promises';

import type { Notification } from '@/domain/inbox/notification';
import type { PushGateway } from '@/functions/src/core/services';
import type { PushService } from '@/lib/ports/PushService';

interface PushPair {
  readonly gateway: PushGateway;
  /** A phone with the app freshly installed. Each call of the result launches the app. */
  newPhone(): () => PushService;
}

export const notification = (id: string): Notification => ({
  id,
  userId: 'ana',
  kind: 'comment',
  actorId: 'noor',
  actorName: 'نور',
  link: '/posts/sunset',
  sourceId: null,
  detail: 'Lovely 🌇',
  count: 1,
  createdAt: 1_800_000_000_000,
  unread: true,
});

export function listenTo(app: PushService) {
  const heard: Notification[] = [];
  return {
    heard,
    stop: app.onReceive((one) => heard.push(one)),
    async until(id: string) {
      while (!heard.some((one) => one.id === id)) await sleep(10, null, { ref: false });
    },
  };
}

/** What every `PushService`, with its gateway, must do. */
export function testPushContract({ gateway, newPhone }: PushPair): void {
  const listeners: ReturnType<typeof listenTo>[] = [];
  function listen(app: PushService) {
    const listener = listenTo(app);
    listeners.push(listener);
    return listener;
  }
  const send = async (app: PushService, id: string) =>
    gateway.send(await app.register(), notification(id));
  afterEach(() => listeners.splice(0).forEach(({ stop }) => stop()));

  test('a phone has one token of its own, from launch to launch', async () => {
    const launch = newPhone();
    const app = launch();
    const [token, again] = await Promise.all([app.register(), app.register()]);
    expect([again, await launch().register()]).toEqual([token, token]);
    expect(await newPhone()().register()).not.toBe(token);
  });

  test('a notification arrives whole, once, and at its phone alone', async () => {
    const apps = [newPhone()(), newPhone()()] as const;
    const [mine, other] = [listen(apps[0]), listen(apps[1])];
    expect(await send(apps[0], 'first')).toBe('sent');
    await mine.until('first');
    await Promise.all(apps.map((app) => send(app, 'last')));
    await Promise.all([mine.until('last'), other.until('last')]);
    expect(mine.heard).toEqual([notification('first'), notification('last')]);
    expect(other.heard).toEqual([notification('last')]);
  });

  test('what is sent while the app is not running is not lost', async () => {
    const launch = newPhone();
    expect(await send(launch(), 'missed')).toBe('sent');
    const later = listen(launch());
    await later.until('missed');
    expect(later.heard).toEqual([notification('missed')]);
  });

  test('a listener that has left hears nothing, and the others still do', async () => {
    const app = newPhone()();
    const [left, stayed] = [listen(app), listen(app)];
    left.stop();
    await send(app, 'news');
    await stayed.until('news');
    expect(left.heard).toEqual([]);
  });

  test('the gateway names a token that it does not know', async () => {
    expect(await gateway.send('never/given?', notification('lost'))).toBe('unknown_token');
  });
}
