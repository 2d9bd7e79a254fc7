import type { Feature, FeatureCollection, Position } from 'geojson';

import { CITY_BOUNDS } from '../../city/chicago';
import type { MapColors } from './mapColors';

const { west, east, north, south } = CITY_BOUNDS;

// prettier-ignore
const CITY = [[west, south], [east, south], [east, north], [west, north]];

/** A rough Lake Michigan, so that the water does not end in a straight line with the tiles. */
// prettier-ignore
const LAKE = [
  [east, 41.805], [east, north], [-87.644, north], [-87.655, 42], [-87.672, 42.06],
  [-87.76, 42.16], [-87.83, 42.3], [-87.79, 42.72], [-87.89, 43.2], [-87.5, 44.3],
  [-86.9, 45.6], [-85.2, 45.9], [-86.2, 44.7], [-86.5, 43.7], [-86.22, 42.8],
  [-86.5, 42.1], [-86.85, 41.75], [-87.25, 41.62], [-87.5, 41.69], [-87.545, 41.76],
  [-87.574, 41.78], [-87.579, 41.797],
];

const area = (part: string, corners: Position[]): Feature => ({
  type: 'Feature',
  properties: { part },
  geometry: { type: 'Polygon', coordinates: [[...corners, ...corners.slice(0, 1)]] },
});

/** What covers the grid. */
export const SURROUNDINGS: FeatureCollection = {
  type: 'FeatureCollection',
  features: [area('city', CITY), area('lake', LAKE)],
};

const GRID_SQUARE_PX = 64;

/** One square of the grid that makes movement visible where there are no streets. */
export function gridSquare(colors: MapColors): ImageData {
  const pen = new OffscreenCanvas(GRID_SQUARE_PX, GRID_SQUARE_PX).getContext('2d');
  if (!pen) throw new Error('This browser cannot draw on a canvas.');
  pen.fillStyle = colors.grid;
  pen.fillRect(0, 0, GRID_SQUARE_PX, GRID_SQUARE_PX);
  pen.fillStyle = colors.ground;
  pen.fillRect(1, 1, GRID_SQUARE_PX, GRID_SQUARE_PX);
  return pen.getImageData(0, 0, GRID_SQUARE_PX, GRID_SQUARE_PX);
}
