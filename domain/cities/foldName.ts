/** Letters that Unicode does not split into a plain letter and an accent. */
const PLAIN_LETTERS: Readonly<Record<string, string>> = {
  ł: 'l',
  ø: 'o',
  ß: 'ss',
  ı: 'i',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  æ: 'ae',
  œ: 'oe',
  ə: 'a',
  ς: 'σ',
};
const SPECIAL_LETTERS = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

/** Accents, then the optional vowel points of Hebrew and Arabic. */
const MARKS = /[\u0300-\u036f\u05b0-\u05bd\u05c1\u05c2\u064b-\u065f]/g;
/** Apostrophes of every shape, and the invisible characters that keyboards add. */
const UNSPOKEN = /['`´‘’\u02b9-\u02bf\u200b-\u200f]/g;
/** White space, ASCII punctuation, dashes, and their Hebrew, Arabic and East Asian kin. */
const GAPS = /[\s!-/:-@[-`{-~\u2010-\u2015\u05be\u060c\u3001\u3002\u30fb]+/g;

const PLAIN_WORDS = /^[A-Za-z]+(?: [A-Za-z]+)*$/;

/** A name as it is compared: plain lower-case words with one space between them. */
export function foldName(name: string): string {
  // Most names are plain, and on a phone each `normalize` is a slow call into the system.
  if (PLAIN_WORDS.test(name)) return name.toLowerCase();
  return name
    .replace(UNSPOKEN, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(MARKS, '')
    .replace(SPECIAL_LETTERS, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(GAPS, ' ')
    .trim()
    .normalize('NFC');
}
