import { z } from 'zod';

export const NAME_LIMITS = {
  shortestHandle: 3,
  longestHandle: 20,
  longestDisplayName: 40,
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

// Direction overrides would let a name reorder the text around it.
const CONTROLS = /[\p{Cc}\u202a-\u202e\u2066-\u2069]/gu;
// Unicode counts these as letters or symbols, but they draw nothing. Half an emoji can't be stored.
const BLANKS = /[\u115f\u1160\u2800\u3164\uffa0\p{Cs}]/gu;
const SOMETHING_VISIBLE = /[\p{L}\p{N}\p{S}\p{P}]/u;

export const displayNameSchema = z
  .string()
  .max(1000, 'nameLength')
  .transform((typed) =>
    typed.normalize('NFC').replace(CONTROLS, ' ').replace(BLANKS, ' ').replace(/\s+/g, ' ').trim(),
  )
  .pipe(
    z
      .string()
      .regex(SOMETHING_VISIBLE, 'nameMissing')
      .refine((name) => name.length <= NAME_LIMITS.longestDisplayName, 'nameLength'),
  );
