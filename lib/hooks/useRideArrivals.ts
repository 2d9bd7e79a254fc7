import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { isKept } from '@/domain/ride/ride';
import type { Rider } from '@/domain/rider/rider';
import { useSession } from '@/providers/contexts';

import { afterReadsToo, placeRow } from './usePages';
import { riderKeys } from './useRiders';
import { rideKeys } from './useRides';

export function useRideArrivals(): void {
  const { outbox, riderId } = useSession();
  const client = useQueryClient();

  useEffect(() => {
    const profile = riderKeys.profile(riderId);
    const changeProfile = (change: Partial<Rider>): void =>
      afterReadsToo(client, profile, () =>
        client.setQueryData<Rider>(profile, (before) => before && { ...before, ...change }),
      );

    return outbox.onArrival({
      ride({ ride }, { outcome, totals, ...judged }) {
        placeRow(
          client,
          rideKeys.history(),
          ride.id,
          isKept(outcome) ? { ...ride, ...judged } : null,
        );
        changeProfile(totals);
      },
      rideRemoval({ id }, { totals }) {
        placeRow(client, rideKeys.history(), id, null);
        changeProfile(totals);
      },
      profile: (_, { rider }) => changeProfile(rider),
    });
  }, [client, outbox, riderId]);
}
