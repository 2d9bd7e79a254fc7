import type { LatLng } from '../geo/point';

export interface City extends LatLng {
  /** The GeoNames id. */
  readonly id: number;
  readonly name: string;
  /** ISO 3166-1 alpha-2. */
  readonly country: string;
  readonly population: number;
}

export interface ListedCity extends City {
  /** What tells namesakes apart, in English: "Illinois, United States". */
  readonly area: string;
}

/** A fit to about 12,000 real boundaries. */
export function estimatedAreaKm2({ population }: Pick<City, 'population'>): number {
  return 0.0432 * population ** 0.639;
}

export function estimatedRadiusM(city: Pick<City, 'population'>): number {
  return 1000 * Math.sqrt(estimatedAreaKm2(city) / Math.PI);
}
