import express from 'express';
import { once } from 'node:events';
import { WebSocket } from 'ws';

import { createPushRelay } from '@/dev/push/pushRelay';
import { relayedPush } from '@/dev/push/relayedPush';
import { relayGateway } from '@/dev/push/relayGateway';
import { localUrl, LOOPBACK } from '@/dev/stack/addresses';
import { serve } from '@/dev/stack/running';

import { PhoneStorage } from '../support/phoneStorage';
import { listenTo, notification, testPushContract } from './pushContract';

// Node 20 has none of its own.
Object.assign(globalThis, { WebSocket });

const relay = createPushRelay();
let tools: Awaited<ReturnType<typeof serve>>;
let isAway = false;

beforeAll(async () => {
  tools = await serve(express().use(relay.routes), 0, LOOPBACK);
  tools.server.on('upgrade', (request, socket, head) =>
    isAway ? socket.destroy() : relay.connect(request, socket, head),
  );
});
afterAll(() => relay.stop().then(tools.stop));

const gateway = relayGateway(() => localUrl(tools.port));

function newPhone() {
  const storage = new PhoneStorage();
  return () => relayedPush(localUrl(tools.port), storage);
}

testPushContract({ gateway, newPhone });

test('the app registers while the relay is away, and catches up when it is back', async () => {
  isAway = true;
  const app = newPhone()();
  const listener = listenTo(app);
  await once(tools.server, 'upgrade');
  await gateway.send(await app.register(), notification('late'));
  isAway = false;
  await listener.until('late');
  listener.stop();
  expect(listener.heard).toEqual([notification('late')]);
});
