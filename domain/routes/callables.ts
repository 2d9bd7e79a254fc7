import { z } from 'zod';

import { idSchema } from '../id';
import { type Route, routeNameSchema, trackSourceSchema } from './route';

export const ROUTE_INPUTS = {
  saveRoute: z.strictObject({ from: trackSourceSchema, name: routeNameSchema }),
  deleteRoute: z.strictObject({ id: idSchema }),
} as const;

export interface RouteOutputs {
  saveRoute: { route: Route };
  deleteRoute: null;
}
