import type { Cell } from './cells';

/** A tile is a geohash-4 cell, about 20 km high, so a city takes a few reads. */
export const TILE = { rows: 128, cols: 256 } as const;

const RADIX = 36;
const PLACE_DIGITS = 3;
const VISIT_DIGITS = 2;
const MOST_VISITS = RADIX ** VISIT_DIGITS - 1;
const ENTRY = new RegExp(`(.{${PLACE_DIGITS}})(.{${VISIT_DIGITS}})`, 'g');

export interface VisitedCell extends Cell {
  readonly visits: number;
}

/** `worldTiles/{userId}_{tile}` for its owner, and `sharedTiles/…`, where every cell has one visit. */
export interface Tile {
  readonly userId: string;
  readonly tile: string;
  /** Five characters a cell: its place in the tile, then its visits. */
  readonly cells: string;
}

export const tileOf = ({ row, col }: Cell): string =>
  `${Math.floor(row / TILE.rows)}-${Math.floor(col / TILE.cols)}`;
export const placeInTile = ({ row, col }: Cell): number =>
  (row % TILE.rows) * TILE.cols + (col % TILE.cols);

/** In order of place, which says nothing of the order in which they were found. */
export function packCells(cells: readonly VisitedCell[]): string {
  const digits = (value: number, count: number): string =>
    value.toString(RADIX).padStart(count, '0');
  return cells
    .map(
      (cell) =>
        digits(placeInTile(cell), PLACE_DIGITS) +
        digits(Math.min(cell.visits, MOST_VISITS), VISIT_DIGITS),
    )
    .sort()
    .join('');
}

export function unpackCells({ tile, cells }: Omit<Tile, 'userId'>): VisitedCell[] {
  const [tileRow = 0, tileCol = 0] = tile.split('-').map(Number);
  return [...cells.matchAll(ENTRY)].map(([, at = '', visits = '']) => {
    const place = parseInt(at, RADIX);
    return {
      row: tileRow * TILE.rows + Math.floor(place / TILE.cols),
      col: tileCol * TILE.cols + (place % TILE.cols),
      visits: parseInt(visits, RADIX),
    };
  });
}
