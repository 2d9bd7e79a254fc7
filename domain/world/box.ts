import type { LatLng } from '../geo/point';
import { type Cell, CELLS, placeIn, stepFrom } from './cells';

/** The first and last rows and columns of some cells. Columns may run past the antimeridian. */
export interface Box {
  readonly south: number;
  readonly north: number;
  readonly west: number;
  readonly east: number;
}

function holdsCol({ west, east }: Box, col: number): boolean {
  return (((col - west) % CELLS.cols) + CELLS.cols) % CELLS.cols <= east - west;
}

export const holds = (box: Box, { row, col }: Cell): boolean =>
  row >= box.south && row <= box.north && holdsCol(box, col);

export const overlap = (a: Box, b: Box): boolean =>
  a.south <= b.north && b.south <= a.north && (holdsCol(a, b.west) || holdsCol(b, a.west));

export function boxAround(cells: readonly Cell[]): Box {
  const box = { south: Infinity, north: -Infinity, west: Infinity, east: -Infinity };
  for (const { row, col } of cells) {
    box.south = Math.min(box.south, row);
    box.north = Math.max(box.north, row);
    box.west = Math.min(box.west, col);
    box.east = Math.max(box.east, col);
  }
  return box;
}

export const middleCellOf = ({ south, north, west, east }: Box): Cell => ({
  row: Math.floor((south + north) / 2),
  col: Math.floor((west + east) / 2),
});

export const cornerCellsOf = ({ south, north, west, east }: Box): Cell[] =>
  [south, north].flatMap((row) => [west, east].map((col) => stepFrom({ row, col }, 0, 0)));

export const outlineOf = ({ south, north, west, east }: Box): LatLng[] => [
  placeIn({ row: south, col: west }, 0, 0),
  placeIn({ row: south, col: east }, 0, 1),
  placeIn({ row: north, col: east }, 1, 1),
  placeIn({ row: north, col: west }, 1, 0),
];

/** Joins those boxes of one row that touch or overlap. All must be equally high. */
export function joinedInRows(boxes: readonly Box[]): Box[] {
  const joined: Box[] = [];
  for (const box of [...boxes].sort((a, b) => a.south - b.south || a.west - b.west)) {
    const last = joined.at(-1);
    if (last?.south !== box.south || box.west > last.east + 1) joined.push(box);
    else joined[joined.length - 1] = { ...last, east: Math.max(last.east, box.east) };
  }
  return joined;
}

/** Tests cells against many low boxes, looking only at those in a cell's own row. */
export function isInAny(boxes: readonly Box[]): (cell: Cell) => boolean {
  const byRow: Record<number, Box[]> = {};
  for (const box of boxes) {
    for (let row = box.south; row <= box.north; row++) (byRow[row] ??= []).push(box);
  }
  return (cell) => byRow[cell.row]?.some((box) => holdsCol(box, cell.col)) ?? false;
}
