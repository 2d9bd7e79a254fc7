import { z } from 'zod';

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
  worldSharing: z.enum(['off', 'friends', 'everyone']),
});

export type Preferences = z.infer<typeof preferencesSchema>;

export const PRIVATE_BY_DEFAULT = {
  shareLive: false,
  sharingExplained: false,
  worldSharing: 'off',
} as const satisfies Partial<Preferences>;
