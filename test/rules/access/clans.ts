import type { Rows } from './row';

export const CLANS = {} satisfies Rows;
