import { doc, endAt, onSnapshot, startAt, type Timestamp } from 'firebase/firestore';
import { getDoc } from 'firebase/firestore/lite';

import type { GeohashRange } from '@/domain/geo/cover';
import { fromGrid } from '@/domain/live/grid';
import type { LivePosition } from '@/domain/live/position';
import type { Sighting } from '@/domain/live/sighting';

import { queryToWatch } from './buildQuery';
import type { Connection } from './connection';
import { failureOf } from './errors';

export interface BeaconChange {
  readonly liveId: string;
  /** Null when the beacon has left the range. */
  readonly updatedAt: number | null;
}

/** Seeing others on the live map. A position that the viewer may not see is null. */
export interface SightingsApi {
  /** Reports only what the server has confirmed, starting with all beacons in the range. */
  watchBeacons(
    range: GeohashRange,
    onChanges: (changes: BeaconChange[]) => void,
    onFailure: () => void,
  ): () => void;
  get(liveId: string): Promise<Sighting | null>;
  /** Nothing follows a null. */
  watch(liveId: string, listener: (sighting: Sighting | null) => void): () => void;
}

function toSighting(stored: object | undefined): Sighting | null {
  if (!stored) return null;
  const position = stored as Omit<LivePosition, 'fixAt'> & { updatedAt: Timestamp };
  return {
    riderId: position.userId,
    at: fromGrid(position),
    heading: position.heading,
    speedKmh: position.speedKmh,
    seenAt: position.updatedAt.toMillis(),
  };
}

export function createSightingsApi({ backend, document, request }: Connection): SightingsApi {
  // Without this, a listener that starts from the cache stays silent when the server agrees.
  const withMetadata = { includeMetadataChanges: true };
  return {
    watchBeacons({ first, last }, onChanges, onFailure) {
      const beacons = queryToWatch(backend, 'beaconsByGeohash', {}, startAt(first), endAt(last));
      const unconfirmed = new Map<string, BeaconChange>();
      return onSnapshot(beacons, withMetadata, {
        next(snapshot) {
          for (const { type, doc: beacon } of snapshot.docChanges()) {
            const time = beacon.get('updatedAt') as Timestamp;
            const updatedAt = type === 'removed' ? null : time.toMillis();
            unconfirmed.set(beacon.id, { liveId: beacon.id, updatedAt });
          }
          if (snapshot.metadata.fromCache) return;
          onChanges([...unconfirmed.values()]);
          unconfirmed.clear();
        },
        error: onFailure,
      });
    },
    get: (liveId) =>
      request(() => getDoc(document('livePositions', liveId))).then(
        (position) => toSighting(position.data()),
        (error: unknown) => (failureOf(error) === 'denied' ? null : Promise.reject(error)),
      ),
    watch: (liveId, listener) =>
      onSnapshot(doc(backend.listenDb, 'livePositions', liveId), withMetadata, {
        next(position) {
          if (!position.metadata.fromCache) listener(toSighting(position.data()));
        },
        error: () => listener(null),
      }),
  };
}
