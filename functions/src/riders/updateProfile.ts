import { mediaIn } from '@/domain/media/media';
import { periodsOf, rankedOf } from '@/domain/ranking/ranking';

import type { Handler } from '../core/callable';
import { collection, ownedRef } from '../core/documents';
import { refusal } from '../core/refusal';
import { viewerOf } from '../core/viewer';
import { dropMedia, requireOwnMedia } from '../media/ownMedia';
import { requireCity, toRider } from './onboarding';

export const updateProfile: Handler<'updateProfile'> = async (server, change, caller) => {
  const { db } = server;
  const { uid } = await viewerOf(db, caller);
  const { homeCityId, ...fields } = change;
  const moved = homeCityId === undefined ? {} : { homeCity: requireCity(homeCityId) };
  requireOwnMedia(server, uid, mediaIn(change.avatar));

  const ref = collection(db, 'users').doc(uid);
  return db.runTransaction(async (transaction) => {
    const before = (await transaction.get(ref)).data();
    if (before?.status !== 'active') throw refusal('not_active');
    const after = { ...before, ...fields, ...moved };
    const periods = periodsOf(server.clock.now()).map((period) =>
      ownedRef(db, 'standings', uid, period),
    );
    for (const standing of await transaction.getAll(...periods)) {
      if (standing.exists) transaction.update(standing.ref, { ...rankedOf(after) });
    }
    transaction.set(ref, after);
    dropMedia(server, transaction, mediaIn(before.avatar), mediaIn(after.avatar));
    return { rider: toRider(uid, after) };
  });
};
