import { allOf, type Box, boxesIn, type OpenFile, type Span, UnreadableVideo } from './boxes';
import { type Chunk, chunksOf } from './chunks';
import type { Movie, MovieTrack } from './movie';

/**
 * What a player needs, by the box that holds it. Makers put locations in `udta`, `meta`, XMP's
 * `uuid` and boxes of their own, so whatever is not listed goes.
 */
const NEEDED_AT_TOP = 'ftyp moov mdat';
const NEEDED_IN: Readonly<Record<string, string>> = {
  moov: 'mvhd trak',
  trak: 'tkhd tapt edts mdia',
  edts: 'elst',
  mdia: 'mdhd hdlr minf',
  minf: 'vmhd smhd hdlr dinf stbl',
  stbl: 'stsd stts ctts cslg stss stps sdtp stsc stsz stco co64 sgpd sbgp',
};
const FREE = Uint8Array.from('free', (letter) => letter.charCodeAt(0));
const LARGEST_WRITE = 1 << 18;
const MOST_CHUNKS = 200_000;

const plays = (movie: Movie, track: MovieTrack): boolean =>
  track === movie.picture || track.handler === 'soun';

async function needlessBoxes(file: OpenFile, movie: Movie): Promise<Box[]> {
  const silent = movie.tracks.filter((track) => !plays(movie, track)).map(({ box }) => box.start);
  const needless: Box[] = [];
  async function sift(boxes: readonly Box[], needed: string): Promise<void> {
    for (const box of boxes) {
      const neededInside = NEEDED_IN[box.type];
      if (!needed.split(' ').includes(box.type) || silent.includes(box.start)) needless.push(box);
      else if (neededInside) await sift(await boxesIn(file, box), neededInside);
    }
  }
  await sift(movie.top, NEEDED_AT_TOP);
  return needless;
}

/** Where the picture and the sound lie, in the file's order. */
async function playedSpans(file: OpenFile, movie: Movie, stores: Box[]): Promise<Span[]> {
  const chunks: (Chunk & { played: boolean })[] = [];
  for (const track of movie.tracks) {
    const played = plays(movie, track);
    for (const chunk of await chunksOf(file, track)) chunks.push({ ...chunk, played });
    if (chunks.length > MOST_CHUNKS) throw new UnreadableVideo('Too many chunks');
  }
  chunks.sort((a, b) => a.start - b.start);

  return chunks.flatMap(({ start, end, played }, index) => {
    if (!played) return [];
    const store = stores.find((box) => box.body <= start && (end ?? start) <= box.end);
    if (!store) throw new UnreadableVideo('Some samples lie outside the media data');
    return { start, end: end ?? Math.min(store.end, chunks[index + 1]?.start ?? Infinity) };
  });
}

/** Between picture and sound lie GPS tracks, a dashcam's notes and the remains of earlier edits. */
async function unplayedSpans(file: OpenFile, movie: Movie): Promise<Span[]> {
  const stores = allOf(movie.top, 'mdat');
  const played = await playedSpans(file, movie, stores);
  const gaps: Span[] = [];
  for (const store of stores) {
    let start = store.body;
    for (const span of played.filter((one) => one.start >= store.body && one.end <= store.end)) {
      gaps.push({ start, end: span.start });
      start = Math.max(start, span.end);
    }
    gaps.push({ start, end: store.end });
  }
  return gaps.filter(({ start, end }) => start < end);
}

async function zero(file: OpenFile, { start, end }: Span): Promise<void> {
  for (let at = start; at < end; at += LARGEST_WRITE) {
    await file.write(at, new Uint8Array(Math.min(LARGEST_WRITE, end - at)));
  }
}

/** Leaves only picture and sound. The rest is blanked where it lies, so that every offset holds. */
export async function stripMovie(file: OpenFile, movie: Movie): Promise<void> {
  const boxes = await needlessBoxes(file, movie);
  for (const span of await unplayedSpans(file, movie)) await zero(file, span);
  for (const { start, body, end } of boxes) {
    await file.write(start + 4, FREE);
    await zero(file, { start: body, end });
  }
}
