import { type Framing, type Size, unproject } from '../geo/mercator';
import { type LatLng, metresBetween } from '../geo/point';
import { type Box, holds, joinedInRows, middleCellOf, outlineOf, overlap } from './box';
import { type Cell, CELLS, middleOf } from './cells';
import type { Overview } from './overview';
import type { VisitedCell } from './tiles';

/** The shades of visited cells, each with the visits that it takes. */
export const BANDS = [
  { shade: 'once', least: 1 },
  { shade: 'again', least: 2 },
  { shade: 'often', least: 5 },
  { shade: 'most', least: 10 },
] as const;

/** Where cells are merged, the later shade wins. */
const SHADES = ['private', ...BANDS.map(({ shade }) => shade)] as const;
type Shade = (typeof SHADES)[number];

export const MOST_TILES_IN_VIEW = 16;
/** The zoom at which a cell is one point wide. */
const POINT_ZOOM = 9;
const LEAST_SQUARE_POINTS = 2;
/** A scene's edges move in steps of this many squares, so that most pans redraw nothing. */
const STEP_SQUARES = 32;

/** The ground to draw for a view. `grain` cells by `grain` are merged into one square. */
interface Scene extends Box {
  readonly grain: number;
}

export interface Layer {
  readonly shade: Shade;
  readonly outlines: readonly LatLng[][];
}

export function sceneOf(view: Framing & Size): Scene {
  const cellsPerPoint = 2 ** (POINT_ZOOM - view.zoom);
  const grain = 2 ** Math.max(0, Math.ceil(Math.log2(LEAST_SQUARE_POINTS * cellsPerPoint)));
  const step = grain * STEP_SQUARES;
  const down = (value: number): number => Math.floor(value / step - 0.5) * step;
  const up = (value: number): number => Math.ceil(value / step + 0.5) * step - 1;
  // To the corners, so that it holds the view however that is turned.
  const reach = Math.hypot(view.width, view.height) / 2;
  const rowAt = (y: number): number => CELLS.rowOf(unproject({ x: 0, y }, view).lat);
  const col = CELLS.colOf(view.centre.lng);
  return {
    south: down(rowAt(reach)),
    north: up(rowAt(-reach)),
    west: down(col - reach * cellsPerPoint),
    east: up(col + reach * cellsPerPoint),
    grain,
  };
}

/** The tiles to read for a scene. From far above there are too many, and the rest show as dots. */
export function tilesIn(scene: Box, overview: Overview): { read: Overview; dots: VisitedCell[] } {
  const centre = middleOf(middleCellOf(scene));
  const nearestFirst = overview
    .filter((entry) => overlap(scene, entry))
    .map((entry) => ({ entry, gapM: metresBetween(centre, middleOf(middleCellOf(entry))) }))
    .sort((a, b) => a.gapM - b.gapM)
    .map(({ entry }) => entry);
  return {
    read: nearestFirst.slice(0, MOST_TILES_IN_VIEW),
    dots: nearestFirst
      .slice(MOST_TILES_IN_VIEW)
      .map((entry) => ({ ...middleCellOf(entry), visits: 1 })),
  };
}

/** One layer for each shade, in which neighbours along a row are one shape. */
export function layersOf(
  scene: Scene,
  cells: readonly VisitedCell[],
  isPrivate: (cell: Cell) => boolean,
): Layer[] {
  const { grain } = scene;
  const squares = new Map<number, Box & { rank: number }>();
  for (const cell of cells) {
    if (!holds(scene, cell)) continue;
    const rank = isPrivate(cell) ? 0 : BANDS.filter(({ least }) => cell.visits >= least).length;
    const [south, west] = [cell.row - (cell.row % grain), cell.col - (cell.col % grain)];
    const key = south * CELLS.cols + west;
    if (rank > (squares.get(key)?.rank ?? -1))
      squares.set(key, { south, west, north: south + grain - 1, east: west + grain - 1, rank });
  }
  const all = [...squares.values()];
  return SHADES.map((shade, rank) => ({
    shade,
    outlines: joinedInRows(all.filter((square) => square.rank === rank)).map(outlineOf),
  }));
}
