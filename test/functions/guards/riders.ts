import { NAME_LIMITS } from '@/domain/rider/names';

import { riderForm } from '../../support/backend';
import { photoOf } from '../harness';
import type { Guards } from './guard';

export const RIDERS = {
  checkHandle: { input: { handle: 'rider_01' }, notActive: 'ok' },
  createRider: { input: riderForm(), notActive: 'ok' },
  updateProfile: {
    input: { bio: 'Rides at dawn' },
    wrong: [
      { displayName: ' ' },
      { bio: 'x'.repeat(NAME_LIMITS.longestBio + 1) },
      { avatar: { ...photoOf('ann'), kind: 'video' } },
    ],
  },
} satisfies Guards;
