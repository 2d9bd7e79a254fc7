import { decode, encode } from 'jpeg-js';

import type { Size } from '@/domain/media/prints';

const [TEXT, SHORT, LONG, FRACTIONS] = [2, 3, 4, 5];
const hex = (value: number, bytes = 4) => value.toString(16).padStart(2 * bytes, '0');
const tag = (id: number, type: number, count: number, value: number) =>
  hex(id, 2) + hex(type, 2) + hex(count) + hex(value);
const table = (...tags: string[]) => hex(tags.length, 2) + tags.join('') + hex(0);
const letter = (text: string) => text.charCodeAt(0) << 24;

/** EXIF that says 10.5 N, 20.5 E. */
function exifOf(orientation: number): Buffer {
  const [gpsAt, latitudeAt, longitudeAt] = [38, 92, 116];
  const parts = [
    '4d4d002a00000008',
    table(tag(0x112, SHORT, 1, orientation << 16), tag(0x8825, LONG, 1, gpsAt)),
    table(
      tag(1, TEXT, 2, letter('N')),
      tag(2, FRACTIONS, 3, latitudeAt),
      tag(3, TEXT, 2, letter('E')),
      tag(4, FRACTIONS, 3, longitudeAt),
    ),
    ...[10, 20].flatMap((degrees) => [degrees, 1, 30, 1, 0, 1]).map((value) => hex(value)),
  ];
  return Buffer.concat([Buffer.from('Exif\0\0'), Buffer.from(parts.join(''), 'hex')]);
}

/** A gradient with a location, for a file chooser. */
export function taggedPhoto(name: string, { w, h }: Size, orientation = 1) {
  const data = Buffer.alloc(4 * w * h);
  for (let pixel = 0; pixel < w * h; pixel++) {
    data.set([((pixel % w) / w) * 255, (pixel / w / h) * 255, 160, 255], 4 * pixel);
  }
  const pixels = { data, width: w, height: h, exifBuffer: exifOf(orientation) };
  return { name, mimeType: 'image/jpeg', buffer: encode(pixels).data };
}

/** Whether a file has any of the tags in which photos and videos carry a location. */
export const hasTags = (file: Buffer): boolean =>
  /Exif\0|ns\.adobe\.com|©xyz|ISO6709|[+-]\d\d\.\d+[+-]\d{3}\.\d+/.test(file.toString('latin1'));

const GRID = 4;

function brightnessGrid(jpeg: Buffer): number[] {
  const { data, width, height } = decode(jpeg);
  const cells = Array<number>(GRID * GRID).fill(0);
  const pixels = width * height;
  for (let pixel = 0; pixel < pixels; pixel++) {
    const row = Math.floor((pixel / pixels) * GRID);
    const column = Math.floor(((pixel % width) / width) * GRID);
    cells[row * GRID + column]! += (data[4 * pixel + 1]! * cells.length) / pixels;
  }
  return cells;
}

/** From 0 to 255, how differently light and dark lie in two pictures. It heeds no orientation tag. */
export function unlikeness(one: Buffer, other: Buffer): number {
  const cells = brightnessGrid(other);
  return Math.max(...brightnessGrid(one).map((cell, index) => Math.abs(cell - cells[index]!)));
}
