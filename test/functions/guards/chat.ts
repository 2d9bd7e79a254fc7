import type { Guards } from './guard';

export const CHAT = {} satisfies Guards;
