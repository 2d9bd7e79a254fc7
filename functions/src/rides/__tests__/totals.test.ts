import * as fc from 'fast-check';

import { withoutRide, withRide } from '../totals';

test('totals stay exact to the metre, and deleting every ride leads back to nothing', () => {
  const nothing = { totalKm: 0, rideCount: 0, rankLevel: 0 };
  const lengths = fc.array(fc.integer({ min: 200, max: 400_000 }), { maxLength: 500, size: 'max' });
  fc.assert(
    fc.property(lengths, (metres) => {
      const rides = metres.map((length) => ({ distanceKm: length / 1000, flag: null }));
      const totals = rides.reduce(withRide, nothing);

      expect(totals.totalKm).toBe(metres.reduce((sum, length) => sum + length, 0) / 1000);
      expect(rides.reduce(withoutRide, totals)).toEqual(nothing);
    }),
    { seed: 1 },
  );
});
