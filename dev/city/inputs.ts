import { z } from 'zod';

export const placeSchema = z.object({
  lat: z.number('A latitude is a number from -90 to 90.').min(-90).max(90),
  lng: z.number('A longitude is a number from -180 to 180.').min(-180).max(180),
});

export const routeKmSchema = z
  .number('A length is above 0 and at most 500 km.')
  .positive()
  .max(500);
