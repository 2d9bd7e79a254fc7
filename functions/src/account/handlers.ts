import type { ACCOUNT_INPUTS } from '@/domain/account/callables';

import type { Handlers } from '../core/callable';
import { sendFeedback } from './feedback';
import { addPasskey, beginPasskey, removePasskey } from './passkeys';
import { beginPasskeySignIn, verifyPasskey } from './passkeySignIn';

export const ACCOUNT_HANDLERS: Pick<Handlers, keyof typeof ACCOUNT_INPUTS> = {
  beginPasskey: [beginPasskey, 'seldom'],
  addPasskey: [addPasskey, 'seldom'],
  removePasskey: [removePasskey, 'seldom'],
  beginPasskeySignIn: [beginPasskeySignIn, 'unpaced'],
  verifyPasskey: [verifyPasskey, 'unpaced'],
  sendFeedback: [sendFeedback, 'unpaced'],
};
