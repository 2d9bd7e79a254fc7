import type { DocumentSnapshot } from 'firebase-admin/firestore';

import { opensAt } from '@/domain/groupRide/limits';
import type { Meetup } from '@/domain/meetups/meetup';

import type { Caller } from '../core/caller';
import { collection } from '../core/documents';
import { keyedHash } from '../core/keyedHash';
import { refusal } from '../core/refusal';
import type { Server } from '../core/services';
import { type Viewer, viewerOf } from '../core/viewer';
import { requireOpen } from '../meetups/gathering';
import type { GroupRideDocument } from './documents';

const KEY_LENGTH = 16;

export const keyOf = (server: Server, { id }: Meetup, riderId: string): string =>
  keyedHash(server, 'groupRide', id, riderId).slice(0, KEY_LENGTH);

export async function requireAttending(
  server: Server,
  meetupId: string,
  caller: Caller,
): Promise<{ viewer: Viewer; meetup: Meetup }> {
  const viewer = await viewerOf(server.db, caller);
  const meetup = (await collection(server.db, 'meetups').doc(meetupId).get()).data();
  if (!meetup?.attendeeIds.includes(viewer.uid)) throw refusal('gone');
  requireOpen(server, meetup);
  if (server.clock.now() < opensAt(meetup)) throw refusal('meetup_time');
  return { viewer, meetup };
}

export function withoutRider(
  { group, signals = {}, ...rest }: GroupRideDocument,
  key: string,
): GroupRideDocument {
  return {
    ...rest,
    ...(group && { group: { ...group, members: group.members.filter((one) => one.key !== key) } }),
    signals: Object.fromEntries(Object.entries(signals).filter(([sender]) => sender !== key)),
  };
}

/** Only the first caller needs a transaction, so that nothing is left of a meetup that closes meanwhile. */
export async function openStored(
  server: Server,
  meetup: Meetup,
): Promise<DocumentSnapshot<GroupRideDocument>> {
  const { db } = server;
  const ref = collection(db, 'groupRides').doc(meetup.id);
  const stored = await ref.get();
  if (stored.exists) return stored;

  await db.runTransaction(async (transaction) => {
    const locked = (await transaction.get(collection(db, 'meetups').doc(meetup.id))).data();
    if (!locked) throw refusal('gone');
    requireOpen(server, locked);
    transaction.set(ref, {}, { merge: true });
  });
  return openStored(server, meetup);
}
