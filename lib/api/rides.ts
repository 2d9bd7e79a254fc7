import { getDocs, limit, startAfter, Timestamp } from 'firebase/firestore/lite';

import type { CallableOutputs } from '@/domain/callables';
import { ownedId } from '@/domain/id';
import { type Cursor, type Page, PAGE_SIZE } from '@/domain/page';
import type { Ride } from '@/domain/ride/ride';
import type { RideUpload } from '@/domain/ride/upload';
import { SECOND_MS } from '@/domain/time';

import { queryToRead } from './buildQuery';
import type { Connection } from './connection';

const UPLOAD_DEADLINE_MS = 70 * SECOND_MS;

export interface RidesApi {
  history(after: Cursor | null): Promise<Page<Ride>>;
  submit(ride: RideUpload): Promise<CallableOutputs['submitRide']>;
  remove(id: string): Promise<CallableOutputs['deleteRide']>;
}

type StoredRide = Omit<Ride, 'startedAt' | 'endedAt'> & Record<'startedAt' | 'endedAt', Timestamp>;

function toRide(stored: StoredRide): Ride {
  const { id, distanceKm, durationS, maxSpeedKmh, line, times, flag } = stored;
  const span = { startedAt: stored.startedAt.toMillis(), endedAt: stored.endedAt.toMillis() };
  return { id, distanceKm, durationS, maxSpeedKmh, line, times, flag, ...span };
}

export function createRidesApi({ backend, riderId, call, request }: Connection): RidesApi {
  return {
    history: (after) =>
      request(async () => {
        const skipped = after ? [startAfter(Timestamp.fromMillis(Number(after[0])), after[1])] : [];
        const kept = { userId: riderId, status: 'finished' };
        const page = queryToRead(backend, 'rideHistory', kept, ...skipped, limit(PAGE_SIZE));
        const rides = (await getDocs(page)).docs.map((ride) => toRide(ride.data() as StoredRide));
        const last = rides[PAGE_SIZE - 1];
        return { rows: rides, next: last ? [last.startedAt, ownedId(riderId, last.id)] : null };
      }),
    submit: (ride) => call('submitRide', ride, UPLOAD_DEADLINE_MS),
    remove: (id) => call('deleteRide', { id }),
  };
}
