import { useMutation, type UseMutationResult, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { useStore } from 'zustand';

import { GROUP_LIMITS, opensAt } from '@/domain/groupRide/limits';
import { type SignalKind, SIGNALS, type Summary } from '@/domain/groupRide/summary';
import { isOver, type Meetup, statusAt } from '@/domain/meetups/meetup';
import { useSession } from '@/providers/contexts';

/** The meetup that the rider is riding with. */
export function useGroupMeetupId(): string | null {
  return useStore(useSession().groupRide.joined, ({ meetupId }) => meetupId);
}

export function useGroupSummary(): Summary | null {
  return useStore(useSession().groupRide.heard, ({ summary }) => summary);
}

/** By the server's clock. Until that is known, by the status that the server stored. */
export function useGroupRidePhase(meetup: Meetup): 'early' | 'open' | 'over' {
  const { serverClock } = useSession();
  const { data: now } = useQuery({
    queryKey: ['serverTime'],
    queryFn: () => serverClock.sync().then(serverClock.now),
    refetchInterval: GROUP_LIMITS.askEveryMs,
    staleTime: 0,
    gcTime: 0,
  });
  const status = now === undefined ? meetup.status : statusAt(meetup, now);
  if (isOver(status)) return 'over';
  return status === 'ongoing' || (now ?? 0) >= opensAt(meetup) ? 'open' : 'early';
}

/** The most pressing signal among these riders. */
export function useSignalOf(riderIds: readonly string[]): SignalKind | null {
  return useStore(useSession().groupRide.heard, ({ summary }) => {
    const sent = summary?.riders.filter(
      ({ riderId, signal }) => signal && riderIds.includes(riderId),
    );
    return (
      SIGNALS.filter((kind) => sent?.some(({ signal }) => signal?.kind === kind)).at(-1) ?? null
    );
  });
}

/** Whether the rider is on a group ride that none of these belong to. */
export function useAreBystanders(riderIds: readonly string[]): boolean {
  return useStore(
    useSession().groupRide.heard,
    ({ summary }) => summary?.riders.every(({ riderId }) => !riderIds.includes(riderId)) ?? false,
  );
}

export function useSendSignal(): UseMutationResult<void, Error, SignalKind | null> {
  const { t } = useTranslation('groupRide');
  const { groupRide } = useSession();
  return useMutation({
    mutationFn: (kind) => groupRide.signal(kind),
    networkMode: 'always',
    onError: () => void toast.error(t('signalFailed')),
  });
}
