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
