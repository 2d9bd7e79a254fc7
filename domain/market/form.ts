import { z } from 'zod';

import { offerSchema, type Price } from './listing';
import { type PriceProblem, readPrice } from './price';

const typedPriceSchema = z.object({
  typed: z.string(),
  currency: offerSchema.shape.currency,
  decimalMark: z.string(),
  /** The rider's answer, where what they typed can be read in two ways. */
  meant: z.number().nullable(),
});

export type TypedPrice = z.output<typeof typedPriceSchema>;

export function settlePrice(price: TypedPrice): Price | PriceProblem | 'unanswered' {
  const { typed, currency, decimalMark, meant } = price;
  const readings = readPrice(typed, currency, decimalMark);
  if (typeof readings === 'string') return readings;
  const priceMinor = readings.find((minor) => readings.length === 1 || minor === meant);
  return priceMinor === undefined ? 'unanswered' : { priceMinor, currency };
}

export const listingFormSchema = offerSchema
  .omit({ id: true, place: true, priceMinor: true, currency: true })
  .extend({
    price: typedPriceSchema.transform((typed, context) => {
      const price = settlePrice(typed);
      if (typeof price !== 'string') return price;
      const message = `market:problems.price.${price}`;
      context.addIssue({ code: 'custom', path: ['typed'], message });
      return z.NEVER;
    }),
  });

export type ListingEntries = z.input<typeof listingFormSchema>;
