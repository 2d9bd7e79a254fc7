import { cityNameAt } from '@/domain/cities/cityList';
import { perksOf } from '@/domain/rider/perks';
import { type Route, routeIdFor, startOf } from '@/domain/routes/route';

import { buildQuery } from '../core/buildQuery';
import type { Handler } from '../core/callable';
import { requireActive, requireSignedIn } from '../core/caller';
import { collection, ownedRef, PATIENT, readAll } from '../core/documents';
import { refusal } from '../core/refusal';
import { viewerOf } from '../core/viewer';
import { isAtLimit, takeTurn } from '../riders/limits';
import { readSource } from './sources';

export const saveRoute: Handler<'saveRoute'> = async (server, { from, name }, caller) => {
  const { db, clock } = server;
  const uid = requireSignedIn(caller);
  const id = routeIdFor(from);
  const ref = ownedRef(db, 'routes', uid, id);

  return db.runTransaction(async (transaction) => {
    const [stored, saved] = await readAll(transaction, collection(db, 'access').doc(uid), ref);
    const viewer = { uid, access: requireActive(stored) };
    if (saved) return { route: saved };

    const routes = buildQuery(db, 'savedRoutes', { userId: uid });
    if (await isAtLimit(routes, perksOf(viewer.access).mostRoutes)) throw refusal('route_limit');

    const { track, authorId, shareable, city } = await readSource(
      server,
      transaction,
      viewer,
      from,
    );
    const start = startOf(track);
    const route: Route = {
      id,
      userId: uid,
      authorId,
      name,
      city: city ?? (start ? cityNameAt(start) : ''),
      track,
      visibility: 'private',
      shareable,
      createdAt: clock.now(),
    };
    transaction.create(ref, route);
    takeTurn(db, transaction, viewer);
    return { route };
  }, PATIENT);
};

export const deleteRoute: Handler<'deleteRoute'> = async ({ db }, { id }, caller) => {
  const { uid } = await viewerOf(db, caller);
  await ownedRef(db, 'routes', uid, id).delete();
  return null;
};
