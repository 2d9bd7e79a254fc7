import type { Guards } from './guard';

export const MARKET = {} satisfies Guards;
