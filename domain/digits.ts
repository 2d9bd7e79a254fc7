export const DIGIT = /\p{Nd}/u;

const DIRECTION_MARKS = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;

/** As in "249,-" and "249:-". */
const DASH_FOR_NO_CENTS = /(\d)[.,:][-–—]{1,2}(?!\d)/;

/** Unicode keeps each script's digits in a row from 0 to 9, and some rows follow each other. */
function plainDigit(digit: string): string {
  const code = digit.codePointAt(0) ?? 0;
  let before = 0;
  while (DIGIT.test(String.fromCodePoint(code - before - 1))) before++;
  return String(before % 10);
}

export const plainDigits = (typed: string): string => typed.replace(/\p{Nd}/gu, plainDigit);

/** A number as any keypad types it, in ASCII digits and marks. */
export const plainText = (typed: string): string =>
  plainDigits(typed)
    .replace(DIRECTION_MARKS, '')
    .replace(/\s+/g, ' ')
    .replace(/[‘’ʼ`´\u066c]/g, "'")
    .replace(/[，、\u060c]/g, ',')
    .replace(/[．。]/g, '.')
    .replace(DASH_FOR_NO_CENTS, '$1')
    .trim();
