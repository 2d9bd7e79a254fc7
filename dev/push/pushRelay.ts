import { json, Router } from 'express';
import type { IncomingMessage } from 'node:http';
import type { Duplex } from 'node:stream';
import { WebSocket, WebSocketServer } from 'ws';

import type { Running } from '../stack/running';
import { PUSH_PATH, TOKEN_PREFIX } from './relayAddress';

interface PushRelay extends Running {
  readonly routes: Router;
  connect(request: IncomingMessage, socket: Duplex, head: Buffer): void;
}

const TOKEN_PATH = new RegExp(`^${PUSH_PATH}/${TOKEN_PREFIX}\\w+$`);
const MOST_WAITING = 20;

/** Stands in for a push vendor. Like one, it holds a phone's notifications while the phone is away. */
export function createPushRelay(): PushRelay {
  const sockets = new WebSocketServer({ noServer: true });
  const listeningAt = new WeakMap<WebSocket, string>();
  const waiting = new Map<string, string[]>();

  function deliver(path: string) {
    const apps = [...sockets.clients].filter(
      (app) => listeningAt.get(app) === path && app.readyState === WebSocket.OPEN,
    );
    if (apps.length === 0) return;
    for (const message of waiting.get(path) ?? []) apps.forEach((app) => app.send(message));
    waiting.delete(path);
  }

  return {
    routes: Router().post(TOKEN_PATH, json(), ({ path, body }, response) => {
      if (!body) return response.sendStatus(400);
      waiting.set(path, [...(waiting.get(path) ?? []), JSON.stringify(body)].slice(-MOST_WAITING));
      deliver(path);
      return response.sendStatus(204);
    }),

    connect(request, socket, head) {
      const path = request.url ?? '';
      if (!TOKEN_PATH.test(path)) return void socket.destroy();
      sockets.handleUpgrade(request, socket, head, (app) => {
        app.on('error', () => app.terminate());
        listeningAt.set(app, path);
        deliver(path);
      });
    },

    async stop() {
      sockets.close();
      sockets.clients.forEach((app) => app.terminate());
    },
  };
}
