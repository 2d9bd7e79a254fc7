/** How many waves a blur hash holds, across and down. */
export const BLUR_DETAIL: [across: number, down: number] = [4, 3];

const DIGITS =
  '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz#$%*+,-.:;=?@[]^_{|}~';

/** Hashes come from other riders' phones, and a malformed one can make a decoder throw. */
export function isBlurHash(text: string): boolean {
  const detail = DIGITS.indexOf(text.charAt(0));
  const waves = ((detail % 9) + 1) * (Math.floor(detail / 9) + 1);
  return text.length === 4 + 2 * waves && [...text].every((digit) => DIGITS.includes(digit));
}
