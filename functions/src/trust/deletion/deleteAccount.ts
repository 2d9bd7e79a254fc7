import { Timestamp } from 'firebase-admin/firestore';

import { spend } from '../../core/allowances';
import type { Handler } from '../../core/callable';
import { requireSignedIn } from '../../core/caller';
import { collection, PATIENT, readAll, type UserDocument } from '../../core/documents';
import { refusal } from '../../core/refusal';
import { queue } from '../../errands/errand';
import { takeOffMap } from '../../live/appearances';
import { firstAccess } from '../../riders/onboarding';
import { unlessUnknown } from '../signIns';

/** Shaped like any profile, since the rider's other phones read it to learn of the deletion. */
const NOBODY: Omit<UserDocument, 'createdAt'> = {
  status: 'deleted',
  handle: '',
  displayName: '',
  homeCity: { id: 0, name: '', country: '', population: 0, lat: 0, lng: 0 },
  rankLevel: 0,
  totalKm: 0,
  rideCount: 0,
  isSubscriber: false,
};

/** Asks for no status: a hidden rider can leave, and so can one who never made a profile. */
export const deleteAccount: Handler<'deleteAccount'> = async (server, input, caller) => {
  const { db, auth, clock } = server;
  const riderId = requireSignedIn(caller);
  if (input.riderId !== riderId) throw refusal('not_allowed');
  const accessRef = collection(db, 'access').doc(riderId);
  const profileRef = collection(db, 'users').doc(riderId);

  await db.runTransaction(async (transaction) => {
    const [access, profile] = await readAll(transaction, accessRef, profileRef);
    if (access?.status === 'deleted') return;

    const now = Timestamp.fromMillis(clock.now());
    const call = access?.callId ? { callId: access.callId } : {};
    takeOffMap(db, transaction, access?.liveId ?? null);
    transaction
      .set(accessRef, { ...firstAccess(now), ...call, status: 'deleted' })
      .set(profileRef, { ...NOBODY, createdAt: now })
      // The rule on shared cells reads this, so they go out of sight now.
      .delete(collection(db, 'preferences').doc(riderId));

    queue(server, transaction, 'purgeRider', {
      riderId,
      handle: profile?.handle ?? '',
      // Deleting must not bring a hidden rider's words back.
      eraseWords: input.eraseWords || access?.status === 'hidden',
      isLast: false,
      step: 0,
    });
  }, PATIENT);

  // Before the reply, so that signing in again with the same address makes a new account.
  await unlessUnknown(auth.deleteUser(riderId));
  return null;
};

/** For a phone that keeps a rider's data but has lost their sign-in. */
export const isAccountGone: Handler<'isAccountGone'> = async (server, { riderId }, caller) => {
  await spend(server, [{ limit: 'accountChecksPerNetwork', holder: caller.network }]);
  return (await unlessUnknown(server.auth.getUser(riderId))) === null;
};
