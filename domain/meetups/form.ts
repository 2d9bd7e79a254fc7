import { z } from 'zod';

import { plainDigits } from '../digits';
import { placeSchema } from '../geo/district';
import type { LatLng } from '../geo/point';
import { isInAnyArea, type PrivateArea } from '../privacy/privateArea';
import { MEETUP_LIMITS, meetupPlanSchema } from './meetup';

export const capacityOf = (typed: string): number => Number(plainDigits(typed));

export const meetupFormSchema = meetupPlanSchema.omit({ id: true, savedRouteId: true }).extend({
  place: placeSchema.nullable(),
  capacity: z
    .string()
    .refine(
      (typed) => meetupPlanSchema.shape.capacity.safeParse(capacityOf(typed)).success,
      'meetups:problems.capacity',
    ),
});

export const isSamePlace = (place: LatLng, other: LatLng | undefined): boolean =>
  place.lat === other?.lat && place.lng === other.lng;

/** A start that stays as it was may have passed, so that a meetup under way can still be edited. */
export const mayStartAt = (startsAt: number, before: number | undefined, now: number): boolean =>
  startsAt === before || (startsAt > now && startsAt <= now + MEETUP_LIMITS.furthestAheadMs);

/** A meeting point is public and exact. One that stays where it was gives nothing more away. */
export const mayMeetAt = (
  place: LatLng,
  before: LatLng | undefined,
  areas: readonly PrivateArea[],
): boolean => isSamePlace(place, before) || !isInAnyArea(place, areas);
