import { z } from 'zod';

export const NAME_LIMITS = {
  shortestHandle: 3,
  longestHandle: 20,
  longestDisplayName: 40,
} as const;

/** The messages of these schemas are keys under `problems` in the common texts. */
export const handleSchema = z
  .string()
  .max(200, 'handleLength')
  .transform((typed) => typed.normalize('NFKC').trim().replace(/^@/, '').toLowerCase())
  .pipe(
    z
      .string()
      .regex(/^[a-z0-9_]*$/, 'handleCharacters')
      .min(NAME_LIMITS.shortestHandle, 'handleLength')
      .max(NAME_LIMITS.longestHandle, 'handleLength'),
  );

// Direction overrides would let a name reorder the text around it.
const CONTROLS = /[\p{Cc}\u202a-\u202e\u2066-\u2069]/gu;
const SOMETHING_VISIBLE = /[\p{L}\p{N}\p{S}\p{P}]/u;

export const displayNameSchema = z
  .string()
  .max(1000, 'nameLength')
  .transform((typed) => typed.normalize('NFC').replace(CONTROLS, ' ').replace(/\s+/g, ' ').trim())
  .pipe(
    z
      .string()
      .regex(SOMETHING_VISIBLE, 'nameMissing')
      .refine((name) => name.length <= NAME_LIMITS.longestDisplayName, 'nameLength'),
  );
