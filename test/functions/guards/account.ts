import { FEEDBACK_LIMITS } from '@/domain/account/feedback';

import type { Guards } from './guard';

const signed = { challenge: 'AAAA', credentialId: 'AAAA', clientDataJSON: 'AAAA' };

export const ACCOUNT = {
  beginPasskey: { input: {} },
  addPasskey: {
    input: { ...signed, attestationObject: 'AAAA' },
    wrong: [{ credentialId: 'a/b' }, { attestationObject: 'A'.repeat(20_000) }],
  },
  removePasskey: { input: { id: 'abc' }, notActive: 'ok', wrong: [{ id: 'a/b' }] },
  beginPasskeySignIn: { input: {}, signedOut: 'ok', notActive: 'ok' },
  verifyPasskey: {
    input: { ...signed, authenticatorData: 'AAAA', signature: 'AAAA' },
    signedOut: 'passkey_failed',
    notActive: 'passkey_failed',
    wrong: [{ challenge: '' }, { signature: null }],
  },
  sendFeedback: {
    input: { topic: 'idea', message: 'Night rides' },
    wrong: [
      { topic: 'gossip' },
      { message: ' \n' },
      { message: 'x'.repeat(FEEDBACK_LIMITS.longestMessage + 1) },
    ],
  },
} satisfies Guards;
