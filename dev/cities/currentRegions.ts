import { metresBetween } from '../../domain/geo/point';
import type { Place } from './places';

/** A row of the GeoNames package that also names the regions. It has no id. */
type CurrentPlace = Record<'name' | 'lat' | 'lng' | 'country' | 'admin1' | 'admin2', string>;

/** How far GeoNames may have moved a town's centre. */
const MOVED_M = 10_000;
/** Any place this close is the same one, renamed. */
const SAME_SPOT_M = 100;
/** Each band of latitude is wider than `MOVED_M`. */
const BANDS_PER_DEGREE = 10;

const bandOf = (country: string, lat: number, step = 0) =>
  `${country} ${Math.floor(lat * BANDS_PER_DEGREE) + step}`;

/**
 * Countries renumber their regions, so a code means something only beside names of the same date.
 * A place takes its codes from its own row in the current list. Without a row, it keeps its old
 * region only if its nearest neighbour is in that region today.
 */
export function withCurrentRegions(
  places: readonly Place[],
  current: readonly CurrentPlace[],
): Place[] {
  const bands: Record<string, CurrentPlace[]> = {};
  for (const row of current) (bands[bandOf(row.country, Number(row.lat))] ??= []).push(row);

  return places.map((place) => {
    const centre = { lat: place.latitude, lng: place.longitude };
    const awayM = ({ lat, lng }: CurrentPlace) =>
      metresBetween(centre, { lat: Number(lat), lng: Number(lng) });
    const near = [-1, 0, 1]
      .flatMap((step) => bands[bandOf(place.countryCode, centre.lat, step)] ?? [])
      .filter((row) => awayM(row) <= MOVED_M)
      .sort((a, b) => awayM(a) - awayM(b));
    const own =
      near.find(({ name }) => name === place.name) ?? near.find((row) => awayM(row) <= SAME_SPOT_M);
    const confirmed = near[0]?.admin1 === place.admin1Code ? place.admin1Code : undefined;
    return { ...place, admin1Code: own?.admin1 ?? confirmed, admin2Code: own?.admin2 };
  });
}
