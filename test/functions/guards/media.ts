import { MEDIA_LIMITS } from '@/domain/media/limits';

import { photoOf } from '../harness';
import type { Guards } from './guard';

export const MEDIA = {
  signUpload: {
    input: { id: 'file-1', kind: 'video', bytes: 1000 },
    wrong: [{ id: '../ann' }, { kind: 'page' }, { bytes: MEDIA_LIMITS.largestVideoBytes + 1 }],
  },
  removeUpload: { input: { url: photoOf('ann').url }, wrong: [{ url: '' }] },
} satisfies Guards;
