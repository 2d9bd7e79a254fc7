import type { Guards } from './guard';

export const PRIVACY = {
  hideEnds: {
    input: { circles: ['??'] },
    wrong: [
      { circles: [] },
      { circles: ['?'] },
      { circles: ['????'] },
      { circles: ['??', '?A', 'A?'] },
    ],
  },
} satisfies Guards;
