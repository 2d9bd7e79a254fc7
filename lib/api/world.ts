import type { Boundary } from '@/domain/world/boundary';
import { WORLD_INPUTS } from '@/domain/world/callables';
import {
  type Overview,
  OVERVIEW,
  type SharedOverview,
  UNEXPLORED,
  type World,
} from '@/domain/world/overview';
import type { Tile } from '@/domain/world/tiles';

import { type Calls, callsTo, type Connection } from './connection';
import { whenDenied } from './errors';
import { readOne, readPage, type Unwatch, type Watcher, watchOne } from './reading';

export interface WorldApi extends Calls<keyof typeof WORLD_INPUTS> {
  own(): Promise<World>;
  watchOwn(watcher: Watcher<World>): Unwatch;
  /** Empty unless the rider shares some cells with the caller. */
  sharedBy(riderId: string): Promise<Overview>;
  /** The whole tile of the caller's own world, and the shared one of anybody else's. */
  tile(riderId: string, tile: string): Promise<Tile>;
  boundary(cityId: number): Promise<Boundary | null>;
}

export function createWorldApi(connection: Connection): WorldApi {
  const { riderId } = connection;

  async function read<Row>(userId: string, tile: string): Promise<Row | undefined> {
    const name = userId === riderId ? 'worldTiles' : 'sharedTiles';
    return (await readPage<Row, typeof name>(connection, name, { userId, tile }, null, 1)).rows[0];
  }

  return {
    ...callsTo(connection, WORLD_INPUTS),
    own: async () => (await readOne<World>(connection, 'worlds', riderId)) ?? UNEXPLORED,
    watchOwn: (watcher) => watchOne(connection, 'worlds', riderId, watcher),
    sharedBy: (userId) =>
      read<SharedOverview>(userId, OVERVIEW).then((found) => found?.overview ?? [], whenDenied([])),
    tile: async (userId, tile) => (await read<Tile>(userId, tile)) ?? { userId, tile, cells: '' },
    boundary: (cityId) => readOne(connection, 'boundaries', String(cityId)),
  };
}
