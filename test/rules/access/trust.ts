import type { Rows } from './row';

export const TRUST = {} satisfies Rows;
