import type { Rows } from './row';

export const CHAT = {} satisfies Rows;
