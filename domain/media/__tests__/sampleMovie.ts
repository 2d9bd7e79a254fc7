import type { OpenFile } from '../video/boxes';

export const PLACE = '+10.5000+020.5000/';

export const inMemory = (bytes: Uint8Array): OpenFile => ({
  size: bytes.length,
  read: async (at, length) => Uint8Array.from(bytes.subarray(at, at + length)),
  write: async (at, piece) => bytes.set(piece, at),
});

/** A number is four bytes. */
type Part = Buffer | string | number;

function bytesOf(part: Part): Buffer {
  if (typeof part === 'string') return Buffer.from(part, 'latin1');
  return typeof part === 'number' ? Buffer.from([part >> 24, part >> 16, part >> 8, part]) : part;
}

const join = (parts: Part[]) => Buffer.concat(parts.map(bytesOf));
const box = (type: string, ...parts: Part[]) => join([join(parts).length + 8, type, ...parts]);

interface Recipe {
  seconds?: number;
  /** The length of each frame. */
  frames?: number[];
  turned?: boolean;
  indexLast?: boolean;
  /** With 64-bit lengths, offsets and times. */
  wide?: boolean;
  /** With QuickTime's uncompressed sound. */
  rawSound?: boolean;
  fragmented?: boolean;
}

/** A 1280×720 movie that names its place in every way known. Frames are `V`s, and sound is `S`s. */
export function sampleMovie(recipe: Recipe = {}): Buffer {
  const { seconds = 2, frames = [40, 30], turned, indexLast, wide, rawSound, fragmented } = recipe;
  const long = (value: number) => (wide ? [0, value] : [value]);
  const dated = [wide ? 1 << 24 : 0, ...long(0), ...long(0)];
  const tags = join([
    box('udta', box('©xyz', PLACE), box('loci', PLACE), box('XMP_', PLACE), 0),
    box('meta', box('keys', 'com.apple.quicktime.location.ISO6709'), box('ilst', PLACE)),
    box('uuid', `<exif:GPSLatitude>${PLACE}`),
    box('free', PLACE),
    box('gps ', PLACE),
  ]);

  let data = '';
  const append = (text: string) => ({ at: (data += text).length - text.length, size: text.length });
  const moments = frames.map((length) => ({
    vide: append('V'.repeat(length)),
    unlisted: append(`freeGPS ${PLACE}`),
    soun: append('SSSSSSSS'),
    meta: append(PLACE),
  }));

  function track(handler: 'vide' | 'soun' | 'meta', dataAt: number) {
    const samples = moments.map((moment) => moment[handler]);
    const count = samples.length;
    const [perChunk, ...sizes] =
      handler !== 'soun'
        ? [1, 0, count, ...samples.map(({ size }) => size)]
        : [2, rawSound ? 1 : 4, 2 * count];
    const places = box(
      wide ? 'co64' : 'stco',
      0,
      count,
      ...samples.flatMap(({ at }) => long(dataAt + at)),
    );
    const tables = box(
      'stbl',
      box('stsc', 0, 1, 1, perChunk!, 1),
      box('stsz', 0, ...sizes),
      places,
      tags,
    );
    const one = 1 << 16;
    const matrix = [...(turned ? [0, one, 0, -one, 0] : [one, 0, 0, 0, one]), 0, 0, 0, 1 << 30];
    return box(
      'trak',
      box('tkhd', ...dated, 1, 0, ...long(0), 0, 0, 0, 0, ...matrix, 1280 * one, 720 * one),
      box('mdia', box('hdlr', 0, 0, handler), box('minf', tables, tags), tags),
      tags,
    );
  }

  const index = (dataAt: number) =>
    box(
      'moov',
      box('mvhd', ...dated, 1000, ...long(Math.round(seconds * 1000))),
      ...(['meta', 'vide', 'soun'] as const).map((handler) => track(handler, dataAt)),
      fragmented ? box('mvex') : tags,
    );
  const opening = join([box('ftyp', 'isom', 0), tags]);
  const header = join(wide ? [1, 'mdat', 0, data.length + 16] : [data.length + 8, 'mdat']);
  const dataAt = opening.length + header.length;
  return indexLast
    ? join([opening, header, data, index(dataAt), tags])
    : join([opening, index(dataAt + index(0).length), header, data]);
}
