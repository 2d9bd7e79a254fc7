import type { Guards } from './guard';

export const MEETUPS = {} satisfies Guards;
