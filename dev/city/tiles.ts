import { readFileSync } from 'node:fs';
import path from 'node:path';

import { VectorTile } from '@mapbox/vector-tile';
import type { Feature } from 'geojson';
import { PbfReader } from 'pbf';

import { CITY_TILES } from './chicago';

const FOLDER = path.join(
  path.dirname(require.resolve('@mapbox/mvt-fixtures/package.json')),
  'real-world/chicago',
);

/** A tile without layers, which is what a map gets for anywhere outside the city. */
export const EMPTY_TILE = new Uint8Array();

export function streetTile(x: number, y: number): Uint8Array {
  const { zoom, west, east, north, south } = CITY_TILES;
  if (x < west || x > east || y < north || y > south) return EMPTY_TILE;
  return readFileSync(path.join(FOLDER, `${zoom}-${x}-${y}.mvt`));
}

/** One layer of the whole city. Tiles overlap a little, so their edges come twice. */
export function cityFeatures(layerName: string): Feature[] {
  const { zoom, west, east, north, south } = CITY_TILES;
  const features: Feature[] = [];
  for (let x: number = west; x <= east; x++) {
    for (let y: number = north; y <= south; y++) {
      const layer = new VectorTile(new PbfReader(streetTile(x, y))).layers[layerName];
      for (let index = 0; layer && index < layer.length; index++) {
        features.push(layer.feature(index).toGeoJSON(x, y, zoom));
      }
    }
  }
  return features;
}
