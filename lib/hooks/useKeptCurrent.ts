import { useIsRestoring, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useLiveChats } from './useChats';
import { useFeedArrivals } from './useFeedArrivals';
import { useRideArrivals } from './useRideArrivals';
import { useLiveTies } from './useTies';

/** Keeps the cache in step with the server. Its answers to the outbox go straight in, at no read. */
export function useKeptCurrent(): void {
  const client = useQueryClient();
  const restoring = useIsRestoring();

  // Parcels may have arrived while no screen was there to hear of it.
  useEffect(() => {
    if (restoring) return;
    void client.invalidateQueries(
      { predicate: (query) => query.meta?.own === true },
      { cancelRefetch: false },
    );
  }, [client, restoring]);

  useRideArrivals();
  useFeedArrivals();
  useLiveTies();
  useLiveChats();
}
