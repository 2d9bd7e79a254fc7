import { z } from 'zod';

import { idSchema } from '../id';
import type { QueryShapes } from '../queryShape';
import { feedbackSchema } from './feedback';
import {
  type NewPasskeyPrompt,
  newPasskeySchema,
  type PasskeyPrompt,
  passkeyProofSchema,
} from './passkey';

export const ACCOUNT_INPUTS = {
  beginPasskey: z.strictObject({}),
  addPasskey: newPasskeySchema,
  removePasskey: z.strictObject({ id: idSchema }),
  beginPasskeySignIn: z.strictObject({}),
  verifyPasskey: passkeyProofSchema,
  sendFeedback: feedbackSchema,
} as const;

export interface AccountOutputs {
  beginPasskey: NewPasskeyPrompt;
  addPasskey: null;
  removePasskey: null;
  beginPasskeySignIn: PasskeyPrompt;
  verifyPasskey: { token: string };
  sendFeedback: null;
}

export const ACCOUNT_QUERIES = {
  ownPasskeys: { collection: 'passkeys', where: { userId: '==' }, orderBy: {} },
  expiredPasskeyChallenges: {
    collection: 'passkeyChallenges',
    where: { expiresAt: '<=' },
    orderBy: { expiresAt: 'asc' },
  },
} as const satisfies QueryShapes;
