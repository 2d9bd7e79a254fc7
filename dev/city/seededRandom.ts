import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

/** Draws a number from `least` up to `most`. */
export type Draw = (least: number, most: number) => number;

export function seededRandom(seed: number): Draw {
  const generator = mersenne(seed);
  return (least, most) => least + (most - least) * uniformFloat64(generator);
}
