import { decode, encode } from '@mapbox/polyline';

import type { LatLng } from './point';

/** Five decimals, about a metre. */
export function encodePath(points: readonly LatLng[]): string {
  return encode(points.map(({ lat, lng }) => [lat, lng]));
}

export function decodePath(encoded: string): LatLng[] {
  return decode(encoded).map(([lat, lng]) => ({ lat, lng }));
}
