import { MINUTE_MS } from '@/domain/time';

const TRUSTED_FOR_MS = 10 * MINUTE_MS;

/** The server's time, so that a phone whose clock is wrong still sees and is seen. */
export interface ServerClock {
  now(): number;
  /** Asks the server, unless it has done so lately. */
  sync(): Promise<void>;
  /** Makes the next sync ask again. */
  doubt(): void;
}

export function createServerClock(askServer: () => Promise<number>): ServerClock {
  let aheadMs = 0;
  let syncedAt = -Infinity;
  return {
    now: () => Date.now() + aheadMs,
    async sync() {
      if (Math.abs(Date.now() - syncedAt) < TRUSTED_FOR_MS) return;
      // A cold start delays the question, never the answer, so the round trip is not halved.
      const serverNow = await askServer();
      syncedAt = Date.now();
      aheadMs = serverNow - syncedAt;
    },
    doubt() {
      syncedAt = -Infinity;
    },
  };
}
