import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { NO_TIES, type Ties } from '@/domain/social/ties';

import { type Caller, requireActive, requireSignedIn } from '../core/caller';
import { collection, readAll } from '../core/documents';
import { refusal } from '../core/refusal';
import type { Actor } from '../core/viewer';
import { takeOffMap } from '../live/appearances';

/** A rider who is joining or leaving a meetup or a clan, locked by the transaction. */
export interface Member extends Actor {
  readonly ties: Ties;
  /** The meetup or clan that their live position is shown to. */
  readonly shownTo: string | null;
}

export async function readMember(
  db: Firestore,
  transaction: Transaction,
  uid: string,
): Promise<Member | null> {
  const [access, profile, ties = NO_TIES] = await readAll(
    transaction,
    collection(db, 'access').doc(uid),
    collection(db, 'users').doc(uid),
    collection(db, 'ties').doc(uid),
  );
  if (!access || !profile) return null;
  // Not locked, since it changes every few seconds and its audience never does.
  const position = access.liveId
    ? (await collection(db, 'livePositions').doc(access.liveId).get()).data()
    : null;
  return { uid, access, profile, ties, shownTo: position?.audienceId ?? null };
}

export async function callingMember(
  db: Firestore,
  transaction: Transaction,
  caller: Caller,
): Promise<Member> {
  const member = await readMember(db, transaction, requireSignedIn(caller));
  if (!member) throw refusal('not_active');
  requireActive(member.access);
  return member;
}

/** The rules read groups from `access` and the app from `ties`, so both change together. */
export function regroup(
  db: Firestore,
  transaction: Transaction,
  { uid, access, ties, shownTo }: Member,
  change: Pick<Ties, 'meetupIds'> | Pick<Ties, 'clanId' | 'clanmates'>,
): void {
  const { clanId, meetupIds } = { ...access, ...change };
  transaction
    .update(collection(db, 'access').doc(uid), { clanId, meetupIds })
    .set(collection(db, 'ties').doc(uid), { ...ties, ...change });
  if (shownTo && shownTo !== clanId && !meetupIds?.includes(shownTo))
    takeOffMap(db, transaction, access.liveId);
}
