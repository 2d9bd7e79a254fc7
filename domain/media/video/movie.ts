import { MEDIA_LIMITS } from '../limits';
import type { Size } from '../prints';
import { allOf, type Box, boxesIn, fieldsOf, oneOf, type OpenFile, UnreadableVideo } from './boxes';

export interface MovieTrack {
  readonly box: Box;
  /** `vide`, `soun`, or one of the many kinds that carry data in step with the picture. */
  readonly handler: string;
  /** The boxes inside its `mdia`. */
  readonly media: readonly Box[];
}

/** The size is as the video is shown, after any turn. */
export interface Movie extends Size {
  readonly seconds: number;
  readonly top: readonly Box[];
  readonly tracks: readonly MovieTrack[];
  readonly picture: MovieTrack;
}

const FIXED_POINT_ONE = 0x10000;

async function trackOf(file: OpenFile, box: Box): Promise<MovieTrack> {
  const media = await boxesIn(file, oneOf(await boxesIn(file, box), 'mdia'));
  return { box, media, handler: (await fieldsOf(file, oneOf(media, 'hdlr'))).letters(8) };
}

async function secondsOf(file: OpenFile, header: Box): Promise<number> {
  const fields = await fieldsOf(file, header);
  const wide = fields.uint(0, 1) === 1;
  const seconds = wide ? fields.uint(24, 8) / fields.uint(20) : fields.uint(16) / fields.uint(12);
  if (!Number.isFinite(seconds) || seconds === 0) throw new UnreadableVideo('It has no length');
  return seconds;
}

async function sizeOf(file: OpenFile, { box }: MovieTrack): Promise<Size> {
  const fields = await fieldsOf(file, oneOf(await boxesIn(file, box), 'tkhd'));
  const matrix = fields.uint(0, 1) === 1 ? 52 : 40;
  const side = (at: number): number => Math.round(fields.uint(at) / FIXED_POINT_ONE);
  const [w, h] = [side(matrix + 36), side(matrix + 40)];
  if (Math.min(w, h) < 1 || Math.max(w, h) > MEDIA_LIMITS.longestSidePx) {
    throw new UnreadableVideo('Its picture has no usable size');
  }
  const onItsSide = fields.uint(matrix) === 0;
  return onItsSide ? { w: h, h: w } : { w, h };
}

export async function readMovie(file: OpenFile): Promise<Movie> {
  const top = await boxesIn(file);
  const parts = await boxesIn(file, oneOf(top, 'moov'));
  // Fragments keep their own tables, so what is picture and what is not could not be told apart.
  if (allOf(parts, 'mvex').length > 0) throw new UnreadableVideo('It is in fragments');

  const tracks: MovieTrack[] = [];
  for (const box of allOf(parts, 'trak')) tracks.push(await trackOf(file, box));
  const picture = tracks.find(({ handler }) => handler === 'vide');
  if (!picture) throw new UnreadableVideo('It has no picture');
  const seconds = await secondsOf(file, oneOf(parts, 'mvhd'));
  return { top, tracks, picture, seconds, ...(await sizeOf(file, picture)) };
}
