import { z } from 'zod';

// Direction overrides would let a text reorder what stands around it.
const CONTROLS = /[^\P{Cc}\n]|[\u202a-\u202e\u2066-\u2069]/gu;
// Unicode counts these as letters or symbols, but they draw nothing. Half an emoji can't be stored.
const BLANKS = /[\u115f\u1160\u2800\u3164\uffa0\p{Cs}]/gu;
const SOMETHING_VISIBLE = /[\p{L}\p{N}\p{S}\p{P}]/u;
const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;
/** Input this many times over its limit is refused without being tidied. */
const HOPELESS = 25;

type TextSchema = z.ZodType<string, string>;

export function tidyProse(typed: string): string {
  return typed
    .normalize('NFC')
    .replace(/\r\n?|[\u2028\u2029]/g, '\n')
    .replace(CONTROLS, ' ')
    .replace(BLANKS, ' ')
    .split('\n')
    .map((line) => line.trimEnd())
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}

const tidyLine = (typed: string): string => tidyProse(typed).replace(/\s+/g, ' ');

/** Lengths are in UTF-16 units, as in the rules. A `problem` is a key under `problems` in the common texts. */
const textOf =
  (tidy: (typed: string) => string) =>
  (longest: number, problem: string = 'tooLong'): TextSchema =>
    z
      .string()
      .max(longest * HOPELESS, problem)
      .transform(tidy)
      .refine((text) => text.length <= longest, problem);

export const proseOf = textOf(tidyProse);
export const lineOf = textOf(tidyLine);

export const isBlank = (text: string): boolean => !SOMETHING_VISIBLE.test(text);

export function filled(schema: TextSchema, problem: string = 'missing'): TextSchema {
  return schema.refine((text) => !isBlank(text), problem);
}

/** The first letter decides. Null for a text without letters. */
export function directionOf(text: string): 'ltr' | 'rtl' | null {
  const letter = /\p{L}/u.exec(text)?.[0];
  if (!letter) return null;
  return RIGHT_TO_LEFT.test(letter) ? 'rtl' : 'ltr';
}

/** The start of a text, on one line. */
export function excerptOf(text: string, longest: number = 100): string {
  const symbols = [...tidyLine(text)];
  return symbols.slice(0, longest).join('') + (symbols.length > longest ? '…' : '');
}
