import type { ExpressionSpecification } from 'maplibre-gl';

/** A value for each of a few whole zooms. */
type Stops = Readonly<Record<number, number>>;

export function byZoom(stops: Stops): ExpressionSpecification {
  const pairs = Object.entries(stops).flatMap(([zoom, value]) => [Number(zoom), value]);
  return ['interpolate', ['exponential', 1.5], ['zoom'], ...pairs];
}

export function oneOf(property: string, values: readonly string[]): ExpressionSpecification {
  return ['in', ['get', property], ['literal', values]];
}

export const fromCity = (layer: string) => ({ source: 'city', 'source-layer': layer }) as const;
