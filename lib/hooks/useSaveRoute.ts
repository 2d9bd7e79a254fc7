import { perksOf } from '@/domain/rider/perks';
import { type Route, routeIdFor, type TrackSource } from '@/domain/routes/route';
import { SUBJECT } from '@/lib/services/outbox/parcel';
import { useServices, useSession } from '@/providers/contexts';

import { useAttempt } from './useAttempt';
import { useOwnRider } from './useRiders';
import { useSavedRoutes } from './useRoutes';
import { useSend, useUnsent } from './useUnsent';

/** Goes by the routes that are loaded. The server has the last word. */
export function useIsReadOnly(id: string): boolean {
  const rider = useOwnRider().data;
  const older = [...useSavedRoutes().rows].reverse().findIndex((route) => route.id === id);
  return rider !== undefined && older >= perksOf(rider).mostRoutes;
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

/** A later save must not replace the removal, or a public route would stay public. */
export function useRemoveRoute(id: string): () => Promise<boolean> {
  const { outbox } = useSession();
  const [attempt, send] = [useAttempt(), useSend()];
  const [unsent] = useUnsent('route', ({ content }) => content.route.id === id);
  return async () =>
    (await send(`${SUBJECT.route(id)}/removal`, 'routeRemoval', { id })) &&
    (!unsent || attempt(outbox.discard(unsent)));
}
