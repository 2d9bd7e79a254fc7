import type { Guards } from './guard';

export const WORLD = {} satisfies Guards;
