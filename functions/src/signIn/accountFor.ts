import type { Auth, UserRecord } from 'firebase-admin/auth';

import { unlessUnknown } from '../trust/signIns';

/**
 * The Auth user of an address's true owner, made if there is none. Anyone may have put an unverified
 * address on a user of their own, so that user loses it, and the two never share an account.
 */
export async function accountFor(auth: Auth, email: string): Promise<UserRecord> {
  const found = await unlessUnknown(auth.getUserByEmail(email));
  if (found?.emailVerified) return found;
  // The Admin SDK can replace an address, but not remove it.
  if (found) await auth.updateUser(found.uid, { email: `${found.uid}@unverified.invalid` });
  return auth.createUser({ email, emailVerified: true });
}
