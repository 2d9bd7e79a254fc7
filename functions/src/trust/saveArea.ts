import { MOST_PRIVATE_AREAS } from '@/domain/trust/limits';

import { buildQuery } from '../core/buildQuery';
import type { Handler } from '../core/callable';
import { ownedRef, PATIENT } from '../core/documents';
import { refusal } from '../core/refusal';
import { viewerIn } from '../core/viewer';
import { isAtLimit, takeTurn } from '../riders/limits';

/** A callable, since rules can neither count a rider's areas nor pace the recuts that each sets off. */
export const saveArea: Handler<'saveArea'> = ({ db }, area, caller) =>
  db.runTransaction(async (transaction) => {
    const viewer = await viewerIn(db, transaction, caller);
    const { uid: userId } = viewer;
    const ref = ownedRef(db, 'privateAreas', userId, area.id);
    if (!(await transaction.get(ref)).exists) {
      const areas = buildQuery(db, 'privateAreasOfRider', { userId });
      if (await isAtLimit(areas, MOST_PRIVATE_AREAS)) throw refusal('too_many_areas');
      takeTurn(db, transaction, viewer);
    }
    transaction.set(ref, { ...area, userId });
    return null;
  }, PATIENT);
