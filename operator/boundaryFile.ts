import { z } from 'zod';

import type { City } from '@/domain/cities/city';
import { findCity } from '@/domain/cities/cityList';
import { type LatLng, metresBetween } from '@/domain/geo/point';
import { type Boundary, MOST_SPANS, packBoundary, spansOf } from '@/domain/world/boundary';
import { isInAny } from '@/domain/world/box';
import { cellAt } from '@/domain/world/cells';

interface CityBoundary {
  readonly city: City;
  readonly boundary: Boundary;
}

/** The list's place for a city can lie just outside its boundary, but not this far. */
const FARTHEST_KM = 25;
const DEGREES = 'A position must be [longitude, latitude] in degrees (WGS 84)';
const CITY_ID = "It needs the city's GeoNames id, a whole number";

const position = z
  .tuple(
    [z.number(DEGREES).min(-180).max(180), z.number(DEGREES).min(-90).max(90)],
    z.number(),
    DEGREES,
  )
  .transform(([lng, lat]): LatLng => ({ lat, lng }));
const rings = z.array(z.array(position).min(4, 'A ring needs at least 4 positions')).min(1);

const featureSchema = z.object({
  properties: z.object(
    { geonamesId: z.coerce.number(CITY_ID).int(CITY_ID) },
    'It needs a geonamesId',
  ),
  geometry: z.discriminatedUnion(
    'type',
    [
      z.object({ type: z.literal('Polygon'), coordinates: rings.transform((one) => [one]) }),
      z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(rings) }),
    ],
    'It must be a Polygon or a MultiPolygon',
  ),
});

const featuresSchema = z.union([
  z
    .object({ type: z.literal('FeatureCollection'), features: z.array(z.unknown()).min(1) })
    .transform(({ features }) => features),
  z.looseObject({ type: z.literal('Feature') }).transform((feature) => [feature]),
]);

function faultInRing(ring: readonly LatLng[]): string | undefined {
  const [first, last] = [ring[0], ring.at(-1)];
  if (first?.lat !== last?.lat || first?.lng !== last?.lng)
    return 'A ring must end where it starts';
  const leaps = ring.some(({ lng }, index) => Math.abs(lng - (ring[index - 1]?.lng ?? lng)) > 180);
  return leaps ? 'A ring crosses the antimeridian; split it there' : undefined;
}

/** The boundary, or what is wrong with the feature. */
function readFeature(feature: unknown): CityBoundary | string {
  const { data, error } = featureSchema.safeParse(feature);
  if (!data) {
    const [{ message, path } = { message: error.message, path: [] }] = error.issues;
    return path.length > 0 ? `${message} (at ${z.core.toDotPath(path)})` : message;
  }
  const { properties, geometry } = data;
  const city = findCity(properties.geonamesId);
  if (!city) return `The app's list has no city with the GeoNames id ${properties.geonamesId}`;
  const fault = geometry.coordinates.flat().map(faultInRing).find(Boolean);
  if (fault) return fault;

  const spans = spansOf(geometry.coordinates);
  if (spans.length === 0) return `The shape for ${city.name} is too small to hold a cell`;
  if (spans.length > MOST_SPANS) return `The shape for ${city.name} is too large for a city`;
  const isNear = (corner: LatLng): boolean => metresBetween(corner, city) <= FARTHEST_KM * 1000;
  if (!isInAny(spans)(cellAt(city)) && !geometry.coordinates.flat(2).some(isNear))
    return `The shape is over ${FARTHEST_KM} km from ${city.name}; check the id, and that longitude comes first`;
  return { city, boundary: packBoundary(spans) };
}

function parseJson(text: string): unknown {
  try {
    // Trimming also drops the byte order mark that some Windows tools write.
    return JSON.parse(text.trim());
  } catch (cause) {
    throw new Error(`The file is not JSON. ${cause}`, { cause });
  }
}

/** Throws, naming each faulty feature, unless the whole file is sound. */
export function readBoundaries(geoJson: string): CityBoundary[] {
  const features = featuresSchema.safeParse(parseJson(geoJson)).data;
  if (!features)
    throw new Error('The file must hold a GeoJSON Feature, or a FeatureCollection of some.');

  const found = new Map<number, CityBoundary>();
  const faults: string[] = [];
  features.map(readFeature).forEach((read, index) => {
    const note = (fault: string): unknown => faults.push(`Feature ${index + 1}: ${fault}.`);
    if (typeof read === 'string') note(read);
    else if (found.has(read.city.id))
      note(`${read.city.name} comes twice; make it one MultiPolygon`);
    else found.set(read.city.id, read);
  });
  if (faults.length > 0) throw new Error(faults.join('\n'));
  return [...found.values()];
}
