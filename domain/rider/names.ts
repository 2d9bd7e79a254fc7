import { z } from 'zod';

import { filled, lineOf } from '../text';

export const NAME_LIMITS = {
  shortestHandle: 3,
  longestHandle: 20,
  longestDisplayName: 40,
  longestBio: 200,
} as const;

const handleOfAtLeast = (shortest: number) =>
  z
    .string()
    .max(200, 'handleLength')
    .transform((typed) => typed.normalize('NFKC').trim().replace(/^@/, '').toLowerCase())
    .pipe(
      z
        .string()
        .regex(/^[a-z0-9_]*$/, 'handleCharacters')
        .min(shortest, 'handleLength')
        .max(NAME_LIMITS.longestHandle, 'handleLength'),
    );

/** The messages of these schemas are keys under `problems` in the common texts. */
export const handleSchema = handleOfAtLeast(NAME_LIMITS.shortestHandle);
export const handlePrefixSchema = handleOfAtLeast(1);

export const displayNameSchema = filled(
  lineOf(NAME_LIMITS.longestDisplayName, 'nameLength'),
  'nameMissing',
);
