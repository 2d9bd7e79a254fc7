import { type LatLng, metresBetween } from '../geo/point';
import { type City, estimatedRadiusM, type ListedCity } from './city';
import { cityMatches } from './cityMatches';
import { type AreaRow, type CityRow, cityTable } from './cityTable';

function areaOf([id, , , , , areaIndex]: CityRow): AreaRow {
  const area = cityTable().areas[areaIndex];
  if (!area) throw new Error(`City ${id} has no area. Run "npm run make:cities".`);
  return area;
}

function toCity(row: CityRow): City {
  const [id, name, lat, lng, population] = row;
  const [country] = areaOf(row);
  return { id, name, country, population, lat, lng };
}

function toListedCity(row: CityRow): ListedCity {
  const [country, region] = areaOf(row);
  const countryName = cityTable().countries[country]?.[0] ?? country;
  return { ...toCity(row), area: region ? `${region}, ${countryName}` : countryName };
}

export function findCity(id: number): City | undefined {
  const row = cityTable().cities.find((city) => city[0] === id);
  return row && toCity(row);
}

/** Finds cities by name, which a region or a country may follow: "springfield illinois". */
export function searchCities(typed: string, limit = 20): ListedCity[] {
  if (!(limit >= 0)) throw new RangeError(`The limit must be zero or more, not ${limit}.`);
  return cityMatches(typed).slice(0, limit).map(toListedCity);
}

/** The name of the largest city that reaches a place, or else of the one whose edge is nearest. */
export function cityNameAt(place: LatLng): string {
  let nearest = { name: '', gapM: Infinity };
  for (const [, name, lat, lng, population] of cityTable().cities) {
    const gapM = metresBetween(place, { lat, lng }) - estimatedRadiusM({ population });
    if (gapM <= 0) return name;
    if (gapM < nearest.gapM) nearest = { name, gapM };
  }
  return nearest.name;
}
