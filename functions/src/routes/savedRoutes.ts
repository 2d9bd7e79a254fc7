import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { cityNameAt } from '@/domain/cities/cityList';
import { perksOf } from '@/domain/rider/perks';
import { mayBePublic, type Route, routeIdFor, startOf } from '@/domain/routes/route';

import { buildQuery } from '../core/buildQuery';
import type { Handler } from '../core/callable';
import { requireSignedIn } from '../core/caller';
import { collection, ownedRef, PATIENT, readAll } from '../core/documents';
import { refusal } from '../core/refusal';
import { viewerIn, viewerOf } from '../core/viewer';
import { isAtLimit, requireWithinLimit, takeTurn } from '../riders/limits';
import { caseRef } from '../social/targets';
import { shareRoute } from './sharedRoutes';
import { readSource } from './sources';

export const saveRoute: Handler<'saveRoute'> = async (server, { from, name }, caller) => {
  const { db, clock } = server;
  const uid = requireSignedIn(caller);
  const id = routeIdFor(from);
  const ref = ownedRef(db, 'routes', uid, id);

  return db.runTransaction(async (transaction) => {
    const viewer = await viewerIn(db, transaction, caller);
    const [saved] = await readAll(transaction, ref);
    if (saved) return { route: saved };

    const routes = buildQuery(db, 'savedRoutes', { userId: uid });
    if (await isAtLimit(routes, perksOf(viewer.access).mostRoutes)) throw refusal('route_limit');

    const { track, authorId, shareable, city, openAround } = await readSource(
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
      ...(openAround && { openAround }),
      createdAt: clock.now(),
    };
    transaction.create(ref, route);
    takeTurn(db, transaction, viewer);
    return { route };
  }, PATIENT);
};

/** A spell of being private does not undo a moderator's decision. */
async function hiddenIdOf(
  db: Firestore,
  transaction: Transaction,
  { formerSharedId: targetId }: Route,
) {
  if (!targetId) return undefined;
  const [decided] = await readAll(transaction, caseRef(db, { targetType: 'route', targetId }));
  return decided?.isHidden ? targetId : undefined;
}

export const changeRoute: Handler<'changeRoute'> = async (
  server,
  { id, name, visibility },
  caller,
) => {
  const { db } = server;
  return db.runTransaction(async (transaction) => {
    // Held, or a route could turn public just after its rider's content has been hidden.
    const viewer = await viewerIn(db, transaction, caller);
    const ref = ownedRef(db, 'routes', viewer.uid, id);
    const [before] = await readAll(transaction, ref);
    if (!before) throw refusal('gone');
    if (visibility === 'public' && !mayBePublic(before)) throw refusal('not_allowed');
    // Even a read-only route can be taken out of sight.
    if (name !== before.name || visibility === 'public') {
      const older = buildQuery(db, 'savedRoutes', { userId: viewer.uid }).startAfter(
        before.createdAt,
        ref.id,
      );
      await requireWithinLimit(older, perksOf(viewer.access).mostRoutes);
    }

    let sharedId = before.sharedId ?? null;
    const sharedRef = sharedId && collection(db, 'sharedRoutes').doc(sharedId);
    if (visibility === 'private') {
      if (sharedRef) transaction.delete(sharedRef);
      sharedId = null;
    } else if (sharedRef) {
      transaction.update(sharedRef, { name });
    } else {
      const found = await readSource(server, transaction, viewer, { kind: 'route', id });
      sharedId = await shareRoute(
        server,
        transaction,
        viewer.uid,
        { ...found, name },
        { listed: true, hiddenAs: await hiddenIdOf(db, transaction, before) },
      );
    }
    const former = before.sharedId && !sharedId ? { formerSharedId: before.sharedId } : {};
    const route = { ...before, ...former, name, visibility, sharedId };
    transaction.set(ref, route);
    return { route };
  }, PATIENT);
};

export const deleteRoute: Handler<'deleteRoute'> = async ({ db }, { id }, caller) => {
  const ref = ownedRef(db, 'routes', (await viewerOf(db, caller)).uid, id);
  await db.runTransaction(async (transaction) => {
    const [route] = await readAll(transaction, ref);
    if (route?.sharedId) transaction.delete(collection(db, 'sharedRoutes').doc(route.sharedId));
    transaction.delete(ref);
  });
  return null;
};
