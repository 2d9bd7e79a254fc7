import { packFixes } from '@/domain/ride/packedFixes';
import type { RideUpload } from '@/domain/ride/upload';
import { DAY_MS } from '@/domain/time';

import { cityStreets } from '../city/cityStreets';
import { fixesAlong } from '../city/pathFollower';
import { findRoute } from '../city/route';
import type { SampleRider } from './cast';

const LONGEST_RIDE_KM = 45;

export const pastRideCount = ({ pastKm }: SampleRider): number =>
  Math.ceil(pastKm / LONGEST_RIDE_KM);

/** One ride a day, going back from yesterday. Its id is fixed, so sending it again adds nothing. */
export function pastRide(rider: SampleRider, index: number): RideUpload {
  const route = findRoute(cityStreets(), {
    from: rider.patch.centre,
    km: rider.pastKm / pastRideCount(rider),
    seed: rider.seed * 100 + index,
  });
  const from = Date.now() - (index + 1) * DAY_MS;
  const fixes = fixesAlong(route, rider.kmh, from);
  return {
    id: `past-${index}`,
    legs: [{ from, to: fixes.at(-1)?.at ?? from }],
    fixes: packFixes(fixes),
  };
}
