import { z } from 'zod';

import { idSchema } from '../id';
import { AUDIENCES } from '../live/position';

// prettier-ignore
export const LANGUAGES = [
  'en', 'es', 'fr', 'de', 'it', 'pt', 'nl', 'pl', 'cs', 'ro', 'sv',
  'el', 'tr', 'ru', 'uk', 'ar', 'he', 'hi', 'ja', 'ko', 'zh',
] as const;
export type Language = (typeof LANGUAGES)[number];

export const UNITS = ['km', 'mi'] as const;
export type Units = (typeof UNITS)[number];

/** `preferences/{uid}`: what a rider has chosen, which nobody else can read. */
export const preferencesSchema = z.object({
  lang: z.enum(LANGUAGES),
  units: z.enum(UNITS),
  shareLive: z.boolean(),
  /** The rider has been told who will see them, and has chosen where to be hidden. */
  sharingExplained: z.boolean(),
  /** `id` names the clan or meetup, and is null for the others. */
  audience: z.object({ kind: z.enum(AUDIENCES), id: idSchema.nullable() }),
  /** Which rides `shareLive` holds for: `all`, the `next` to start, or the one with this id. */
  sharedRides: idSchema,
  worldSharing: z.enum(['off', 'friends', 'everyone']),
});

export type Preferences = z.infer<typeof preferencesSchema>;

export const PRIVATE_BY_DEFAULT = {
  shareLive: false,
  sharingExplained: false,
  audience: { kind: 'everyone', id: null },
  sharedRides: 'all',
  worldSharing: 'off',
} as const satisfies Partial<Preferences>;
