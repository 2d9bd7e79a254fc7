import { doc, endAt, onSnapshot, startAt, type Timestamp } from 'firebase/firestore';
import { getDoc } from 'firebase/firestore/lite';

import type { CallableOutputs } from '@/domain/callables';
import type { GeohashRange } from '@/domain/geo/cover';
import { LIVE_LIMITS } from '@/domain/live/limits';
import type { LivePosition } from '@/domain/live/position';
import { type Sighting, toSighting } from '@/domain/live/sighting';

import { queryToWatch } from './buildQuery';
import type { Connection } from './connection';
import { whenDenied } from './errors';
import { WITH_METADATA } from './reading';

type Shown = CallableOutputs['readPositions']['shown'];

export interface BeaconChange {
  readonly liveId: string;
  /** Null when the beacon has left the range. */
  readonly updatedAt: number | null;
}

export interface BeaconObserver {
  /** Only what the server has confirmed, starting with all beacons in the range. */
  onChanges(changes: BeaconChange[]): void;
  /** The server is out of touch. The listener reconnects by itself, and `onChanges` follows. */
  onUnconfirmed(): void;
  /** Nothing follows. */
  onFailure(): void;
}

export interface PositionObserver {
  /** Null when the position is gone or the viewer may not see it. Expect nothing after that. */
  onSighting(sighting: Sighting | null): void;
  /** Says nothing about the rider. Nothing follows. */
  onFailure(): void;
}

/** Seeing others on the live map. */
export interface SightingsApi {
  watchBeacons(range: GeohashRange, observer: BeaconObserver): () => void;
  /** By live id. Leaves out what is gone and what the viewer may not see. */
  read(liveIds: readonly string[]): Promise<ReadonlyMap<string, Sighting>>;
  watch(liveId: string, observer: PositionObserver): () => void;
}

function fromStored(stored: object | undefined): Sighting | null {
  if (!stored) return null;
  const position = stored as Omit<LivePosition, 'fixAt'> & { updatedAt: Timestamp };
  return toSighting(position, position.updatedAt.toMillis());
}

export function createSightingsApi({ backend, call, document, request }: Connection): SightingsApi {
  const getOne = (liveId: string): Promise<Shown> =>
    request(() => getDoc(document('livePositions', liveId))).then((position) => {
      const sighting = fromStored(position.data());
      return sighting ? [{ liveId, sighting }] : [];
    }, whenDenied([]));

  function askServer(liveIds: readonly string[]): Promise<Shown>[] {
    const size = LIVE_LIMITS.mostReadAtOnce;
    return Array.from({ length: Math.ceil(liveIds.length / size) }, async (_, part) => {
      const some = liveIds.slice(part * size, (part + 1) * size);
      return (await call('readPositions', { liveIds: some })).shown;
    });
  }

  return {
    watchBeacons({ first, last }, { onChanges, onUnconfirmed, onFailure }) {
      const beacons = queryToWatch(backend, 'beaconsByGeohash', {}, startAt(first), endAt(last));
      const unconfirmed = new Map<string, BeaconChange>();
      return onSnapshot(beacons, WITH_METADATA, {
        next(snapshot) {
          for (const { type, doc: beacon } of snapshot.docChanges()) {
            const time = beacon.get('updatedAt') as Timestamp;
            const updatedAt = type === 'removed' ? null : Math.floor(time.toMillis());
            unconfirmed.set(beacon.id, { liveId: beacon.id, updatedAt });
          }
          if (snapshot.metadata.fromCache) return onUnconfirmed();
          onChanges([...unconfirmed.values()]);
          unconfirmed.clear();
        },
        error: onFailure,
      });
    },
    async read(liveIds) {
      const requests =
        liveIds.length <= LIVE_LIMITS.mostGotSingly ? liveIds.map(getOne) : askServer(liveIds);
      const shown = (await Promise.all(requests)).flat();
      return new Map(shown.map(({ liveId, sighting }) => [liveId, sighting]));
    },
    watch: (liveId, { onSighting, onFailure }) =>
      onSnapshot(doc(backend.listenDb, 'livePositions', liveId), WITH_METADATA, {
        next(position) {
          if (!position.metadata.fromCache) onSighting(fromStored(position.data()));
        },
        error: ({ code }) => (code === 'permission-denied' ? onSighting(null) : onFailure()),
      }),
  };
}
