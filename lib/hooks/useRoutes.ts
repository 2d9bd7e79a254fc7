import {
  type QueryClient,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Page } from '@/domain/page';
import { perksOf } from '@/domain/rider/perks';
import { type Route, routeIdFor, type SharedRoute, type TrackSource } from '@/domain/routes/route';
import { SUBJECT } from '@/lib/services/outbox/parcel';
import { useServices, useSession } from '@/providers/contexts';

import { type Paged, placeRow, usePages } from './usePages';
import { useOwnRider } from './useRiders';
import { useSend, useUnsent } from './useUnsent';

export const routeKeys = {
  root: ['routes'] as const,
  saved: () => [...routeKeys.root, 'saved'] as const,
  own: (id: string) => [...routeKeys.root, 'own', id] as const,
  shared: (id: string) => [...routeKeys.root, 'shared', id] as const,
};

/** Null takes the route away. */
export function settleRoute(client: QueryClient, id: string, route: Route | null): void {
  placeRow(client, routeKeys.saved(), id, route);
  client.setQueryData(routeKeys.own(id), route);
}

/** Newest first, with the outbox's additions and removals already made. */
export function useSavedRoutes(): Paged<Route> {
  const stored = usePages(routeKeys.saved(), useSession().api.routes.saved, { own: true });
  const unsent = useUnsent('route', ({ failure }) => !failure).map(({ content }) => content.route);
  const removed = useUnsent('routeRemoval');
  const byId = new Map([...unsent, ...stored.rows].map((route) => [route.id, route]));
  for (const { content } of removed) byId.delete(content.id);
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
    initialData: () =>
      client
        .getQueryData<{ pages: Page<Route>[] }>(routeKeys.saved())
        ?.pages.flatMap((page) => page.rows)
        .find((route) => route.id === id),
    staleTime: 0,
  });
  const [unsent] = useUnsent(
    'route',
    ({ content, failure }) => content.route.id === id && !failure,
  );
  const [removed] = useUnsent('routeRemoval', ({ content }) => content.id === id);
  return { query, route: removed ? null : (unsent?.content.route ?? query.data) };
}

export function useSharedRoute(id: string): UseQueryResult<SharedRoute | null> {
  const { api } = useSession();
  return useQuery({ queryKey: routeKeys.shared(id), queryFn: () => api.routes.shared(id) });
}

/** Until the rider's profile has loaded, the limit is left to the server. */
export function useRouteAllowance(): { saved: number; most: number } {
  const rider = useOwnRider().data;
  return {
    saved: useSavedRoutes().rows.length,
    most: rider ? perksOf(rider).mostRoutes : Infinity,
  };
}

type ToSave = Pick<Route, 'name' | 'track' | 'authorId'>;

/** The server holds the limit. The phone checks it too, to say so at once. */
export function useSaveRoute(): {
  isFull: boolean;
  save(from: TrackSource, route: ToSave): Promise<boolean>;
} {
  const { clock } = useServices();
  const { riderId: userId } = useSession();
  const send = useSend();
  const { saved, most } = useRouteAllowance();
  return {
    isFull: saved >= most,
    save(from, toSave) {
      const id = routeIdFor(from);
      const known = {
        id,
        userId,
        city: '',
        shareable: toSave.authorId === userId,
        createdAt: clock.now(),
      };
      return send(SUBJECT.route(id), 'route', {
        from,
        route: { ...toSave, ...known, visibility: 'private' },
      });
    },
  };
}
