import { serverTimestamp, Timestamp, writeBatch } from 'firebase/firestore/lite';

import type { LivePosition } from '@/domain/live/position';
import { SECOND_MS } from '@/domain/time';

import type { Connection } from './connection';

/** Android ends a background location job after 15 s. */
const DEADLINE_MS = 8 * SECOND_MS;

/** Being seen on the live map. */
export interface PresenceApi {
  serverTime(): Promise<number>;
  /** Returns the live id to publish under. */
  open(appearanceId: string): Promise<string>;
  /** Rewrites the beacon too, if given its geohash. */
  publish(liveId: string, position: LivePosition, geohash: string | null): Promise<void>;
  close(appearanceId: string): Promise<unknown>;
}

export function createPresenceApi({ backend, call, document, request }: Connection): PresenceApi {
  return {
    serverTime: async () => (await call('tellTime', {}, DEADLINE_MS)).now,
    open: async (appearanceId) => (await call('openLive', { appearanceId }, DEADLINE_MS)).liveId,
    publish: (liveId, position, geohash) =>
      request(() => {
        const updatedAt = serverTimestamp();
        const fixAt = Timestamp.fromMillis(position.fixAt);
        const batch = writeBatch(backend.db);
        batch.set(document('livePositions', liveId), { ...position, fixAt, updatedAt });
        if (geohash) batch.set(document('beacons', liveId), { geohash, updatedAt });
        return batch.commit();
      }, DEADLINE_MS),
    close: (appearanceId) => call('closeLive', { appearanceId }, DEADLINE_MS),
  };
}
