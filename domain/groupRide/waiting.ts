import { type LatLng, metresBetween } from '../geo/point';
import { GROUP_LIMITS } from './limits';
import type { Summary } from './summary';

/** Whether a rider who stands still is waiting with or for the group, and has not forgotten the ride. */
export function isWaiting(
  { riders, place }: Summary,
  riderId: string,
  at: LatLng,
  stillMs: number,
): boolean {
  const { atMeetingPointM, longestWaitMs, togetherM } = GROUP_LIMITS;
  if (riders.some((rider) => rider.riderId === riderId && rider.signal)) return true;
  const hasCompany = riders.some(
    ({ sighting }) =>
      sighting && sighting.riderId !== riderId && metresBetween(sighting.at, at) <= togetherM,
  );
  return stillMs < longestWaitMs && (hasCompany || metresBetween(place, at) <= atMeetingPointM);
}
