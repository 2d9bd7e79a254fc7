import { type LatLng, wrapLng } from './point';

const DIGITS = '0123456789bcdefghjkmnpqrstuvwxyz';
const BITS_PER_DIGIT = 5;

/** The cells of one geohash length, as a table that starts in the south-west. */
export interface CellTable {
  readonly rows: number;
  readonly cols: number;
  readonly heightDeg: number;
  readonly widthDeg: number;
  rowOf(lat: number): number;
  colOf(lng: number): number;
  /** A cell's place in the sorted list of all geohashes of this length. */
  orderOf(row: number, col: number): number;
  geohashAt(order: number): string;
}

export function cellTable(length: number): CellTable {
  const bits = length * BITS_PER_DIGIT;
  const rowBits = Math.floor(bits / 2);
  const colBits = bits - rowBits;
  const rows = 2 ** rowBits;
  const cols = 2 ** colBits;
  const heightDeg = 180 / rows;
  const widthDeg = 360 / cols;
  return {
    rows,
    cols,
    heightDeg,
    widthDeg,
    rowOf: (lat) => Math.max(0, Math.min(rows - 1, Math.floor((lat + 90) / heightDeg))),
    colOf: (lng) => Math.min(cols - 1, Math.floor((wrapLng(lng) + 180) / widthDeg)),
    orderOf(row, col) {
      let order = 0;
      for (let bit = 0; bit < bits; bit++) {
        const [value, width] = bit % 2 === 0 ? [col, colBits] : [row, rowBits];
        order = order * 2 + ((value >> (width - 1 - (bit >> 1))) & 1);
      }
      return order;
    },
    geohashAt: (order) =>
      [...order.toString(DIGITS.length).padStart(length, '0')]
        .map((digit) => DIGITS.charAt(parseInt(digit, DIGITS.length)))
        .join(''),
  };
}

export function geohashOf({ lat, lng }: LatLng, length: number): string {
  const table = cellTable(length);
  return table.geohashAt(table.orderOf(table.rowOf(lat), table.colOf(lng)));
}
