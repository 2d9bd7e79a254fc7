import type { LatLng } from '../geo/point';

type Paths = readonly (readonly LatLng[])[];

const POINTS_PER_PIECE = 400;

/**
 * Cuts a growing line into pieces for the map. Only the last piece ever changes, so drawing a new
 * fix costs the same in the tenth hour as in the first.
 */
export function createTrail(): (line: Paths) => readonly Paths[] {
  let pieces: readonly Paths[] = [];
  let open: LatLng[][] = [];
  let openIndex = 0;
  let openPoints = 0;
  let segmentIndex = 0;
  let pointIndex = 0;

  function showOpenPiece(): void {
    pieces = [...pieces.slice(0, openIndex), open.map((path) => [...path])];
  }

  function join(from: LatLng, to: LatLng): void {
    if (openPoints === POINTS_PER_PIECE) {
      showOpenPiece();
      open = [];
      openIndex++;
      openPoints = 0;
    }
    const path = open.at(-1);
    if (path?.at(-1) === from) path.push(to);
    else open.push([from, to]);
    openPoints++;
  }

  return (line) => {
    let grew = false;
    for (let segment = line[segmentIndex]; segment; segment = line[++segmentIndex]) {
      for (; pointIndex < segment.length; pointIndex++) {
        const [from, to] = [segment[pointIndex - 1], segment[pointIndex]];
        if (!from || !to) continue;
        join(from, to);
        grew = true;
      }
      if (segmentIndex === line.length - 1) break;
      pointIndex = 0;
    }
    if (grew) showOpenPiece();
    return pieces;
  };
}
