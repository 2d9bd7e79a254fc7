import { createHash } from 'node:crypto';

import { HOUR_MS } from '@/domain/time';

import { buildQuery } from '../core/buildQuery';
import type { Handler } from '../core/callable';
import { requireSignedIn } from '../core/caller';
import { collection, ownedRef } from '../core/documents';
import { deleteUnchanged } from '../core/unchanged';
import { viewerOf } from '../core/viewer';
import type { Runner } from '../errands/errand';

const MOST_PHONES = 20;
/** A retry alerts again on the phones that were reached, so it must not go on for ever. */
const GIVE_UP_AFTER_MS = HOUR_MS;

export const setPushToken: Handler<'setPushToken'> = async ({ db }, { token, active }, caller) => {
  const userId = requireSignedIn(caller);
  const ref = collection(db, 'pushTokens').doc(createHash('sha256').update(token).digest('hex'));
  if (active) {
    await viewerOf(db, caller);
    await ref.set({ userId, token });
  } else {
    // A sign-out may arrive after the next rider has signed in on that phone.
    const stored = await ref.get();
    if (stored.data()?.userId === userId) await deleteUnchanged(stored);
  }
  return null;
};

/** What has been read, replaced or taken back in the meantime is not sent. */
export const push: Runner<'push'> = async (server, { notification }) => {
  const { db, clock } = server;
  const { userId, id, createdAt } = notification;
  if (clock.now() - createdAt > GIVE_UP_AFTER_MS) return;
  const stored = (await ownedRef(db, 'notifications', userId, id).get()).data();
  if (!stored?.unread || stored.createdAt !== createdAt) return;

  const phones = await buildQuery(db, 'pushTokensOfRider', { userId }).limit(MOST_PHONES).get();
  await Promise.all(
    phones.docs.map(async (phone) => {
      const outcome = await server.push?.send(phone.data().token, notification);
      if (outcome === 'unknown_token') await deleteUnchanged(phone);
    }),
  );
};
