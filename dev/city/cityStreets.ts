import type { Geometry, Position } from 'geojson';

import { buildStreetGraph, type StreetGraph } from './streetGraph';
import { cityFeatures } from './tiles';

const RIDEABLE = new Set(['primary', 'secondary', 'tertiary', 'street', 'path']);

let graph: StreetGraph | undefined;

function linesOf(geometry: Geometry): Position[][] {
  if (geometry.type === 'LineString') return [geometry.coordinates];
  return geometry.type === 'MultiLineString' ? geometry.coordinates : [];
}

/** Where a scooter may go in Chicago: no motorway, ramp, car park or railway. Built on first use. */
export function cityStreets(): StreetGraph {
  graph ??= buildStreetGraph(
    cityFeatures('road')
      .filter((road) => RIDEABLE.has(road.properties?.class))
      .flatMap((road) => linesOf(road.geometry))
      .map((line) => line.map(([lng = 0, lat = 0]) => ({ lat, lng }))),
  );
  return graph;
}
