import type { Rows } from './row';

export const MEETUPS = {} satisfies Rows;
