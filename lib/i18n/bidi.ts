import type { Direction } from '@/domain/direction';
import { directionOf } from '@/domain/text';

const ISOLATE = '\u2068';
const END_ISOLATE = '\u2069';
const MARKS = { ltr: '\u200e', rtl: '\u200f' };
const LINK = /^\w+:\/\/\S+$/;

const runsAgainst = (text: string, direction: Direction): boolean =>
  (directionOf(text) ?? direction) !== direction;

/** Keeps a name or an address that runs the other way from reordering the sentence around it. */
export function isolate(value: string, sentence: Direction): string {
  // The app that a link is shared with could take the closing mark for a part of it.
  if (LINK.test(value)) return value;
  const clashes = value.split(' ').some((word) => runsAgainst(word, sentence));
  return clashes ? ISOLATE + value + END_ISOLATE : value;
}

/** Systems take a text's direction from its first letter, which may belong to a foreign name. */
export function anchor(text: string, direction: Direction): string {
  const handlesWhole = text.replace(`@${ISOLATE}`, `${ISOLATE}@`);
  return runsAgainst(text, direction) ? MARKS[direction] + handlesWhole : handlesWhole;
}
