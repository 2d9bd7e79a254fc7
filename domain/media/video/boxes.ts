/** A file that is read and changed in place, a piece at a time. */
export interface OpenFile {
  readonly size: number;
  read(at: number, length: number): Promise<Uint8Array>;
  write(at: number, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
}

export interface Span {
  readonly start: number;
  readonly end: number;
}

/** MP4 and QuickTime files are trees of boxes, each a length, a four-letter type and a body. */
export interface Box extends Span {
  readonly type: string;
  readonly body: number;
}

export class UnreadableVideo extends Error {}

const HEADER = 8;
const LONG_HEADER = 16;
const MOST_SIBLINGS = 1000;
/** Many times the largest table of a minute at 240 frames a second. */
export const LARGEST_READ = 1 << 20;

/** Big-endian fields, where reading past the end means that the file is broken. */
class Fields {
  private readonly bytes: Uint8Array;

  constructor(bytes: Uint8Array) {
    this.bytes = bytes;
  }

  uint(at: number, length: number = 4): number {
    return this.slice(at, length).reduce((value, byte) => value * 256 + byte, 0);
  }

  letters(at: number): string {
    return String.fromCharCode(...this.slice(at, 4));
  }

  /** Where each row begins, of a table that follows its count at `at`. */
  rows(at: number, rowLength: number): number[] {
    const length = this.uint(at);
    this.slice(at + 4, length * rowLength);
    return Array.from({ length }, (_, row) => at + 4 + row * rowLength);
  }

  private slice(at: number, length: number): Uint8Array {
    if (at + length > this.bytes.length) throw new UnreadableVideo('A box ends too early');
    return this.bytes.subarray(at, at + length);
  }
}

/** Without a parent, the boxes at the top of the file. Only their headers are read. */
export async function boxesIn(file: OpenFile, parent?: Box): Promise<Box[]> {
  const boxes: Box[] = [];
  const limit = parent?.end ?? file.size;
  for (let start = parent?.body ?? 0; limit - start >= HEADER;) {
    const header = new Fields(await file.read(start, Math.min(LONG_HEADER, limit - start)));
    const stated = header.uint(0);
    const body = start + (stated === 1 ? LONG_HEADER : HEADER);
    const end = stated === 0 ? limit : start + (stated === 1 ? header.uint(HEADER, 8) : stated);
    if (end < body || end > limit) throw new UnreadableVideo('A box does not fit');
    if (boxes.length === MOST_SIBLINGS) throw new UnreadableVideo('Too many boxes');
    boxes.push({ type: header.letters(4), start, body, end });
    start = end;
  }
  return boxes;
}

export const allOf = (boxes: readonly Box[], ...types: string[]): Box[] =>
  boxes.filter(({ type }) => types.includes(type));

export function oneOf(boxes: readonly Box[], ...types: string[]): Box {
  const [box, second] = allOf(boxes, ...types);
  if (!box || second) throw new UnreadableVideo(`Not exactly one ${types.join(' or ')} box`);
  return box;
}

export async function fieldsOf(file: OpenFile, { type, body, end }: Box): Promise<Fields> {
  if (end - body > LARGEST_READ) throw new UnreadableVideo(`The ${type} box is too large`);
  return new Fields(await file.read(body, end - body));
}
