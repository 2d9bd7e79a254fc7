/** The fields of a GeoNames record that the city list is made from. */
export interface Place {
  readonly geonameId: number;
  readonly name: string;
  readonly asciiName?: string;
  readonly alternateNames?: readonly string[];
  readonly latitude: number;
  readonly longitude: number;
  readonly featureCode: string;
  readonly countryCode: string;
  readonly admin1Code?: string;
  readonly admin2Code?: string;
  readonly population: number;
}

const MIN_POPULATION = 15_000;
const CAPITAL = 'PPLC';
/** Sections and wards of a city, then historical, abandoned and destroyed places. */
const NOT_CITIES = new Set(['PPLX', 'PPLA5', 'PPLH', 'PPLCH', 'PPLQ', 'PPLW']);

/** Districts that GeoNames files as towns. They would split one city's riders between tables. */
const DISTRICT_NAMES: Readonly<Record<string, RegExp>> = {
  FR: /^(Paris|Lyon|Marseille) \d/,
  HU: /kerület/,
  RO: /^Sector \d/,
  'US.NY': /^(Manhattan|Brooklyn|Queens|The Bronx|Staten Island)$/,
};

export const regionCode = (place: Place) => `${place.countryCode}.${place.admin1Code}`;

export function isCity(place: Place): boolean {
  const districts = DISTRICT_NAMES[regionCode(place)] ?? DISTRICT_NAMES[place.countryCode];
  if (NOT_CITIES.has(place.featureCode) || districts?.test(place.name)) return false;
  // A city's extent is estimated from its population, so even a capital needs one.
  return place.population >= (place.featureCode === CAPITAL ? 1 : MIN_POPULATION);
}
