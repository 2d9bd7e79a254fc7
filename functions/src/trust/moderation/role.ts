import type { Auth } from 'firebase-admin/auth';

import { type Caller, requireSignedIn } from '../../core/caller';
import { collection } from '../../core/documents';
import { refusal } from '../../core/refusal';
import type { Server } from '../../core/services';
import { accountFor } from '../../signIn/accountFor';
import { unlessUnknown } from '../signIns';

/** Asks Auth each time, since the claim in a token outlives its revoking by up to an hour. */
export async function requireModerator({ auth, db }: Server, caller: Caller): Promise<string> {
  const uid = requireSignedIn(caller);
  const [user, access] = await Promise.all([
    unlessUnknown(auth.getUser(uid)),
    collection(db, 'access').doc(uid).get(),
  ]);
  // A moderator need not be a rider.
  const { status = 'active' } = access.data() ?? {};
  if (user?.customClaims?.moderator !== true || user.disabled || status !== 'active') {
    throw refusal('not_moderator');
  }
  return uid;
}

/** Granting makes the Auth user if there is none. False if nothing had to change. */
export async function setModerator(auth: Auth, email: string, wanted: boolean): Promise<boolean> {
  const found = await (wanted
    ? accountFor(auth, email)
    : unlessUnknown(auth.getUserByEmail(email)));
  const { moderator = false, ...claims } = found?.customClaims ?? {};
  if (!found || moderator === wanted) return false;

  await auth.setCustomUserClaims(found.uid, wanted ? { ...claims, moderator: true } : claims);
  return true;
}
