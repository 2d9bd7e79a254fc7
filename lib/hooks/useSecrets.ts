import { useStore } from 'zustand';

import type { Secrets } from '@/domain/privacy/zones';
import { sharedTrack, type Track } from '@/domain/routes/track';
import { useSession } from '@/providers/contexts';

/** All that the rider's lines are cut by before others see them. */
export function useSecrets(): Secrets {
  const { areas, hiddenEnds } = useSession();
  return {
    areas: useStore(areas.state, ({ value }) => value),
    circles: useStore(hiddenEnds.state, ({ value }) => value),
  };
}

/** What others will get of a track whose ends have been covered. */
export function useSharedTrack(track: Track | undefined): Track | null {
  const { riderId } = useSession();
  const secrets = useSecrets();
  return track ? sharedTrack(track, riderId, secrets) : null;
}
