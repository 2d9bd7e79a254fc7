import { z } from 'zod';

import { idSchema } from '../id';
import { RIDE_LIMITS } from './limits';

const moment = z.int().min(0);

const legsSchema = z
  .array(z.strictObject({ from: moment, to: moment }))
  .min(1)
  .max(RIDE_LIMITS.mostLegs)
  .refine(
    (legs) => legs.every((leg, i) => leg.from <= leg.to && leg.from >= (legs[i - 1]?.to ?? 0)),
    'Legs must follow one another in time',
  )
  .refine(
    (legs) => (legs.at(-1)?.to ?? 0) - (legs[0]?.from ?? 0) <= RIDE_LIMITS.longestMs,
    'A ride lasts at most 24 hours',
  );

/** What the phone sends: its legs, and its unjudged fixes as `packFixes` wrote them. */
export const rideUploadSchema = z.strictObject({
  id: idSchema,
  legs: legsSchema,
  fixes: z.string().max(RIDE_LIMITS.mostPackedChars),
  /** One of the rider's scooters, whose odometer the ride raises. */
  scooterId: idSchema.nullish(),
});

export type RideUpload = z.infer<typeof rideUploadSchema>;
