import { BY_NAME, type QueryShapes } from '../queryShape';
import { rideUploadSchema } from '../ride/upload';

export const WORLD_INPUTS = {
  /** Fixes from outside any ride. They are judged like a ride's, and earn cells alone. */
  submitExploration: rideUploadSchema,
} as const;

export interface WorldOutputs {
  submitExploration: null;
}

export const WORLD_QUERIES = {
  worldTiles: { collection: 'worldTiles', where: { userId: '==', tile: '==' }, orderBy: {} },
  sharedTiles: { collection: 'sharedTiles', where: { userId: '==', tile: '==' }, orderBy: {} },
  everyTileOfRider: { collection: 'worldTiles', where: { userId: '==' }, orderBy: BY_NAME },
} as const satisfies QueryShapes;
