const FIRST_LETTER = /[\p{L}\p{N}]\p{M}*/u;

/** The first letters of the first and last word; for a name without letters, its first symbol. */
export function initialsOf(name: string): string {
  const letters = name.split(/\s+/).flatMap((word) => FIRST_LETTER.exec(word) ?? []);
  const [first = [...name.trim()][0] ?? '', ...others] = letters;
  return (first + (others.at(-1) ?? '')).toUpperCase();
}
