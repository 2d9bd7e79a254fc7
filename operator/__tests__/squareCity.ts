import { outlineOf } from '@/domain/world/box';
import { cellAt } from '@/domain/world/cells';
import { toPolygon } from '@/lib/utils/geoJson';

export const PARIS = 2988507;

/** A feature of 20 cells by 20. */
export function squareCity(geonamesId: unknown = PARIS, around = { lat: 48.85, lng: 2.35 }) {
  const { row, col } = cellAt(around);
  const square = outlineOf({ south: row - 10, north: row + 9, west: col - 10, east: col + 9 });
  return { type: 'Feature', properties: { geonamesId }, geometry: toPolygon(square) };
}
