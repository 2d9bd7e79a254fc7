import { getFirestore } from 'firebase-admin/firestore';
import { onCall } from 'firebase-functions/https';

import { refusal } from '@/functions/src/core/refusal';
import { setSubscriber } from '@/functions/src/riders/subscription';

/** Stands in for a store's word to the server. It believes any caller, so no release has it. */
const standInStore = onCall<unknown>(({ auth, data }) => {
  if (!auth) throw refusal('signed_out');
  if (typeof data !== 'boolean') throw refusal('invalid_input');
  return setSubscriber(getFirestore(), auth.uid, data);
});

export const BILLING_FUNCTIONS = { standInStore };
