import type { Handler } from '../core/callable';
import { requireSignedIn } from '../core/caller';
import { credit } from './credit';
import { openLogbook } from './logbook';
import { withoutRide } from './totals';

/** Leaves a tombstone even where there is no ride, since its upload may still be on the way. */
export const deleteRide: Handler<'deleteRide'> = async (server, { id }, caller) => {
  const { db } = server;
  const userId = requireSignedIn(caller);

  return db.runTransaction(async (transaction) => {
    const { rider, stored, totals, write } = await openLogbook(db, transaction, userId, id);
    if (stored?.status === 'discarded') return { totals };

    if (stored?.credited) await credit(server, transaction, rider, stored, -1);
    const lowered = stored ? withoutRide(totals, stored) : totals;
    write({ userId, id, status: 'discarded' }, lowered);
    return { totals: lowered };
  });
};
