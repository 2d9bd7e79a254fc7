import type { Rows } from './row';

export const GARAGE = {} satisfies Rows;
