import type { StyleSpecification } from 'maplibre-gl';

import { CITY_BOUNDS, CITY_TILES, LOWEST_ZOOM } from '../../city/chicago';
import { TOOLS_URL } from '../addresses';
import { groundLayers } from './groundLayers';
import { labelLayers } from './labelLayers';
import type { MapColors } from './mapColors';
import { roadLayers } from './roadLayers';
import { SURROUNDINGS } from './surroundings';

export const GRID_IMAGE = 'grid';

export function mapStyle(colors: MapColors): StyleSpecification {
  const { west, south, east, north } = CITY_BOUNDS;
  return {
    version: 8,
    transition: { duration: 0 },
    sources: {
      surroundings: { type: 'geojson', data: SURROUNDINGS, maxzoom: CITY_TILES.zoom },
      city: {
        type: 'vector',
        tiles: [`${TOOLS_URL}/city/tiles/{z}/{x}/{y}.mvt`],
        bounds: [west, south, east, north],
        minzoom: LOWEST_ZOOM,
        maxzoom: CITY_TILES.zoom,
      },
    },
    layers: [
      { id: 'grid', type: 'background', paint: { 'background-pattern': GRID_IMAGE } },
      ...groundLayers(colors),
      ...roadLayers(colors),
      ...labelLayers(colors),
    ],
  };
}
