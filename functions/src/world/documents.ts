import type { Boundary } from '@/domain/world/boundary';
import type { SharedOverview, World } from '@/domain/world/overview';
import type { Tile } from '@/domain/world/tiles';

export interface WorldDocuments {
  cells: { userId: string; cellId: string; firstAt: number; visits: number; private: boolean };
  /** `privateCells` is packed like `cells`, and tells which cell documents are marked private. */
  worldTiles: Tile & { privateCells: string };
  sharedTiles: Tile | SharedOverview;
  worlds: World;
  boundaries: Boundary;
}
