import { foldName } from './cities/foldName';
import { lineOf } from './text';

const LONGEST_PREFIX = 12;
/** These scripts leave no spaces between words, so each character is a word of its own. */
const UNSPACED = /[\u0e00-\u0e7f\u3040-\u30ff\u3400-\u9fff]/g;

export const SEARCH_LIMITS = {
  longestSought: 80,
  /** Each search is billed, so it waits for a pause in typing. */
  pauseMs: 300,
} as const;

export const soughtSchema = lineOf(SEARCH_LIMITS.longestSought);

export function wordsOf(text: string): string[] {
  const spaced = foldName(text).replace(UNSPACED, ' $& ');
  return spaced.split(/[^\p{L}\p{N}\p{M}]+/u).filter((word) => word !== '');
}

const startOf = (word: string, length: number): string => [...word].slice(0, length).join('');

/** All that a text can be looked up by. The empty one is for browsing without words. */
export function prefixesOf(text: string): string[] {
  const lengths = Array.from({ length: LONGEST_PREFIX }, (_, index) => index + 1);
  return [
    ...new Set([
      '',
      ...wordsOf(text).flatMap((word) => lengths.map((length) => startOf(word, length))),
    ]),
  ];
}

/** A query can ask for one prefix only, so it takes the longest word's. `matches` checks the rest. */
export function prefixToSeek(sought: string): string {
  const [longest = ''] = wordsOf(sought).sort((a, b) => b.length - a.length);
  return startOf(longest, LONGEST_PREFIX);
}

export function matches(text: string, sought: string): boolean {
  const words = wordsOf(text);
  return wordsOf(sought).every((start) => words.some((word) => word.startsWith(start)));
}
