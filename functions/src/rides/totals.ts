import type { RiderTotals } from '@/domain/callables';
import type { RideFigures } from '@/domain/ride/ride';
import { rankLevelFor } from '@/domain/rider/ranks';

type Earnings = Pick<RideFigures, 'distanceKm' | 'flag'>;

const METRES_PER_KM = 1000;

// Sums are taken in whole metres, so that no number of rides lets float error build up.
export const toMetres = (km: number): number => Math.round(km * METRES_PER_KM);

function shifted(totals: RiderTotals, ride: Earnings, sign: 1 | -1): RiderTotals {
  if (ride.flag !== null) return totals;
  const totalKm = (toMetres(totals.totalKm) + sign * toMetres(ride.distanceKm)) / METRES_PER_KM;
  return { totalKm, rideCount: totals.rideCount + sign, rankLevel: rankLevelFor(totalKm) };
}

export const withRide = (totals: RiderTotals, ride: Earnings): RiderTotals =>
  shifted(totals, ride, 1);

export const withoutRide = (totals: RiderTotals, ride: Earnings): RiderTotals =>
  shifted(totals, ride, -1);
