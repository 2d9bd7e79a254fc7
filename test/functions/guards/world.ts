import { upload } from '../uploads';
import type { Guards } from './guard';

export const WORLD = {
  submitExploration: { input: upload({ seconds: 200 }), wrong: [{ legs: [] }, { fixes: 7 }] },
} satisfies Guards;
