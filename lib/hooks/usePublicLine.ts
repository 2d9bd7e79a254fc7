import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { Route } from '@/domain/routes/route';
import type { Track } from '@/domain/routes/track';
import { useSession } from '@/providers/contexts';

import { useSharedRoute } from './useRoutes';
import { useSharedTrack } from './useSecrets';

export interface PublicLine {
  /** Null until it is known. */
  readonly track: Track | null;
  /** A moderator has taken the route out of sight. */
  readonly isHidden: boolean;
  readonly query: Record<'isError' | 'isFetching' | 'isPaused', boolean> & { refetch(): unknown };
  /** The server lacks an area or circle that cuts `track`, so it would show something else. */
  readonly awaitsSecrets: boolean;
}

/** What others get of a public route, or would get of a private one. */
export function usePublicLine({ track, sharedId = null }: Route, wanted: boolean): PublicLine {
  const { hiddenEnds, outbox } = useSession();
  const published = useSharedRoute(sharedId, { fresh: true });
  const {
    mutate: cover,
    isSuccess,
    isError,
  } = useMutation({ mutationFn: (whole: Track) => hiddenEnds.cover(whole) });
  useEffect(() => {
    if (wanted && !sharedId) cover(track);
  }, [cover, sharedId, track, wanted]);

  const covered = isSuccess ? track : undefined;
  const covering = { isError, isFetching: false, isPaused: false, refetch: () => cover(track) };
  return {
    track: useSharedTrack(sharedId ? published.data?.track : covered),
    isHidden: published.data === null,
    query: sharedId ? published : covering,
    awaitsSecrets: useStore(outbox.parcels, (parcels) =>
      parcels.some(({ kind }) => kind === 'area' || kind === 'hiddenEnds'),
    ),
  };
}
