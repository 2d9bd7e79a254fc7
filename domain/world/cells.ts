import { cellTable } from '../geo/geohash';
import {
  type LatLng,
  METRES_PER_DEGREE,
  metresBetween,
  partWay,
  RADIANS_PER_DEGREE,
} from '../geo/point';
import { decodePath } from '../geo/polyline';

/** A geohash-7 cell, about 150 m high, counted from the south-west. */
export interface Cell {
  readonly row: number;
  readonly col: number;
}

export const CELLS = cellTable(7);
export const CELL_HEIGHT_M = CELLS.heightDeg * METRES_PER_DEGREE;

/** A stored line joins fixes into steps of up to about this length. A longer step had none. */
const LONGEST_JOINED_M = 60;

export const cellAt = ({ lat, lng }: LatLng): Cell => ({
  row: CELLS.rowOf(lat),
  col: CELLS.colOf(lng),
});
export const cellIdOf = ({ row, col }: Cell): string => CELLS.geohashAt(CELLS.orderOf(row, col));

/** The place that lies these shares of the way north and east from a cell's south-west corner. */
export function placeIn({ row, col }: Cell, north: number, east: number): LatLng {
  return { lat: (row + north) * CELLS.heightDeg - 90, lng: (col + east) * CELLS.widthDeg - 180 };
}

export const middleOf = (cell: Cell): LatLng => placeIn(cell, 0.5, 0.5);

export const widthOfCellM = (cell: Cell): number =>
  CELLS.widthDeg * METRES_PER_DEGREE * Math.cos(middleOf(cell).lat * RADIANS_PER_DEGREE);

/** So many cells north and east. It goes round the globe, and stops at the poles. */
export const stepFrom = (cell: Cell, north: number, east: number): Cell =>
  cellAt(placeIn(cell, north + 0.5, east + 0.5));

export const isSameCell = (a: Cell, b: Cell): boolean => a.row === b.row && a.col === b.col;

/** `inset` is the share of the cell that is left off each side. */
export function cornersOfCell(cell: Cell, inset: number = 0): LatLng[] {
  const [near, far] = [inset, 1 - inset];
  return [
    placeIn(cell, near, near),
    placeIn(cell, far, near),
    placeIn(cell, far, far),
    placeIn(cell, near, far),
  ];
}

/** The fixes that were joined into a step may have clipped the corner of a third cell. */
function cellsOfStep(from: LatLng, to: LatLng): Cell[] {
  const [start, end] = [cellAt(from), cellAt(to)];
  if (start.row === end.row || start.col === end.col) return [end];
  const metres = Math.ceil(metresBetween(from, to));
  if (metres > LONGEST_JOINED_M) return [end];
  const passed = Array.from({ length: metres }, (_, at) => cellAt(partWay(from, to, at / metres)));
  return [...passed, end];
}

/** Each cell that holds a fix of the line, once. */
export function cellsOn(line: readonly string[]): Cell[] {
  const cells = line
    .map(decodePath)
    .flatMap((path) => path.flatMap((to, index) => cellsOfStep(path[index - 1] ?? to, to)));
  return [...new Map(cells.map((cell) => [cell.row * CELLS.cols + cell.col, cell])).values()];
}
