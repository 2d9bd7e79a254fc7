import type { Rows } from './row';

export const GROUP_RIDE = {} satisfies Rows;
