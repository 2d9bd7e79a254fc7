import { type City, estimatedRadiusM } from '../cities/city';
import { type LatLng, travel, wrapLng } from '../geo/point';
import { type Box, isInAny, joinedInRows } from './box';
import { type Cell, CELLS } from './cells';

/** A city's ground: the cells whose middles lie inside it, as boxes that are one row high. */
export type Spans = readonly Box[];

/** An outline, then its holes. */
type Rings = readonly (readonly LatLng[])[];

/** `boundaries/{cityId}`, which the operator imports. */
export interface Boundary {
  readonly cellCount: number;
  /** Each span's row, first column and last column. */
  readonly spans: string;
}

/** About 300 kB. Berlin takes under 500. */
export const MOST_SPANS = 20_000;
const RADIX = 36;
const CIRCLE_CORNERS = 180;

/** In rows and columns, with the middles of cells at whole numbers. */
const onGrid = ({ lat, lng }: LatLng) => ({
  y: (lat + 90) / CELLS.heightDeg - 0.5,
  x: (lng + 180) / CELLS.widthDeg - 0.5,
});

/** Along a row, each edge that is crossed leads in or out by turns. */
function spansWithin(rings: Rings): Box[] {
  const crossings: Record<number, number[]> = {};
  for (const corners of rings.map((ring) => ring.map(onGrid))) {
    corners.forEach((to, index) => {
      const from = corners.at(index - 1) ?? to;
      const slant = (to.x - from.x) / (to.y - from.y);
      for (let row = Math.ceil(Math.min(from.y, to.y)); row < Math.max(from.y, to.y); row++)
        (crossings[row] ??= []).push(Math.ceil(from.x + (row - from.y) * slant));
    });
  }
  return Object.entries(crossings).flatMap(([row, cols]) =>
    cols
      .sort((a, b) => a - b)
      .flatMap((west, index) => {
        const east = (cols[index + 1] ?? west) - 1;
        return index % 2 === 0 && west <= east ? { south: +row, north: +row, west, east } : [];
      }),
  );
}

export const spansOf = (polygons: readonly Rings[]): Spans =>
  joinedInRows(polygons.flatMap(spansWithin));

/** For a city without an imported boundary. */
export function estimatedSpans(city: City): Spans {
  const circle = Array.from({ length: CIRCLE_CORNERS }, (_, corner) => {
    const { lat, lng } = travel(city, (corner * 360) / CIRCLE_CORNERS, estimatedRadiusM(city));
    return { lat, lng: city.lng + wrapLng(lng - city.lng) };
  });
  return spansOf([[circle]]);
}

export const cellCountOf = (spans: Spans): number =>
  spans.reduce((sum, { west, east }) => sum + east - west + 1, 0);

export function packBoundary(spans: Spans): Boundary {
  const packed = spans.map(({ south, west, east }) =>
    [south, west, east].map((value) => value.toString(RADIX)).join(','),
  );
  return { cellCount: cellCountOf(spans), spans: packed.join(' ') };
}

export function unpackBoundary({ spans }: Boundary): Spans {
  return spans.split(' ').map((span) => {
    const [row = 0, west = 0, east = 0] = span.split(',').map((value) => parseInt(value, RADIX));
    return { south: row, north: row, west, east };
  });
}

/** From 0 to 1. */
export const coverageOf = (spans: Spans, explored: readonly Cell[]): number =>
  explored.filter(isInAny(spans)).length / Math.max(1, cellCountOf(spans));
