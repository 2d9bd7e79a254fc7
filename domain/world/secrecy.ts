import { type LatLng, metresBetween, travel } from '../geo/point';
import { decodePath, encodePath } from '../geo/polyline';
import { endsOf, HIDDEN_END, isHiddenEnd } from '../privacy/hiddenEnds';
import { type Secrets, zonesOf } from '../privacy/zones';
import { type Cell, cellAt, cornersOfCell } from './cells';

/** So that an area drawn along a cell's edges, to the metre, leaves its neighbours alone. */
const EDGE_SHARE = 0.03;
const BLOCK_CELLS = 4;
const SAME_END_M = 50;
const MOST_ENDS = 5000;

type CellTest = (cell: Cell) => boolean;

const nameOf = ({ row, col }: Cell, size: number = 1): string =>
  `${Math.floor(row / size)} ${Math.floor(col / size)}`;

/** Whether any part of a cell lies in an area or a circle. */
export function touches(secrets: Secrets): CellTest {
  const zones = zonesOf(secrets);
  // An area can be so small that it reaches no edge of its cell.
  const holding = secrets.areas.flatMap(({ outline }) => {
    const names = new Set(decodePath(outline).map((corner) => nameOf(cellAt(corner))));
    return names.size === 1 ? [...names] : [];
  });
  return (cell) => {
    const corners = cornersOfCell(cell, EDGE_SHARE);
    const [south = 0, north = 0] = corners.map(({ lat }) => lat);
    const near = zones.filter((zone) => zone.south <= north && zone.north >= south);
    const isCrossed = (corner: LatLng, index: number): boolean =>
      near.some((zone) =>
        zone
          .crossedBy(corners.at(index - 1) ?? corner, corner)
          .some(([from, to]) => from <= 1 && to >= 0),
      );
    return near.length > 0 && (holding.includes(nameOf(cell)) || corners.some(isCrossed));
  };
}

/** Adds a line's ends to the places, in one encoded polyline, where a rider has set off or arrived. */
export function withEnds(ends: string, line: readonly string[]): string {
  const known = decodePath(ends);
  for (const end of endsOf(line)) {
    if (known.length < MOST_ENDS && known.every((place) => metresBetween(place, end) > SAME_END_M))
      known.push(end);
  }
  return encodePath(known);
}

/**
 * Which cells others may not see. Rides fan out from a door whether or not they are posted, so an
 * end without a circle hides the fixed blocks around it. A new circle would cut posted lines too.
 */
export function isWithheld(secrets: Secrets, ends: string): CellTest {
  const steps = [-1, -0.5, 0, 0.5, 1].map((share) => share * (HIDDEN_END.leastDepthM + SAME_END_M));
  const isCircled = isHiddenEnd(secrets.circles);
  const blocks = new Set(
    decodePath(ends)
      .filter((end) => !isCircled(end))
      .flatMap((end) =>
        steps.flatMap((north) => steps.map((east) => travel(travel(end, 0, north), 90, east))),
      )
      .map((place) => nameOf(cellAt(place), BLOCK_CELLS)),
  );
  const isSecret = touches(secrets);
  return (cell) => blocks.has(nameOf(cell, BLOCK_CELLS)) || isSecret(cell);
}
