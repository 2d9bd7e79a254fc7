import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import type { CallableInput } from '@/domain/callables';
import type { LatLng } from '@/domain/geo/point';
import type { Meetup } from '@/domain/meetups/meetup';
import { openAround } from '@/domain/privacy/zones';
import { sharedTrack, type Track } from '@/domain/routes/track';
import { ApiError, request } from '@/lib/api/errors';
import type { Outbox } from '@/lib/services/outbox/outbox';
import { areaFailureIn, type ParcelKind } from '@/lib/services/outbox/parcel';
import { useSession } from '@/providers/contexts';

import { restartPages } from './cachedPages';
import { meetupKeys } from './useMeetups';
import { useSecrets } from './useSecrets';

/** Without these, the server would not find the route, or would cut it unlike the preview. */
const SHAPES_THE_LINE: readonly ParcelKind[] = ['route', 'area', 'hiddenEnds'];

function untilLineIsKnown({ parcels }: Outbox): Promise<void> {
  return new Promise((resolve, reject) => {
    const stop = parcels.subscribe(check);
    function check(): void {
      const unsent = parcels.getState().filter(({ failure }) => !failure);
      if (unsent.some(({ kind }) => SHAPES_THE_LINE.includes(kind))) return;
      stop();
      const failure = areaFailureIn(parcels.getState());
      if (failure) reject(new ApiError(failure === 'unreadable' ? 'denied' : failure));
      else resolve();
    }
    check();
  });
}

export function useSaveMeetup(): UseMutationResult<Meetup, Error, CallableInput<'saveMeetup'>> {
  const { api, areas, outbox } = useSession();
  const client = useQueryClient();
  return useMutation({
    async mutationFn(plan) {
      if (plan.savedRouteId) await request(() => untilLineIsKnown(outbox));
      return (await api.meetups.saveMeetup(plan)).meetup;
    },
    onSuccess(meetup) {
      client.setQueryData(meetupKeys.one(meetup.id), meetup);
      void restartPages(client, meetupKeys.lists());
    },
    // The meeting point may lie in an area that was made on another phone. The form then says so.
    onError: () => void areas.refresh(),
  });
}

/** A route as attendees will get it, and whether the meeting point uncovers an end of it. */
export function useMeetupTrack(
  track: Track,
  place: LatLng | null,
): { shared: Track; uncoversEnd: boolean } {
  const { riderId } = useSession();
  const secrets = useSecrets();
  const shared = sharedTrack(track, riderId, openAround(secrets, place, track.line));
  return {
    shared,
    uncoversEnd: shared.distanceKm > sharedTrack(track, riderId, secrets).distanceKm,
  };
}
