import { SOCIAL_LIMITS } from '@/domain/social/limits';

import type { Guards } from './guard';

export const SOCIAL = {
  changeTie: {
    input: { riderId: 'ann', change: 'follow' },
    wrong: [{ riderId: 'ann/bob' }, { change: 'mute' }],
  },
  searchRiders: { input: { prefix: ' @Ann' }, wrong: [{ prefix: '@' }, { prefix: 'a~' }] },
  report: {
    input: { targetType: 'rider', targetId: 'ann', reason: 'spam', note: '' },
    wrong: [{ reason: 'slow' }, { note: 'x'.repeat(SOCIAL_LIMITS.longestReportNote + 1) }],
  },
} satisfies Guards;
