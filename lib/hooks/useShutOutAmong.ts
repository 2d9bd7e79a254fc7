import { useQueries } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { SECOND_MS } from '@/domain/time';
import { failureOf } from '@/lib/api/errors';
import { useSession } from '@/providers/contexts';

import { riderQuery } from './useRiders';
import { useTies } from './useTies';

const JUST_READ_MS = 5 * SECOND_MS;
const PATIENCE_MS = 3 * SECOND_MS;

/**
 * `useIsShutOut` for a whole list. Only a denied profile shows that its rider blocks this one, so a
 * `wary` list reads each afresh, and shuts out a rider whom it has never seen until that is done.
 * A `patient` one waits for those whom it has seen too, but not for long.
 */
export function useShutOutAmong(
  riderIds: readonly (string | null | undefined)[],
  { patient = false, wary = patient }: { patient?: boolean; wary?: boolean } = {},
): (riderId: string | null | undefined) => boolean {
  const session = useSession();
  const { blocking } = useTies();
  const [openedAt] = useState(Date.now);
  const [isWaiting, setWaiting] = useState(patient);
  useEffect(() => {
    const timer = setTimeout(() => setWaiting(false), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, []);
  // Even a copy from a moment before the list opened may be older than a block.
  const staleTime = ({ state }: { state: { dataUpdatedAt: number } }): number =>
    state.dataUpdatedAt < openedAt ? 0 : JUST_READ_MS;
  const asked = [...new Set(riderIds)].flatMap((id) =>
    id && id !== session.riderId && !blocking.includes(id) ? id : [],
  );
  const denied = useQueries({
    queries: asked.map((id) => ({
      ...riderQuery(session, id, false),
      ...(wary && { staleTime }),
    })),
    combine: (profiles) =>
      profiles.flatMap(({ error, isLoading, isFetched, isFetching, dataUpdatedAt }, index) => {
        // Asking again clears the last denial until the next one comes.
        const isUnknown = isLoading && (wary || isFetched);
        const isAwaited = isWaiting && isFetching && dataUpdatedAt < openedAt;
        return failureOf(error) === 'denied' || isUnknown || isAwaited ? asked[index] : [];
      }),
  });
  return (id) => Boolean(id && (blocking.includes(id) || denied.includes(id)));
}
