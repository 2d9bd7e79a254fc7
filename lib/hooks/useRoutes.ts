import {
  type QueryClient,
  skipToken,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { CallableInput } from '@/domain/callables';
import type { Cursor, Page } from '@/domain/page';
import type { Route, SharedRoute } from '@/domain/routes/route';
import { useSession } from '@/providers/contexts';

import { findRow, placeRow, restartPages } from './cachedPages';
import { type Paged, usePages } from './usePages';
import { usePrefetchRiders } from './useRiders';
import { useTies } from './useTies';
import { useUnsent } from './useUnsent';
import { useVicinity } from './useVicinity';

const routeKeys = {
  root: ['routes'] as const,
  saved: () => [...routeKeys.root, 'saved'] as const,
  own: (id: string) => [...routeKeys.root, 'own', id] as const,
  nearby: () => [...routeKeys.root, 'nearby'] as const,
  shared: (id: string | null) => [...routeKeys.root, 'shared', id] as const,
};

/** Null takes the route away. */
export function settleRoute(client: QueryClient, id: string, route: Route | null): void {
  placeRow(client, routeKeys.saved(), id, route);
  client.setQueryData(routeKeys.own(id), route);
  if (!route) void restartPages(client, routeKeys.nearby());
}

/** Newest first, with the outbox's additions and removals already made. */
export function useSavedRoutes(options?: { enabled?: boolean; staleTime?: number }): Paged<Route> {
  const stored = usePages(routeKeys.saved(), useSession().api.routes.saved, {
    own: true,
    ...options,
  });
  const unsent = useUnsent('route', ({ failure }) => !failure).map(({ content }) => content.route);
  const removed = useUnsent('routeRemoval').map(({ content }) => content.id);
  const kept = stored.rows.filter(({ id }) => !removed.includes(id));
  const byId = new Map([...unsent, ...kept].map((route) => [route.id, route]));
  return { ...stored, rows: [...byId.values()].sort((a, b) => b.createdAt - a.createdAt) };
}

/** `route` is null where the rider has saved none under this id. */
export function useSavedRoute(id: string): {
  query: UseQueryResult;
  route: Route | null | undefined;
} {
  const { api } = useSession();
  const client = useQueryClient();
  const query = useQuery({
    queryKey: routeKeys.own(id),
    queryFn: () => api.routes.own(id),
    initialData: () => findRow<Route>(client, routeKeys.saved(), id),
    staleTime: 0,
  });
  const [unsent] = useUnsent(
    'route',
    ({ content, failure }) => content.route.id === id && !failure,
  );
  const [removed] = useUnsent('routeRemoval', ({ content }) => content.id === id);
  return { query, route: unsent?.content.route ?? (removed ? null : query.data) };
}

export function useSharedRoute(
  id: string | null,
  { fresh = false }: { fresh?: boolean } = {},
): UseQueryResult<SharedRoute | null> {
  const { api } = useSession();
  return useQuery({
    queryKey: routeKeys.shared(id),
    queryFn: id === null ? skipToken : () => api.routes.shared(id),
    ...(fresh && { staleTime: 0 }),
  });
}

/** Public routes that start near the rider, newest first. */
export function useNearbyRoutes(): Paged<SharedRoute> {
  const { api } = useSession();
  const near = useVicinity();
  const { blocking } = useTies();
  const prefetch = usePrefetchRiders();

  async function read(after: Cursor | null): Promise<Page<SharedRoute>> {
    const page = near ? await api.routes.findRoutes({ near, after }) : { rows: [], next: null };
    await prefetch(page.rows.map(({ authorId }) => authorId));
    return page;
  }
  const paged = usePages([...routeKeys.nearby(), near], read, { enabled: near !== null });
  return { ...paged, rows: paged.rows.filter(({ userId }) => !blocking.includes(userId)) };
}

/** Not through the outbox: a rider must know whether a route is public now. */
export function useChangeRoute(): (change: CallableInput<'changeRoute'>) => Promise<Route> {
  const { api } = useSession();
  const client = useQueryClient();
  return async (change) => {
    const { route } = await api.routes.changeRoute(change);
    settleRoute(client, route.id, route);
    void restartPages(client, routeKeys.nearby());
    return route;
  };
}
