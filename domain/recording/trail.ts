import type { LatLng } from '../geo/point';

type Path = readonly LatLng[];
type Paths = readonly Path[];

const POINTS_PER_PIECE = 400;

/** Continues the last path if `more` starts at its end, and otherwise begins another. */
function extend(paths: LatLng[][], more: Path): void {
  const last = paths.at(-1);
  if (last && last.at(-1) === more[0]) last.push(...more.slice(1));
  else paths.push([...more]);
}

/**
 * Cuts a growing line into pieces for the map. Only the last piece ever changes, so drawing a new
 * fix costs the same in the tenth hour as in the first. The tip leads on from the line's end to the
 * rider, and is replaced each time.
 */
export function createTrail(): (line: Paths, tip: Path) => readonly Paths[] {
  let pieces: readonly Paths[] = [];
  let open: LatLng[][] = [];
  let openIndex = 0;
  let openPoints = 0;
  let segmentIndex = 0;
  let pointIndex = 0;
  let tipEnd: LatLng | undefined;

  function showOpenPiece(tip: Path): void {
    const paths = open.map((path) => [...path]);
    if (tip.length > 1) extend(paths, tip);
    pieces = [...pieces.slice(0, openIndex), paths];
    tipEnd = tip.at(-1);
  }

  function join(from: LatLng, to: LatLng): void {
    if (openPoints === POINTS_PER_PIECE) {
      showOpenPiece([]);
      open = [];
      openIndex++;
      openPoints = 0;
    }
    extend(open, [from, to]);
    openPoints++;
  }

  return (line, tip) => {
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
    if (grew || tip.at(-1) !== tipEnd) showOpenPiece(tip);
    return pieces;
  };
}
