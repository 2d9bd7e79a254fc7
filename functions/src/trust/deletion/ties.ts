import { withTieChange } from '@/domain/social/ties';

import { collection, readAll } from '../../core/documents';
import { withoutBlocker } from '../../social/blockers';
import { changeEach, type Found, traces } from './step';

/** Deletes a follow or a block, and takes the leaver out of the other rider's lists. */
async function part<Data>(
  { server: { db }, leaver: { riderId }, transaction, ref }: Found<Data>,
  otherId: string,
  { wasBlocked = false } = {},
): Promise<void> {
  const tiesRef = collection(db, 'ties').doc(otherId);
  const accessRef = collection(db, 'access').doc(otherId);
  const [ties, access] = await readAll(transaction, tiesRef, accessRef);

  transaction.delete(ref);
  if (ties) {
    const unfollowed = withTieChange(ties, { riderId, change: 'unfollow' });
    transaction.set(tiesRef, withTieChange(unfollowed, { riderId, change: 'unblock' }));
  }
  if (access) {
    const [friends, blocking] = [access.friends, access.blocking].map((ids) =>
      ids.filter((id) => id !== riderId),
    );
    const blockers = wasBlocked && withoutBlocker(access, riderId);
    transaction.update(accessRef, { friends, blocking, ...blockers });
  }
}

export const END_FOLLOWS = [
  changeEach(traces('followsByRider'), (found) => part(found, found.stored.followeeId)),
  changeEach(traces('everyFollower'), (found) => part(found, found.stored.followerId)),
];

export const END_BLOCKS = [
  changeEach(traces('blocksByRider'), (found) =>
    part(found, found.stored.blockedId, { wasBlocked: true }),
  ),
  changeEach(traces('blocksOnRider'), (found) => part(found, found.stored.blockerId)),
];
