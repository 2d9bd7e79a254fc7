import { useQueries, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import type { City } from '@/domain/cities/city';
import { HOUR_MS } from '@/domain/time';
import { estimatedSpans, type Spans, unpackBoundary } from '@/domain/world/boundary';
import type { Overview, World } from '@/domain/world/overview';
import { type Tile, unpackCells, type VisitedCell } from '@/domain/world/tiles';
import { useSession } from '@/providers/contexts';

import { useIsOnScreen } from './useIsOnScreen';

const worldKeys = {
  root: ['world'] as const,
  own: () => [...worldKeys.root, 'own'] as const,
  shared: (riderId: string) => [...worldKeys.root, 'shared', riderId] as const,
  tiles: (riderId: string) => [...worldKeys.root, 'tiles', riderId] as const,
  boundary: (cityId?: number) => [...worldKeys.root, 'boundary', cityId] as const,
};

/** Cells are written a moment after their ride arrives, so it listens while it is on screen. */
export function useOwnWorld(): UseQueryResult<World> {
  const { api } = useSession();
  const client = useQueryClient();
  const onScreen = useIsOnScreen();
  useEffect(() => {
    if (!onScreen) return;
    return api.world.watchOwn(async (world) => {
      if (!world) return;
      await client.cancelQueries({ queryKey: worldKeys.own() });
      client.setQueryData(worldKeys.own(), world);
    });
  }, [api, client, onScreen]);
  return useQuery({
    queryKey: worldKeys.own(),
    queryFn: () => api.world.own(),
    meta: { own: true },
  });
}

/** What another rider shows this one. It is read each time, since they may have hidden more. */
export function useSharedWorld(riderId: string): UseQueryResult<Overview> {
  const session = useSession();
  return useQuery({
    queryKey: worldKeys.shared(riderId),
    queryFn: () => session.api.world.sharedBy(riderId),
    enabled: riderId !== session.riderId,
    staleTime: 0,
  });
}

export interface TileCells {
  /** Those of the tiles that have been read so far. */
  readonly cells: readonly VisitedCell[];
  readonly isComplete: boolean;
  /** A tile has failed, or waits for a connection. */
  readonly isStuck: boolean;
  retry(): void;
}

const together = (results: UseQueryResult<Tile>[]) => ({
  tiles: results.flatMap(({ data }) => data ?? []),
  isStuck: results.some((one) => !one.data && (one.isPaused || (one.isError && !one.isFetching))),
});

export function useTileCells(riderId: string, entries: Overview): TileCells {
  const { api } = useSession();
  const client = useQueryClient();

  async function read(tile: string): Promise<Tile> {
    const found = await api.world.tile(riderId, tile);
    // Its earlier states would only take up the cache's room.
    client.removeQueries({ queryKey: [...worldKeys.tiles(riderId), tile], type: 'inactive' });
    return found;
  }

  const { tiles, isStuck } = useQueries({
    queries: entries.map(({ tile, stamp }) => ({
      queryKey: [...worldKeys.tiles(riderId), tile, stamp],
      queryFn: () => read(tile),
      staleTime: Infinity,
    })),
    combine: together,
  });
  return {
    cells: useMemo(() => tiles.flatMap(unpackCells), [tiles]),
    isComplete: tiles.length === entries.length,
    isStuck,
    retry: () =>
      void client.refetchQueries({
        queryKey: worldKeys.tiles(riderId),
        type: 'active',
        stale: true,
      }),
  };
}

export interface CityGround {
  readonly city: City;
  readonly spans: Spans;
  readonly isEstimate: boolean;
}

/** Null while it loads. Where the boundary cannot be read, the estimate stands in. */
export function useCityGround(city: City | undefined): CityGround | null {
  const { api } = useSession();
  const { data: boundary, isLoading } = useQuery({
    queryKey: worldKeys.boundary(city?.id),
    queryFn: () => (city ? api.world.boundary(city.id) : null),
    staleTime: HOUR_MS,
  });
  return useMemo(() => {
    if (!city || isLoading) return null;
    const spans = boundary ? unpackBoundary(boundary) : estimatedSpans(city);
    return { city, spans, isEstimate: !boundary };
  }, [boundary, city, isLoading]);
}
