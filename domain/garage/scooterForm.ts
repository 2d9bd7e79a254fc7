import { z } from 'zod';

import { plainText } from '../digits';
import type { Units } from '../rider/preferences';
import { inKm, inUnits } from '../rider/units';
import { isBlank } from '../text';
import { type Scooter, scooterSchema } from './scooter';

type ScooterDetails = Omit<z.output<typeof scooterSchema>, 'id'>;

/** What the rider types: the odometer in their own unit, and a mod on each line. */
export type ScooterForm = Pick<ScooterDetails, 'photos'> &
  Record<Exclude<keyof ScooterDetails, 'photos'>, string>;

const WHOLE_NUMBER = /^(\d+|\d{1,3}([\s.,']\d{3})+)$/;

/** Null for nothing. "1,200" and "1.200" are the same, and "12.5" is no whole number. */
function wholeNumberIn(typed: string): number | null {
  const digits = plainText(typed);
  if (digits === '') return null;
  return WHOLE_NUMBER.test(digits) ? Number(digits.replace(/\D/g, '')) : NaN;
}

export function scooterFormSchema(units: Units): z.ZodType<ScooterDetails, ScooterForm> {
  const { year, startKm, mods } = scooterSchema.shape;
  return scooterSchema.omit({ id: true }).extend({
    year: z.string().transform(wholeNumberIn).pipe(year),
    startKm: z
      .string()
      .transform((typed) => inKm(wholeNumberIn(typed) ?? 0, units))
      .pipe(startKm),
    mods: z
      .string()
      .transform((typed) => typed.split('\n').filter((line) => !isBlank(line)))
      // As one problem, since all the lines are in one field.
      .refine((lines) => mods.safeParse(lines).success, 'garage:problems.mods')
      .pipe(mods),
  });
}

export function scooterFormOf(scooter: Partial<Scooter>, units: Units): ScooterForm {
  const { make = '', model = '', year, photos = [], mods = [], startKm } = scooter;
  return {
    make,
    model,
    photos,
    year: String(year ?? ''),
    mods: mods.join('\n'),
    startKm: startKm ? String(Math.round(inUnits(startKm, units))) : '',
  };
}
