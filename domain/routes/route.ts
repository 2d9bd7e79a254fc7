import { z } from 'zod';

import { districtOf } from '../geo/district';
import type { LatLng } from '../geo/point';
import { decodePath } from '../geo/polyline';
import { idSchema } from '../id';
import { filled, lineOf } from '../text';
import type { Track } from './track';

export const ROUTE_LIMITS = { longestRouteName: 60, nearbyM: 30_000 } as const;

export const ROUTE_VISIBILITIES = ['private', 'public'] as const;

export const routeNameSchema = filled(lineOf(ROUTE_LIMITS.longestRouteName));

/** Where the server finds a line: in the caller's ride or saved route, or in what they may read. */
export const trackSourceSchema = z.strictObject({
  kind: z.enum(['ride', 'route', 'post', 'sharedRoute']),
  id: idSchema,
});
export type TrackSource = z.output<typeof trackSourceSchema>;

/** `routes/{userId}_{id}`: a route that a rider has saved, which only they can read. */
export interface Route {
  readonly id: string;
  readonly userId: string;
  /** Who rode it. */
  readonly authorId: string;
  readonly name: string;
  readonly city: string;
  readonly track: Track;
  readonly visibility: (typeof ROUTE_VISIBILITIES)[number];
  /** The shared route that others find, while this one is public. */
  readonly sharedId?: string | null;
  /** The one that it last had, which a moderator may have hidden. */
  readonly formerSharedId?: string;
  /** A copy of a meetup's route keeps the end at the meeting point for as long as that does. */
  readonly openAround?: LatLng | null;
  /** False for a line that its author showed only to some riders. */
  readonly shareable: boolean;
  readonly createdAt: number;
}

/** `sharedRoutes/{id}`: what others get of a route. Whoever has the id can read it. */
export interface SharedRoute extends Pick<
  Route,
  'id' | 'userId' | 'authorId' | 'name' | 'city' | 'createdAt'
> {
  readonly track: Track;
  /** The district of its visible start, if the route is public. */
  readonly geohash: string | null;
  /** A meeting point at which the line may end in sight, until its meetup is over. */
  readonly openAround: LatLng | null;
  readonly hidden: boolean;
}

/** A public copy would list the route twice, under a name that its author didn't choose. */
export const mayBePublic = ({ userId, authorId }: Route): boolean => userId === authorId;

/** Saving the same line twice gives one route. */
export const routeIdFor = ({ id }: TrackSource): string => id;

export const startOf = ({ line }: Track): LatLng | undefined => decodePath(line[0] ?? '')[0];

export function startCellOf(track: Track): string | null {
  const start = startOf(track);
  return start ? districtOf(start) : null;
}
