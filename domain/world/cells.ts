import { cellTable } from '../geo/geohash';
import type { LatLng } from '../geo/point';
import { decodePath } from '../geo/polyline';

/** A geohash-7 cell, about 150 m high, counted from the south-west. */
export interface Cell {
  readonly row: number;
  readonly col: number;
}

export const CELLS = cellTable(7);

export const cellAt = ({ lat, lng }: LatLng): Cell => ({
  row: CELLS.rowOf(lat),
  col: CELLS.colOf(lng),
});
export const cellIdOf = ({ row, col }: Cell): string => CELLS.geohashAt(CELLS.orderOf(row, col));

/** The place that lies these shares of the way north and east from a cell's south-west corner. */
export function placeIn({ row, col }: Cell, north: number, east: number): LatLng {
  return { lat: (row + north) * CELLS.heightDeg - 90, lng: (col + east) * CELLS.widthDeg - 180 };
}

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

/** Each cell that holds a point of the line, once. */
export function cellsOn(line: readonly string[]): Cell[] {
  const cells = line.flatMap(decodePath).map(cellAt);
  return [...new Map(cells.map((cell) => [cell.row * CELLS.cols + cell.col, cell])).values()];
}
