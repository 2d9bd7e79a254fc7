import { z } from 'zod';

import { idSchema } from '../id';
import type { QueryShapes } from '../queryShape';
import { type Signal, SIGNALS, type Summary } from './summary';

const meetup = z.strictObject({ meetupId: idSchema });

export const GROUP_RIDE_INPUTS = {
  readGroupRide: meetup,
  /** Null clears the caller's signal. */
  signalGroup: meetup.extend({ kind: z.enum(SIGNALS).nullable() }),
} as const;

export interface GroupRideOutputs {
  readGroupRide: Summary;
  signalGroup: { signal: Signal | null };
}

export const GROUP_RIDE_QUERIES = {
  groupPositions: { collection: 'livePositions', where: { audienceId: '==' }, orderBy: {} },
  attendeesByStatus: {
    collection: 'access',
    where: { meetupIds: 'array-contains', status: 'in' },
    orderBy: {},
  },
} as const satisfies QueryShapes;
