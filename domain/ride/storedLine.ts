import type { LatLng } from '../geo/point';
import { encodePath } from '../geo/polyline';

// A point takes at most 11 characters. With the ends of each segment, that is under 300 KB.
const MOST_SEGMENTS = 2500;
const MOST_INNER_POINTS = 20_000;

type Line = readonly (readonly LatLng[])[];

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

/** Encodes each segment, thinning a line that would not fit comfortably in a document. */
export function encodeLine(line: Line): string[] {
  const segments = limitSegments(line);
  const every = Math.ceil(countPoints(segments) / MOST_INNER_POINTS);
  return segments.map((points) =>
    encodePath(points.filter((_, index) => index % every === 0 || index === points.length - 1)),
  );
}
