import { type DocumentReference, type Firestore, Timestamp } from 'firebase-admin/firestore';

import type { City } from '@/domain/cities/city';
import { findCity } from '@/domain/cities/cityList';
import { PRIVATE_BY_DEFAULT } from '@/domain/rider/preferences';
import { rankLevelFor } from '@/domain/rider/ranks';
import type { Rider } from '@/domain/rider/rider';
import { NO_TIES } from '@/domain/social/ties';

import type { Handler } from '../core/callable';
import { requireSignedIn } from '../core/caller';
import {
  type AccessDocument,
  collection,
  type Documents,
  readAll,
  type UserDocument,
} from '../core/documents';
import { refusal } from '../core/refusal';

// Firestore reserves ids like `__ann__`, which is a valid handle; the @ makes it a valid id too.
export const claimOn = (db: Firestore, handle: string): DocumentReference<Documents['handles']> =>
  collection(db, 'handles').doc(`@${handle}`);

export function requireCity(id: number): City {
  const city = findCity(id);
  if (!city) throw refusal('invalid_input', `No city has the id ${id}`);
  return city;
}

export const toRider = (id: string, { createdAt, ...profile }: UserDocument): Rider => ({
  id,
  ...profile,
});

export function firstAccess(termsAcceptedAt: Timestamp): AccessDocument {
  return {
    status: 'active',
    blocking: [],
    blockedBy: [],
    friends: [],
    clanId: null,
    meetupIds: [],
    isSubscriber: false,
    liveId: null,
    appearanceId: null,
    termsAcceptedAt,
  };
}

/** A rider's own handle is available to them, so a form whose reply was lost can be sent again. */
export const checkHandle: Handler<'checkHandle'> = async ({ db }, { handle }, caller) => {
  const uid = requireSignedIn(caller);
  const claim = (await claimOn(db, handle).get()).data();
  return { available: !claim || claim.userId === uid };
};

export const createRider: Handler<'createRider'> = async ({ db, clock }, input, caller) => {
  const uid = requireSignedIn(caller);
  const homeCity = requireCity(input.homeCityId);

  const userRef = collection(db, 'users').doc(uid);
  const preferencesRef = collection(db, 'preferences').doc(uid);
  const claimRef = claimOn(db, input.handle);

  return db.runTransaction(async (transaction) => {
    const [storedUser, storedPreferences, claim] = await readAll(
      transaction,
      userRef,
      preferencesRef,
      claimRef,
    );
    if (storedUser && storedPreferences) {
      return { rider: toRider(uid, storedUser), preferences: storedPreferences };
    }
    if (claim) throw refusal('handle_taken');

    const now = Timestamp.fromMillis(clock.now());
    const preferences = { lang: input.lang, units: input.units, ...PRIVATE_BY_DEFAULT };
    const user: UserDocument = {
      handle: input.handle,
      displayName: input.displayName,
      homeCity,
      rankLevel: rankLevelFor(0),
      totalKm: 0,
      rideCount: 0,
      isSubscriber: false,
      status: 'active',
      createdAt: now,
    };
    transaction
      .create(claimRef, { userId: uid })
      .create(userRef, user)
      .create(preferencesRef, preferences)
      .create(collection(db, 'ties').doc(uid), NO_TIES)
      .create(collection(db, 'access').doc(uid), firstAccess(now));
    return { rider: toRider(uid, user), preferences };
  });
};
