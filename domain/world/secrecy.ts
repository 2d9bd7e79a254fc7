import { type LatLng, metresBetween, partWay } from '../geo/point';
import { decodePath, encodePath } from '../geo/polyline';
import { type Disc, discAround } from '../geo/disc';
import { endsOf, HIDDEN_END, isHiddenEnd } from '../privacy/hiddenEnds';
import type { PrivateArea } from '../privacy/privateArea';
import { type Secrets, type Zone, zonesOf } from '../privacy/zones';
import { type Box, isInAny, outlineOf } from './box';
import {
  type Cell,
  CELL_HEIGHT_M,
  cellAt,
  cornersOfCell,
  isSameCell,
  placeIn,
  widthOfCellM,
} from './cells';
import type { Overview } from './overview';

/** So that an area drawn along a cell's edges, to the metre, leaves its neighbours alone. */
const EDGE_SHARE = 0.03;
const BLOCK_CELLS = 4;
/** No cell that an end hides is further from it. */
const BLOCK_REACH_M = 1500;
/** Small enough that the circle made for an end always serves all that pass for it. */
const SAME_END_M = 20;

type CellTest = (cell: Cell) => boolean;

/** A private cell is a private area in the cell's shape. Null for an area of any other. */
export function cellOfArea({ outline }: PrivateArea): Cell | null {
  const [first, , opposite] = decodePath(outline);
  const cell = first && opposite && cellAt(partWay(first, opposite, 0.5));
  return cell && encodePath(cornersOfCell(cell)) === outline ? cell : null;
}

/** Whether any part of a cell lies in an area or a circle. */
export function touches(secrets: Secrets): CellTest {
  const zones = zonesOf(secrets);
  const zonesByRow: Record<number, Zone[]> = {};
  // An area can be so small that it reaches no edge of its cell.
  const holding = secrets.areas.flatMap(({ outline }) => {
    const [first, ...others] = decodePath(outline).map(cellAt);
    return first && others.every((other) => isSameCell(first, other)) ? first : [];
  });

  function zonesBeside(cell: Cell): Zone[] {
    const [south, north] = [placeIn(cell, 0, 0).lat, placeIn(cell, 1, 0).lat];
    return zones.filter((zone) => zone.south <= north && zone.north >= south);
  }

  return (cell) => {
    const near = (zonesByRow[cell.row] ??= zonesBeside(cell));
    if (near.length === 0) return false;
    const corners = cornersOfCell(cell, EDGE_SHARE);
    const isCrossed = (corner: LatLng, index: number): boolean =>
      near.some((zone) =>
        zone
          .crossedBy(corners.at(index - 1) ?? corner, corner)
          .some(([from, to]) => from <= 1 && to >= 0),
      );
    return holding.some((one) => isSameCell(one, cell)) || corners.some(isCrossed);
  };
}

/** Adds a line's ends to the places, in one encoded polyline, where a rider has set off or arrived. */
export function withEnds(ends: string, line: readonly string[]): string {
  const known = decodePath(ends);
  for (const end of endsOf(line)) {
    if (known.every((place) => metresBetween(place, end) > SAME_END_M)) known.push(end);
  }
  return encodePath(known.slice(0, HIDDEN_END.most));
}

/** A fixed block with a margin. It is the same for every end in the block, so it tells no more. */
export function hiddenAround(end: LatLng): Box {
  const cell = cellAt(end);
  const [row, col] = [cell.row - (cell.row % BLOCK_CELLS), cell.col - (cell.col % BLOCK_CELLS)];
  const marginM = HIDDEN_END.leastDepthM + SAME_END_M;
  const rows = Math.ceil(marginM / CELL_HEIGHT_M);
  const cols = Math.ceil(marginM / widthOfCellM({ row, col }));
  const last = BLOCK_CELLS - 1;
  return { south: row - rows, north: row + last + rows, west: col - cols, east: col + last + cols };
}

/**
 * Which cells others may not see. Rides fan out from a door whether or not they are posted, so an
 * end without a circle hides the block around it. A new circle would cut posted lines too.
 */
export function isWithheld(secrets: Secrets, ends: string): CellTest {
  const places = decodePath(ends);
  // With no room to note another end, any cell might be beside one.
  if (places.length >= HIDDEN_END.most) return () => true;
  const isCircled = isHiddenEnd(secrets.circles, SAME_END_M);
  const isNearEnd = isInAny(places.filter((end) => !isCircled(end)).map(hiddenAround));
  const isSecret = touches(secrets);
  return (cell) => isNearEnd(cell) || isSecret(cell);
}

/** The tiles that a change of secrets can alter. A new circle also lifts the blocks of its ends. */
export function tilesSwayedBy({ centre, radiusM }: Disc, overview: Overview): string[] {
  const isNear = (box: Box): boolean => {
    const around = discAround(outlineOf(box));
    return metresBetween(centre, around.centre) <= radiusM + around.radiusM + BLOCK_REACH_M;
  };
  return overview.filter(isNear).map(({ tile }) => tile);
}
