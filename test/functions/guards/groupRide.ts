import type { Guards } from './guard';

export const GROUP_RIDE = {} satisfies Guards;
