import { z } from 'zod';

import type { City } from '../cities/city';
import { type Media, photoSchema } from '../media/media';
import { proseOf } from '../text';
import type { Badge } from './badges';
import { displayNameSchema, handleSchema, NAME_LIMITS } from './names';
import { preferencesSchema } from './preferences';

export type RiderStatus = 'active' | 'hidden' | 'deleted';

/** Counting this many costs one read. */
export const MOST_COUNTED_FOLLOWERS = 1000;

/** `users/{uid}`: the public profile. */
export interface Rider {
  readonly id: string;
  readonly handle: string;
  readonly displayName: string;
  readonly avatar?: Media | null;
  readonly bio?: string;
  /** A copy of the list's entry, so that a profile outlives changes to the list. */
  readonly homeCity: City;
  readonly rankLevel: number;
  readonly totalKm: number;
  /** Rides that count toward `totalKm`. */
  readonly rideCount: number;
  readonly badges?: readonly Badge[];
  readonly isSubscriber: boolean;
  readonly status: RiderStatus;
}

export const newRiderSchema = z.strictObject({
  handle: handleSchema,
  displayName: displayNameSchema,
  homeCityId: z.int('cityMissing').positive('cityMissing'),
  lang: preferencesSchema.shape.lang,
  units: preferencesSchema.shape.units,
  acceptsTerms: z.boolean().refine(Boolean, 'termsNotAccepted'),
});

export const profileSchema = newRiderSchema
  .pick({ displayName: true, homeCityId: true })
  .extend({ bio: proseOf(NAME_LIMITS.longestBio), avatar: photoSchema.nullable() });

export const profileChangeSchema = profileSchema.partial();

/** What a rider can edit. */
export type Profile = z.output<typeof profileSchema>;

export function profileOf({ displayName, homeCity, bio = '', avatar = null }: Rider): Profile {
  return { displayName, homeCityId: homeCity.id, bio, avatar };
}

/** Only the fields that differ, so that a change sent late undoes no other phone's. */
export function changesTo(before: Profile, after: Profile): Partial<Profile> {
  const { displayName, homeCityId, bio, avatar } = after;
  return {
    ...(displayName !== before.displayName && { displayName }),
    ...(homeCityId !== before.homeCityId && { homeCityId }),
    ...(bio !== before.bio && { bio }),
    ...(avatar?.url !== before.avatar?.url && { avatar }),
  };
}
