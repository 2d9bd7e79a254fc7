import { z } from 'zod';

import { plainDigits } from '../digits';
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

export const codeSchema = z
  .string()
  .max(64, 'codeInvalid')
  .transform((typed) => plainDigits(typed.normalize('NFKC')).replace(/[\s\p{Cf}-]/gu, ''))
  .pipe(z.string().regex(new RegExp(`^\\d{${SIGN_IN_LIMITS.codeDigits}}$`), 'codeInvalid'));
