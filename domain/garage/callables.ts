import { z } from 'zod';

import { idSchema } from '../id';
import { OLDEST_FIRST, type QueryShapes } from '../queryShape';
import { type Scooter, scooterSchema } from './scooter';

export const GARAGE_INPUTS = {
  /** An edit must not bring back what was deleted meanwhile. */
  saveScooter: scooterSchema.extend({ isEdit: z.boolean().optional() }),
  deleteScooter: z.strictObject({ id: idSchema }),
} as const;

export interface GarageOutputs {
  saveScooter: { scooter: Scooter };
  deleteScooter: null;
}

export const GARAGE_QUERIES = {
  garage: { collection: 'scooters', where: { userId: '==', hidden: '==' }, orderBy: OLDEST_FIRST },
} as const satisfies QueryShapes;
