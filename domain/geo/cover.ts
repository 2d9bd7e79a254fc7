import { type CellTable, cellTable } from './geohash';
import {
  EARTH_RADIUS_M,
  type LatLng,
  METRES_PER_DEGREE,
  RADIANS_PER_DEGREE as RADIANS,
} from './point';

/** A run of neighbours in geohash order, both ends included. */
export interface GeohashRange {
  readonly first: string;
  readonly last: string;
}

/** How many degrees east, and as many west, a circle reaches between two latitudes. */
function reachBetween(centre: LatLng, radiusM: number, south: number, north: number): number {
  const arc = radiusM / EARTH_RADIUS_M;
  const centreLat = centre.lat * RADIANS;
  const widestLat = Math.asin(Math.max(-1, Math.min(1, Math.sin(centreLat) / Math.cos(arc))));
  const lat = Math.max(south * RADIANS, Math.min(north * RADIANS, widestLat));
  const cosine =
    (Math.cos(arc) - Math.sin(centreLat) * Math.sin(lat)) / (Math.cos(centreLat) * Math.cos(lat));
  return Math.acos(Math.max(-1, Math.min(1, cosine))) / RADIANS;
}

function ordersInCircle(centre: LatLng, radiusM: number, table: CellTable): number[] {
  const radiusDeg = radiusM / METRES_PER_DEGREE;
  const orders = new Set<number>();
  const lastRow = table.rowOf(centre.lat + radiusDeg);
  for (let row = table.rowOf(centre.lat - radiusDeg); row <= lastRow; row++) {
    const south = row * table.heightDeg - 90;
    const reach = reachBetween(centre, radiusM, south, south + table.heightDeg);
    const lastCol = Math.floor((centre.lng + reach + 180) / table.widthDeg);
    for (let col = Math.floor((centre.lng - reach + 180) / table.widthDeg); col <= lastCol; col++) {
      orders.add(table.orderOf(row, (col + table.cols) % table.cols));
    }
  }
  return [...orders].sort((a, b) => a - b);
}

/** The cells that a circle touches, and no others. */
export function cellsInCircle(centre: LatLng, radiusM: number, length: number): string[] {
  const table = cellTable(length);
  return ordersInCircle(centre, radiusM, table).map(table.geohashAt);
}

/** The same cells, as few ranges as their order allows. */
export function coverCircle(centre: LatLng, radiusM: number, length: number): GeohashRange[] {
  const table = cellTable(length);
  const runs: { first: number; last: number }[] = [];
  for (const order of ordersInCircle(centre, radiusM, table)) {
    const run = runs.at(-1);
    if (run?.last === order - 1) run.last = order;
    else runs.push({ first: order, last: order });
  }
  return runs.map(({ first, last }) => ({
    first: table.geohashAt(first),
    last: table.geohashAt(last),
  }));
}
