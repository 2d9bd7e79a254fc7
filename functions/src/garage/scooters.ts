import { perksOf } from '@/domain/rider/perks';

import { buildQuery } from '../core/buildQuery';
import type { Handler } from '../core/callable';
import { ownedRef, PATIENT } from '../core/documents';
import { refusal } from '../core/refusal';
import { viewerIn, viewerOf } from '../core/viewer';
import { dropMedia, requireOwnMedia } from '../media/ownMedia';
import { isAtLimit, requireWithinLimit, takeTurn } from '../riders/limits';

export const saveScooter: Handler<'saveScooter'> = (server, { isEdit, ...written }, caller) => {
  const { db, clock } = server;
  return db.runTransaction(async (transaction) => {
    const viewer = await viewerIn(db, transaction, caller);
    const { uid: userId } = viewer;
    requireOwnMedia(server, userId, written.photos);
    const ref = ownedRef(db, 'scooters', userId, written.id);
    const before = (await transaction.get(ref)).data();
    if (isEdit && !before) throw refusal('gone');
    const garage = buildQuery(db, 'garage', { userId, hidden: false });
    const { mostScooters } = perksOf(viewer.access);

    if (before) await requireWithinLimit(garage.endBefore(before.createdAt, ref.id), mostScooters);
    else if (await isAtLimit(garage, mostScooters)) throw refusal('scooter_limit');

    const scooter = {
      userId,
      riddenM: 0,
      hidden: false,
      createdAt: clock.now(),
      ...before,
      ...written,
    };
    transaction.set(ref, scooter);
    takeTurn(db, transaction, viewer);
    dropMedia(server, transaction, before?.photos ?? [], scooter.photos);
    return { scooter };
  }, PATIENT);
};

export const deleteScooter: Handler<'deleteScooter'> = async (server, { id }, caller) => {
  const { db } = server;
  const ref = ownedRef(db, 'scooters', (await viewerOf(db, caller)).uid, id);
  await db.runTransaction(async (transaction) => {
    const scooter = (await transaction.get(ref)).data();
    dropMedia(server, transaction.delete(ref), scooter?.photos ?? []);
  });
  return null;
};
