import { type LatLng, metresAlong, metresBetween, partWay } from '../geo/point';
import { decodePath, encodePath } from '../geo/polyline';
import type { Stretch, Zone } from './zones';

/** A cut end stays this clear of its zone, so that rounding it to a metre cannot move it inside. */
const CLEARANCE_M = 3;
/** Shorter remains would only trace the edge of what is hidden. */
const SHORTEST_PIECE_M = 30;

function hiddenStretches(start: LatLng, end: LatLng, zones: readonly Zone[]): Stretch[] {
  const [south, north] = [Math.min(start.lat, end.lat), Math.max(start.lat, end.lat)];
  const clearance = CLEARANCE_M / metresBetween(start, end);
  return zones
    .filter((zone) => zone.south <= north && zone.north >= south)
    .flatMap((zone) => zone.crossedBy(start, end))
    .filter(([from, to]) => from <= 1 && to >= 0)
    .map(([from, to]): Stretch => [from - clearance, to + clearance])
    .sort(([a], [b]) => a - b);
}

function cutPath(path: readonly LatLng[], zones: readonly Zone[]): LatLng[][] {
  const pieces: LatLng[][] = [];
  let open: LatLng[] | null = null;
  for (const [index, end] of path.entries()) {
    const start = path[index - 1];
    if (!start || (start.lat === end.lat && start.lng === end.lng)) continue;

    let reached = 0;
    for (const [from, to] of hiddenStretches(start, end, zones)) {
      if (from > reached) {
        if (!open) pieces.push((open = [partWay(start, end, reached)]));
        open.push(partWay(start, end, from));
      }
      open = null;
      reached = Math.max(reached, to);
    }
    if (reached >= 1) continue;
    if (!open) pieces.push((open = [partWay(start, end, reached)]));
    open.push(end);
  }
  return pieces.filter((piece) => metresAlong(piece) >= SHORTEST_PIECE_M);
}

/** The line without what lies in the zones. Cut parts are gaps, and cutting again changes nothing. */
export function cutLine(line: readonly string[], zones: readonly Zone[]): readonly string[] {
  const cut = line.flatMap((path) => cutPath(decodePath(path), zones)).map(encodePath);
  // Rounding a new end can bend its step back into a zone that it only grazed.
  return String(cut) === String(line) ? line : cutLine(cut, zones);
}
