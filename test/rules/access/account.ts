import type { Rows } from './row';

export const ACCOUNT = {} satisfies Rows;
