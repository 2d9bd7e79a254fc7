import { uniqueEmail } from '../../support/backend';
import type { Guards } from './guard';

export const SIGN_IN = {
  requestSignInCode: { input: { email: uniqueEmail() }, signedOut: 'ok', notActive: 'ok' },
  verifySignInCode: {
    input: { email: uniqueEmail(), code: '000000' },
    signedOut: 'code_expired',
    notActive: 'code_expired',
  },
} satisfies Guards;
