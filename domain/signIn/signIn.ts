import { z } from 'zod';

import { MINUTE_MS, SECOND_MS } from '../time';

export const SIGN_IN_LIMITS = {
  codeDigits: 6,
  codeLifeMs: 10 * MINUTE_MS,
  triesPerCode: 5,
  /** How long the app waits before it offers another code. */
  resendAfterMs: 30 * SECOND_MS,
} as const;

/** The messages of these schemas are keys under `problems` in the common texts. */
export const emailSchema = z
  .string()
  .max(320, 'emailInvalid')
  .transform((typed) =>
    typed
      .normalize('NFKC')
      .replace(/\p{Cf}/gu, '')
      .trim()
      .toLowerCase(),
  )
  .pipe(z.email('emailInvalid').max(254, 'emailInvalid'));

// Arabic, Persian and Devanagari keypads type their own digits; these are their zeros.
const ZEROS = [0x0660, 0x06f0, 0x0966];

function toAsciiDigit(character: string): string {
  const unit = character.charCodeAt(0);
  const zero = ZEROS.find((first) => unit >= first && unit <= first + 9);
  return zero === undefined ? character : String(unit - zero);
}

export const codeSchema = z
  .string()
  .max(64, 'codeInvalid')
  .transform((typed) =>
    typed
      .normalize('NFKC')
      .replace(/[\s\p{Cf}-]/gu, '')
      .replace(/\D/g, toAsciiDigit),
  )
  .pipe(z.string().regex(new RegExp(`^\\d{${SIGN_IN_LIMITS.codeDigits}}$`), 'codeInvalid'));
