import { z } from 'zod';

import { placeSchema } from '../geo/district';
import { idSchema } from '../id';
import { cursorSchema, type Page } from '../page';
import {
  type Route,
  ROUTE_VISIBILITIES,
  routeNameSchema,
  type SharedRoute,
  trackSourceSchema,
} from './route';

export const ROUTE_INPUTS = {
  saveRoute: z.strictObject({ from: trackSourceSchema, name: routeNameSchema }),
  changeRoute: z.strictObject({
    id: idSchema,
    name: routeNameSchema,
    visibility: z.enum(ROUTE_VISIBILITIES),
  }),
  findRoutes: z.strictObject({ near: placeSchema, after: cursorSchema }),
  deleteRoute: z.strictObject({ id: idSchema }),
} as const;

export interface RouteOutputs {
  saveRoute: { route: Route };
  changeRoute: { route: Route };
  findRoutes: Page<SharedRoute>;
  deleteRoute: null;
}
