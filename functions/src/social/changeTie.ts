import { type Firestore, Timestamp, type Transaction } from 'firebase-admin/firestore';
import { isDeepStrictEqual } from 'node:util';

import { reachesHome } from '@/domain/feed/timeline';
import { pathTo } from '@/domain/links';
import { SOCIAL_LIMITS } from '@/domain/social/limits';
import { NO_TIES, type TieChange, type Ties } from '@/domain/social/ties';

import { hangUpOn } from '../chat/calls';
import { spend } from '../core/allowances';
import type { Handler } from '../core/callable';
import { requireActive, requireSignedIn } from '../core/caller';
import {
  type AccessDocument,
  collection,
  ownedRef,
  PATIENT,
  readAll,
  type UserDocument,
} from '../core/documents';
import { refusal } from '../core/refusal';
import { queue } from '../errands/errand';
import { runErrand } from '../errands/runErrand';
import { notify } from '../inbox/notify';
import { NOT_LIVE, takeOffMap } from '../live/appearances';
import { withBlocker, withoutBlocker } from './blockers';
import { bothSidesAfter, isAlreadySo } from './bothSides';

interface Side {
  readonly id: string;
  readonly ties: Ties;
  readonly access: AccessDocument | undefined;
}

interface Pair {
  readonly db: Firestore;
  readonly transaction: Transaction;
  readonly createdAt: Timestamp;
  readonly own: Side;
  readonly other: Side & { readonly profile: UserDocument | undefined };
}

type AccessChanges = Partial<Record<'own' | 'other', Partial<AccessDocument>>>;

/** What each change checks and records. It returns what changes in `access`, besides the ties. */
const STEPS: Record<TieChange['change'], (pair: Pair) => AccessChanges> = {
  follow({ db, transaction, createdAt, own, other }) {
    requireActive(own.access);
    const isBlocked = own.ties.blocking.includes(other.id) || other.ties.blocking.includes(own.id);
    if (other.access?.status !== 'active' || isBlocked) throw refusal('rider_unavailable');
    if (own.ties.following.length >= SOCIAL_LIMITS.mostFollows) throw refusal('too_many_follows');

    const follow = { followerId: own.id, followeeId: other.id, createdAt };
    transaction.set(ownedRef(db, 'follows', own.id, other.id), follow);
    return {};
  },

  unfollow({ db, transaction, own, other }) {
    transaction.delete(ownedRef(db, 'follows', own.id, other.id));
    return {};
  },

  block({ db, transaction, createdAt, own, other }) {
    const { liveId } = requireActive(own.access);
    if (!other.access || !other.profile) throw refusal('rider_unavailable');
    if (own.ties.blocking.length >= SOCIAL_LIMITS.mostBlocks) throw refusal('too_many_blocks');

    const { handle, displayName } = other.profile;
    const block = { blockerId: own.id, blockedId: other.id, handle, displayName, createdAt };
    transaction
      .set(ownedRef(db, 'blocks', own.id, other.id), block)
      .delete(ownedRef(db, 'follows', own.id, other.id))
      .delete(ownedRef(db, 'follows', other.id, own.id));
    // The blocked rider may know whose live id this is, and anyone can follow its beacon.
    takeOffMap(db, transaction, liveId);
    return { own: NOT_LIVE, other: withBlocker(other.access, own.id) };
  },

  unblock({ db, transaction, own, other }) {
    transaction.delete(ownedRef(db, 'blocks', own.id, other.id));
    return { other: other.access && withoutBlocker(other.access, own.id) };
  },
};

/** Writes only what differs: a rider who listens to their ties must not notice a stranger's block. */
function save(
  { db, transaction }: Pair,
  { id, access, ties: before }: Side,
  ties: Ties,
  more: Partial<AccessDocument> = {},
): void {
  if (!isDeepStrictEqual(ties, before)) transaction.set(collection(db, 'ties').doc(id), ties);

  const changes = { friends: ties.friends, blocking: ties.blocking, ...more };
  if (access && !isDeepStrictEqual({ ...access, ...changes }, access)) {
    transaction.update(collection(db, 'access').doc(id), changes);
  }
}

function homeToSync({ id: readerId, ties }: Side, after: Ties, authorId: string) {
  const standing = (some: Ties) => [
    reachesHome(authorId, readerId, some),
    some.friends.includes(authorId),
  ];
  return isDeepStrictEqual(standing(ties), standing(after)) ? null : { readerId, authorId };
}

export const changeTie: Handler<'changeTie'> = async (server, tie, caller) => {
  const { db, clock } = server;
  const { riderId, change } = tie;
  const uid = requireSignedIn(caller);
  if (riderId === uid) throw refusal('invalid_input', `A rider cannot ${change} themselves`);
  if (change === 'follow') await spend(server, [{ limit: 'followsPerRider', holder: uid }]);

  const newsId = `follow-${uid}`;
  const { errands, callId } = await db.runTransaction(async (transaction) => {
    const [ownAccess, otherAccess, ownTies = NO_TIES, otherTies = NO_TIES, ...more] = await readAll(
      transaction,
      collection(db, 'access').doc(uid),
      collection(db, 'access').doc(riderId),
      collection(db, 'ties').doc(uid),
      collection(db, 'ties').doc(riderId),
      collection(db, 'users').doc(uid),
      collection(db, 'users').doc(riderId),
      ownedRef(db, 'notifications', riderId, newsId),
    );
    const [profile, otherProfile, toldBefore] = more;
    const callId = ownAccess?.callId;
    if (isAlreadySo(ownTies, tie)) return { errands: [], callId };

    const own = { id: uid, ties: ownTies, access: ownAccess };
    const other = { id: riderId, ties: otherTies, access: otherAccess, profile: otherProfile };
    const pair = { db, transaction, createdAt: Timestamp.fromMillis(clock.now()), own, other };
    const accessChanges = STEPS[change](pair);
    const [ownAfter, otherAfter] = bothSidesAfter([ownTies, otherTies], uid, tie);
    save(pair, own, ownAfter, accessChanges.own);
    save(pair, other, otherAfter, accessChanges.other);

    if (change === 'follow' && profile && !toldBefore) {
      const about = { actor: { uid, profile }, link: pathTo('riders', uid) };
      notify(server, transaction, riderId, { id: newsId, kind: 'follow', ...about });
    }
    const errands = [homeToSync(own, ownAfter, riderId), homeToSync(other, otherAfter, uid)]
      .filter((task) => task !== null)
      .map((task) => queue(server, transaction, 'syncHome', task, null));
    if (change === 'block') {
      const task = { blockerId: uid, blockedId: riderId };
      errands.push(queue(server, transaction, 'partRiders', task, null));
    }
    return { errands, callId };
  }, PATIENT);
  if (change === 'block' && callId) await hangUpOn(server, callId, uid, riderId);
  // Before the reply, so that the feed which the app then reads has the change in it.
  await Promise.all(errands.map((errand) => runErrand(server, errand)));
  return null;
};
