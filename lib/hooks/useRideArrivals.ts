import { type InfiniteData, useIsRestoring, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import type { RiderTotals } from '@/domain/callables';
import { isKept, type Ride } from '@/domain/ride/ride';
import { rankAt } from '@/domain/rider/ranks';
import type { Rider } from '@/domain/rider/rider';
import type { RidePage } from '@/lib/api/rides';
import { useSession } from '@/providers/contexts';

import { riderKeys } from './useRiders';
import { rideKeys } from './useRides';

/** Writes the server's answers to the outbox into the cache, which costs no reads. */
export function useRideArrivals(): void {
  const { t } = useTranslation('profile');
  const { outbox, riderId } = useSession();
  const client = useQueryClient();
  const restoring = useIsRestoring();

  // Rides may have arrived while no screen was there to hear of it.
  useEffect(() => {
    if (restoring) return;
    void client.invalidateQueries(
      { predicate: (query) => query.meta?.own === true },
      { cancelRefetch: false },
    );
  }, [client, restoring]);

  useEffect(() => {
    function settle(id: string, kept: Ride | null, totals: RiderTotals): void {
      const [profile, history] = [riderKeys.profile(riderId), rideKeys.history()];
      const before = client.getQueryData<Rider>(profile);
      if (before && totals.rankLevel > before.rankLevel) {
        toast.success(t('newRank', { rank: t(`ranks.${rankAt(totals.rankLevel).name}`) }));
      }
      client.setQueryData(profile, before && { ...before, ...totals });
      client.setQueryData<InfiniteData<RidePage>>(history, (loaded) => {
        const pages = loaded?.pages.map((page, index) => ({
          ...page,
          rides: page.rides.filter((ride) => ride.id !== id).concat((index === 0 && kept) || []),
        }));
        return loaded && pages && { ...loaded, pages };
      });
      // A read that is under way may have been answered before the change.
      for (const queryKey of [profile, history]) {
        if (client.isFetching({ queryKey }) === 0) continue;
        void client.cancelQueries({ queryKey }).then(() => client.invalidateQueries({ queryKey }));
      }
    }

    return outbox.onArrival({
      ride: ({ ride }, { outcome, totals, ...judged }) =>
        settle(ride.id, isKept(outcome) ? { ...ride, ...judged } : null, totals),
      rideRemoval: ({ id }, { totals }) => settle(id, null, totals),
    });
  }, [client, outbox, riderId, t]);
}
