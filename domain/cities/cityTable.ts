export type AreaRow = readonly [
  country: string,
  /** Empty where the country says enough. */
  region: string,
  /** The region's usual abbreviation, such as "IL". */
  abbreviation?: string,
];

export type CityRow = readonly [
  id: number,
  name: string,
  lat: number,
  lng: number,
  population: number,
  areaIndex: number,
  /** Already folded, and joined by `NAME_END`. */
  otherNames?: string,
];

/** The shape of cities.json, which `npm run make:cities` writes from GeoNames. */
export interface CityTable {
  readonly credit: string;
  /** By ISO code: the English name, then other names that riders type. */
  readonly countries: Readonly<Record<string, readonly string[]>>;
  readonly areas: readonly AreaRow[];
  /** Largest first. */
  readonly cities: readonly CityRow[];
}

/** Folding removes this character, so nothing typed can match across two names. */
export const NAME_END = '|';

/** Loaded on first use, since most launches never look up a city. */
export function cityTable(): CityTable {
  return require('./cities.json') as CityTable;
}
