import type { Guards } from './guard';

export const CLANS = {} satisfies Guards;
