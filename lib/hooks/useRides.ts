import type { Ride } from '@/domain/ride/ride';
import { SUBJECT } from '@/lib/services/outbox/parcel';
import { useSession } from '@/providers/contexts';

import { type Paged, usePages } from './usePages';
import { useSend, useUnsent } from './useUnsent';

export const rideKeys = {
  root: ['rides'] as const,
  history: () => [...rideKeys.root, 'history'] as const,
};

export interface PastRide extends Ride {
  readonly unsent?: boolean;
}

/** Newest first, with the outbox's additions and removals already made. */
export function useRideHistory(): Paged<PastRide> {
  const stored = usePages(rideKeys.history(), useSession().api.rides.history, { own: true });
  const unsent = useUnsent('ride').map(({ content }) => ({ ...content.ride, unsent: true }));
  const removed = useUnsent('rideRemoval');
  const byId = new Map<string, PastRide>(
    [...unsent, ...stored.rows].map((ride) => [ride.id, ride]),
  );
  for (const { content } of removed) byId.delete(content.id);
  return { ...stored, rows: [...byId.values()].sort((a, b) => b.startedAt - a.startedAt) };
}

export function useDeleteRide(): (id: string) => Promise<boolean> {
  const send = useSend();
  // The server is told even about an unsent ride, whose upload may only have lost its reply.
  return (id) => send(SUBJECT.ride(id), 'rideRemoval', { id });
}
