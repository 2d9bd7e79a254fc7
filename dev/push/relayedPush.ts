import type { Notification } from '@/domain/inbox/notification';
import type { KeyValueStore } from '@/lib/ports/KeyValueStore';
import type { PushService } from '@/lib/ports/PushService';

import { relayUrl, TOKEN_PREFIX } from './relayAddress';

const TOKEN_KEY = 'dev/pushToken';
const RETRY_MS = 3000;

/** Hears the push relay over a WebSocket, which takes none of a browser's six HTTP connections. */
export function relayedPush(toolsUrl: string, storage: KeyValueStore): PushService {
  const listeners = new Set<(notification: Notification) => void>();
  let registering: Promise<string> | undefined;
  let hangUp: (() => void) | undefined;

  async function keptToken(): Promise<string> {
    const kept = await storage.getItem(TOKEN_KEY);
    if (kept !== null) return kept;
    const token = `${TOKEN_PREFIX}${Math.random().toString(36).slice(2)}`;
    await storage.setItem(TOKEN_KEY, token);
    return token;
  }

  const register = () => (registering ??= keptToken().finally(() => (registering = undefined)));

  function stayConnected(): () => void {
    let isWanted = true;
    let socket: WebSocket | undefined;
    let timer: ReturnType<typeof setTimeout> | undefined;

    function open(token: string) {
      if (!isWanted) return;
      socket = new WebSocket(relayUrl(toolsUrl.replace(/^http/, 'ws'), token));
      socket.onmessage = ({ data }) => listeners.forEach((hear) => hear(JSON.parse(data)));
      // Closing follows every error.
      socket.onerror = () => {};
      socket.onclose = tryLater;
    }
    const connect = () => void register().then(open).catch(tryLater);
    function tryLater() {
      if (isWanted) timer = setTimeout(connect, RETRY_MS);
    }

    connect();
    return () => {
      isWanted = false;
      clearTimeout(timer);
      socket?.close();
    };
  }

  return {
    register,
    onReceive(listener) {
      listeners.add(listener);
      hangUp ??= stayConnected();
      return () => {
        listeners.delete(listener);
        if (listeners.size > 0) return;
        hangUp?.();
        hangUp = undefined;
      };
    },
  };
}
