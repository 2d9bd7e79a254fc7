import type { Box } from './box';

/** What one tile holds, and the box around its cells. */
interface TileEntry extends Box {
  readonly tile: string;
  readonly count: number;
  /** Changes whenever the cells do, so a phone reads each state of a tile once. */
  readonly stamp: string;
}

/** Every tile of a world that holds a cell. */
export type Overview = readonly TileEntry[];

/** `worlds/{uid}`, for its owner alone. */
export interface World {
  readonly cellCount: number;
  /** As `withEnds` writes it. */
  readonly ends: string;
  /** An exploration that ended by this time has been counted. */
  readonly exploredUntil: number;
  readonly own: Overview;
  readonly shared: Overview;
}

export const UNEXPLORED: World = { cellCount: 0, ends: '', exploredUntil: 0, own: [], shared: [] };

/** Others find the overview among the shared tiles by this name, so that one rule guards both. */
export const OVERVIEW = 'overview';

export interface SharedOverview {
  readonly userId: string;
  readonly tile: string;
  readonly overview: Overview;
}

export const countOf = (overview: Overview): number =>
  overview.reduce((sum, { count }) => sum + count, 0);
