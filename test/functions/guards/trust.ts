import { encodePath } from '@/domain/geo/polyline';
import { AREA_LIMITS } from '@/domain/privacy/limits';
import { MODERATION_LIMITS } from '@/domain/trust/moderation';

import type { Guards } from './guard';

const notActive = 'not_moderator';
const longNote = { note: 'x'.repeat(MODERATION_LIMITS.longestNote + 1) };

export const TRUST = {
  readCases: { input: { status: 'open', after: null }, notActive, wrong: [{ status: 'all' }] },
  readDecisions: { input: { after: null }, notActive, wrong: [{ after: [1, 'a/b'] }] },
  readFeedback: { input: { after: null }, notActive },
  decideCase: {
    input: { caseId: 'abc', decision: 'hide', reportCount: 1, note: '' },
    notActive,
    wrong: [{ decision: 'delete' }, { caseId: 'a/b' }, longNote],
  },
  hideRider: { input: { riderId: 'ann', note: '' }, notActive, wrong: [longNote] },
  // Any rider can delete their own account, whatever its status.
  deleteAccount: {
    input: { riderId: 'another', eraseWords: true },
    notActive: 'not_allowed',
    wrong: [{ eraseWords: null }],
  },
  isAccountGone: {
    input: { riderId: 'ann' },
    signedOut: 'ok',
    notActive: 'ok',
    wrong: [{ riderId: 'a/b' }],
  },
  saveArea: {
    input: {
      id: 'home',
      name: '🛴'.repeat(AREA_LIMITS.longestName / 2),
      outline: '?'.repeat(AREA_LIMITS.longestOutline),
    },
    wrong: [
      { id: 'a_b' },
      { name: '' },
      { name: `${'🛴'.repeat(AREA_LIMITS.longestName / 2)}a` },
      { outline: '' },
      { outline: '????' },
      { outline: encodePath([0, 1, 91].map((lat) => ({ lat, lng: 0 }))) },
      { outline: '41.88, -87.63' },
      { outline: '?'.repeat(AREA_LIMITS.longestOutline + 1) },
    ],
  },
} satisfies Guards;
