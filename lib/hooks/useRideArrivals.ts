import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { isKept } from '@/domain/ride/ride';
import type { Rider } from '@/domain/rider/rider';
import { useSession } from '@/providers/contexts';

import { afterReadsToo, placeRow } from './cachedPages';
import { followKeys } from './useFollows';
import { garageKeys } from './useGarage';
import { rankingKeys } from './useRanking';
import { riderKeys } from './useRiders';
import { rideKeys } from './useRides';

export function useRideArrivals(): void {
  const { inbox, outbox, riderId } = useSession();
  const client = useQueryClient();

  useEffect(() => {
    const profile = riderKeys.profile(riderId);
    function changeProfile(change: Partial<Rider>): void {
      afterReadsToo(client, profile, () =>
        client.setQueryData<Rider>(profile, (before) => before && { ...before, ...change }),
      );
      // Tables and odometers follow from the rider's km, name and city.
      for (const queryKey of [rankingKeys.root, garageKeys.of(riderId)])
        void client.invalidateQueries({ queryKey });
    }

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

  // No reply tells of a badge or a follower, but a notification does.
  useEffect(() => {
    const outdatedBy = { badge: riderKeys.profile(riderId), follow: followKeys.count() };
    return inbox.unread.subscribe((now, before) => {
      const news = now.filter(({ id }) => !before.some((known) => known.id === id));
      for (const [kind, queryKey] of Object.entries(outdatedBy)) {
        if (news.some((one) => one.kind === kind)) void client.invalidateQueries({ queryKey });
      }
    });
  }, [client, inbox, riderId]);
}
