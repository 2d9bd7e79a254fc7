import { z } from 'zod';

import { idSchema } from '../id';
import { photoSchema } from '../media/media';
import { perksOf } from '../rider/perks';
import type { Rider } from '../rider/rider';
import { filled, lineOf } from '../text';

export const GARAGE_LIMITS = {
  longestMakeOrModel: 40,
  longestMod: 60,
  mostMods: 30,
  mostScooterPhotos: 6,
  firstYear: 1990,
  lastYear: 2100,
  mostStartKm: 500_000,
} as const;

const makeOrModel = filled(lineOf(GARAGE_LIMITS.longestMakeOrModel));

export const scooterSchema = z.strictObject({
  id: idSchema,
  make: makeOrModel,
  model: makeOrModel,
  year: z
    .int('garage:problems.year')
    .min(GARAGE_LIMITS.firstYear)
    .max(GARAGE_LIMITS.lastYear)
    .nullable(),
  photos: z.array(photoSchema).max(GARAGE_LIMITS.mostScooterPhotos),
  mods: z.array(filled(lineOf(GARAGE_LIMITS.longestMod))).max(GARAGE_LIMITS.mostMods),
  /** What its odometer showed before any recorded ride. */
  startKm: z.number('garage:problems.start').min(0).max(GARAGE_LIMITS.mostStartKm),
});

/** `scooters/{userId}_{id}`. */
export interface Scooter extends Readonly<z.output<typeof scooterSchema>> {
  readonly userId: string;
  /** On counted rides that named it. */
  readonly riddenM: number;
  readonly hidden: boolean;
  readonly createdAt: number;
}

export const odometerKm = ({ startKm, riddenM }: Scooter): number => startKm + riddenM / 1000;

export const nameOfScooter = ({ make, model }: Scooter): string => `${make} ${model}`;

/** Of a garage that is listed oldest first. After a lapse, the others are read-only. */
export const scootersInUse = (
  garage: readonly Scooter[],
  owner: Pick<Rider, 'isSubscriber'>,
): Scooter[] => garage.slice(0, perksOf(owner).mostScooters);
