import { encodePath } from '../geo/polyline';
import { SECOND_MS } from '../time';
import type { Passing } from './fix';
import { createVarintReader, writeUnsigned } from './varint';

// A point and its time take at most 15 characters. With each segment's ends, that is under 400 KB.
const MOST_SEGMENTS = 2500;
const MOST_INNER_POINTS = 20_000;

type Line = readonly (readonly Passing[])[];

const countPoints = (line: Line): number => line.reduce((sum, { length }) => sum + length, 0);

/** Keeps the segments that hold every nth point of the ride, so no long one is lost. */
function limitSegments(line: Line): Line {
  if (line.length <= MOST_SEGMENTS) return line;
  const every = Math.ceil(countPoints(line) / MOST_SEGMENTS);
  let passed = 0;
  return line.filter(({ length }) => {
    passed = (passed % every) + length;
    return passed >= every;
  });
}

/** Whole seconds: from the ride's start to the first point, then from each point to the next. */
function encodeTimes(points: readonly Passing[], startedAt: number): string {
  const seconds = points.map(({ at }) => Math.round((at - startedAt) / SECOND_MS));
  return seconds.map((second, index) => writeUnsigned(second - (seconds[index - 1] ?? 0))).join('');
}

export function decodeTimes(text: string, startedAt: number): number[] {
  const reader = createVarintReader(text, (cause) => {
    throw new RangeError(`A ride's times cannot be read: ${cause}`);
  });
  const times: number[] = [];
  while (!reader.atEnd()) times.push((times.at(-1) ?? startedAt) + reader.unsigned() * SECOND_MS);
  return times;
}

/** Encodes each segment, thinning a line that would not fit comfortably in a document. */
export function encodeLine(line: Line, startedAt: number): Record<'line' | 'times', string[]> {
  const segments = limitSegments(line);
  const every = Math.ceil(countPoints(segments) / MOST_INNER_POINTS);
  const thinned = segments.map((points) =>
    points.filter((_, index) => index % every === 0 || index === points.length - 1),
  );
  return {
    line: thinned.map(encodePath),
    times: thinned.map((points) => encodeTimes(points, startedAt)),
  };
}
