import { ownedId } from '@/domain/id';
import type { Cursor, Page } from '@/domain/page';
import { ROUTE_INPUTS } from '@/domain/routes/callables';
import type { Route, SharedRoute } from '@/domain/routes/route';

import { type Calls, callsTo, type Connection } from './connection';
import { readOne, readPage } from './reading';

export interface RoutesApi extends Calls<keyof typeof ROUTE_INPUTS> {
  saved(after: Cursor | null): Promise<Page<Route>>;
  own(id: string): Promise<Route | null>;
  shared(id: string): Promise<SharedRoute | null>;
}

export function createRoutesApi(connection: Connection): RoutesApi {
  const { riderId: userId } = connection;
  return {
    ...callsTo(connection, ROUTE_INPUTS),
    saved: (after) => readPage(connection, 'savedRoutes', { userId }, after),
    own: (id) => readOne(connection, 'routes', ownedId(userId, id)),
    shared: (id) => readOne(connection, 'sharedRoutes', id),
  };
}
