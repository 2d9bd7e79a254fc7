import type { Tile } from '@/domain/world/tiles';

export interface WorldDocuments {
  cells: { userId: string; cellId: string; firstAt: number; visits: number; private: boolean };
  /** `privateCells` is packed like `cells`, and tells which cell documents are marked private. */
  worldTiles: Tile & { privateCells: string };
  sharedTiles: Tile;
  /** `ends` is as `withEnds` writes it. An exploration that ended by `exploredUntil` has been counted. */
  worlds: { cellCount: number; ends: string; exploredUntil: number };
  boundaries: { cellCount: number };
}
