/** URL-safe base 64. The first 32 characters end a number; the others say that more follows. */
const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_';
const BASE = 32;
const MOST_DIGITS = 10;
const DIGITS = new Map([...ALPHABET].map((char, digit) => [char, digit]));

// Arithmetic rather than shifts, here and not from a library: times outgrow 32 bits.
export function writeUnsigned(value: number): string {
  let text = '';
  let rest = value;
  for (; rest >= BASE; rest = Math.floor(rest / BASE)) {
    text += ALPHABET.charAt(BASE + (rest % BASE));
  }
  return text + ALPHABET.charAt(rest);
}

export function writeSigned(value: number): string {
  return writeUnsigned(value < 0 ? -2 * value - 1 : 2 * value);
}

interface VarintReader {
  atEnd(): boolean;
  unsigned(): number;
  signed(): number;
}

export function createVarintReader(text: string, fail: (cause: string) => never): VarintReader {
  let index = 0;

  function unsigned(): number {
    let value = 0;
    for (let place = 0, scale = 1; place < MOST_DIGITS; place++, scale *= BASE) {
      if (index >= text.length) return fail('the text is cut short');
      const digit = DIGITS.get(text.charAt(index++));
      if (digit === undefined) return fail(`character ${index} is not allowed`);
      value += (digit % BASE) * scale;
      if (digit < BASE) return value;
    }
    return fail(`the number at character ${index} is too long`);
  }

  return {
    atEnd: () => index >= text.length,
    unsigned,
    signed() {
      const value = unsigned();
      return value % 2 === 0 ? value / 2 : -(value + 1) / 2;
    },
  };
}
