import type { Rows } from './row';

export const WORLD = {} satisfies Rows;
