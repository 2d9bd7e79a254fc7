import type { Guards } from './guard';

export const GARAGE = {} satisfies Guards;
