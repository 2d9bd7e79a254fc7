import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useStore } from 'zustand';

import type { Ride } from '@/domain/ride/ride';
import type { RideCursor, RidePage } from '@/lib/api/rides';
import { ofKind, rideSubject } from '@/lib/services/outbox/parcel';
import { useSession } from '@/providers/contexts';

import { useAttempt } from './useAttempt';

export const rideKeys = {
  root: ['rides'] as const,
  history: () => [...rideKeys.root, 'history'] as const,
};

export interface PastRide extends Ride {
  readonly unsent?: boolean;
}

interface RideHistory {
  readonly query: UseInfiniteQueryResult<InfiniteData<RidePage>>;
  /** Newest first, with the outbox's additions and removals already made. */
  readonly rides: readonly PastRide[];
}

export function useRideHistory(): RideHistory {
  const { api, outbox } = useSession();
  const parcels = useStore(outbox.parcels);
  const query = useInfiniteQuery({
    queryKey: rideKeys.history(),
    queryFn: ({ pageParam }) => api.rides.history(pageParam),
    initialPageParam: null as RideCursor | null,
    getNextPageParam: (page) => page.next,
    meta: { own: true },
  });

  const stored = query.data?.pages.flatMap((page) => page.rides) ?? [];
  const unsent = ofKind(parcels, 'ride').map(({ content }) => ({ ...content.ride, unsent: true }));
  const byId = new Map<string, PastRide>([...unsent, ...stored].map((ride) => [ride.id, ride]));
  for (const { content } of ofKind(parcels, 'rideRemoval')) byId.delete(content.id);
  return { query, rides: [...byId.values()].sort((a, b) => b.startedAt - a.startedAt) };
}

export function useDeleteRide(): (id: string) => Promise<boolean> {
  const { outbox } = useSession();
  const attempt = useAttempt();
  // The server is told even about an unsent ride, whose upload may only have lost its reply.
  return (id) => attempt(outbox.post(rideSubject(id), 'rideRemoval', { id }));
}
