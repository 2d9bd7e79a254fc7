import type { Guards } from './guard';

export const ACCOUNT = {} satisfies Guards;
