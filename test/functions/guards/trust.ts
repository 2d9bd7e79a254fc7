import type { Guards } from './guard';

export const TRUST = {} satisfies Guards;
