import {
  type QueryClient,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';
import { useStore } from 'zustand';

import type { CheckedInput } from '@/domain/callables';
import { type Scooter, scootersInUse } from '@/domain/garage/scooter';
import { useSession } from '@/providers/contexts';

import { afterReadsToo } from './cachedPages';
import { useFormUpload } from './useMedia';
import { useRequest } from './useRequest';
import { useOwnRider } from './useRiders';

export const garageKeys = { of: (riderId: string) => ['garage', riderId] as const };

/** Null takes the scooter away. */
function settleScooter(client: QueryClient, riderId: string, id: string, scooter: Scooter | null) {
  const key = garageKeys.of(riderId);
  afterReadsToo(client, key, () =>
    client.setQueryData<readonly Scooter[]>(key, (before) =>
      before
        ?.filter((other) => other.id !== id)
        .concat(scooter ?? [])
        .sort((a, b) => a.createdAt - b.createdAt),
    ),
  );
}

export function useGarage(riderId: string): UseQueryResult<readonly Scooter[]> {
  const session = useSession();
  return useQuery({
    queryKey: garageKeys.of(riderId),
    queryFn: () => session.api.garage.scootersOf(riderId),
    meta: { own: riderId === session.riderId },
  });
}

export function useSaveScooter(): {
  saving: UseMutationResult<void, Error, CheckedInput<'saveScooter'>>;
  /** How much of the new photos has gone, from 0 to 1. Null while none are on their way. */
  uploaded: number | null;
} {
  const { api, riderId } = useSession();
  const client = useQueryClient();
  const [uploaded, setUploaded] = useState<number | null>(null);
  const upload = useFormUpload(setUploaded);

  const saving = useMutation({
    async mutationFn(written: CheckedInput<'saveScooter'>) {
      const photos = await upload(written.photos);
      const { scooter } = await api.garage.saveScooter({ ...written, photos });
      settleScooter(client, riderId, scooter.id, scooter);
    },
    onSettled: () => setUploaded(null),
  });
  return { saving, uploaded };
}

export function useDeleteScooter(): UseMutationResult<null, Error, { id: string }> {
  const { api, riderId } = useSession();
  const client = useQueryClient();
  return useRequest(api.garage.deleteScooter, (_, { id }) =>
    settleScooter(client, riderId, id, null),
  );
}

export interface ScooterChoice {
  readonly scooters: readonly Scooter[];
  readonly chosenId: string | null;
  choose(id: string | null): void;
}

/** The scooter that a ride will name: the last one chosen while it is in use, or else the first. */
export function useScooterChoice(): ScooterChoice {
  const { riderId, scooterChoice } = useSession();
  const last = useStore(scooterChoice).id;
  const garage = useGarage(riderId).data;
  const rider = useOwnRider().data;
  const choose = (id: string | null): void => scooterChoice.setState({ id });
  // Offline, the garage may be out of the cache. The server passes over a scooter that has gone.
  if (!garage || !rider) return { scooters: [], chosenId: last ?? null, choose };

  const scooters = scootersInUse(garage, rider);
  const usual = scooters.find(({ id }) => id === last) ?? scooters[0];
  return { scooters, chosenId: last === null ? null : (usual?.id ?? null), choose };
}
