import { boxesIn, fieldsOf, oneOf, type OpenFile, UnreadableVideo } from './boxes';
import type { MovieTrack } from './movie';

/** A run of one track's samples. */
export interface Chunk {
  readonly start: number;
  /** Null for QuickTime's uncompressed sound, whose tables count frames and not bytes. */
  readonly end: number | null;
}

export async function chunksOf(file: OpenFile, track: MovieTrack): Promise<Chunk[]> {
  const information = await boxesIn(file, oneOf(track.media, 'minf'));
  const tables = await boxesIn(file, oneOf(information, 'stbl'));
  const placesBox = oneOf(tables, 'stco', 'co64');
  const placeLength = placesBox.type === 'co64' ? 8 : 4;
  const places = await fieldsOf(file, placesBox);
  const runs = await fieldsOf(file, oneOf(tables, 'stsc'));
  const sizes = await fieldsOf(file, oneOf(tables, 'stsz'));

  const samplesFrom = new Map(runs.rows(4, 12).map((at) => [runs.uint(at), runs.uint(at + 4)]));
  const commonSize = sizes.uint(4);
  const sampleCount = sizes.uint(8);
  let perChunk = 0;
  let sample = 0;

  const chunks = places.rows(4, placeLength).map((at, index): Chunk => {
    const start = places.uint(at, placeLength);
    perChunk = samplesFrom.get(index + 1) ?? perChunk;
    const first = sample;
    sample = Math.min(sampleCount, sample + perChunk);
    if (commonSize === 1 && track.handler === 'soun') return { start, end: null };
    if (commonSize > 0) return { start, end: start + (sample - first) * commonSize };
    let end = start;
    for (let each = first; each < sample; each++) end += sizes.uint(12 + 4 * each);
    return { start, end };
  });
  if (sample < sampleCount) throw new UnreadableVideo('Some samples lie in no chunk');
  return chunks;
}
