import type { Rows } from './row';

export const MARKET = {} satisfies Rows;
