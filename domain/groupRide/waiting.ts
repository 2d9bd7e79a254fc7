import { type LatLng, metresBetween } from '../geo/point';
import { GROUP_LIMITS } from './limits';
import type { Summary } from './summary';

/** Away from the route, two riders who stand together may be at home. */
const LEAST_COMPANY = { onRoute: 1, elsewhere: 2 } as const;

/** Whether a rider who stands still is waiting with or for the group, and has not forgotten the ride. */
export function isWaiting(
  { riders, place }: Summary,
  riderId: string,
  at: LatLng,
  stillMs: number,
): boolean {
  const { atMeetingPointM, longestWaitMs, togetherM } = GROUP_LIMITS;
  const own = riders.find((rider) => rider.riderId === riderId);
  if (own?.signal) return true;
  // Others who come by must not bring a hidden rider back.
  if (!own?.sighting || stillMs >= longestWaitMs) return false;

  const company = riders.filter(
    (rider) => rider !== own && rider.sighting && metresBetween(rider.sighting.at, at) <= togetherM,
  );
  const least = LEAST_COMPANY[own.alongM === null ? 'elsewhere' : 'onRoute'];
  return company.length >= least || metresBetween(place, at) <= atMeetingPointM;
}
