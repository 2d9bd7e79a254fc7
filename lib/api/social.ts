import { getCount, limit } from 'firebase/firestore/lite';

import type { CallableInput } from '@/domain/callables';
import { ownedId } from '@/domain/id';
import type { Cursor, Page } from '@/domain/page';
import { MOST_COUNTED_FOLLOWERS, type Rider } from '@/domain/rider/rider';
import { type Block, NO_TIES, type TieChange, type Ties } from '@/domain/social/ties';

import { queryToRead } from './buildQuery';
import type { Connection } from './connection';
import { readOne, readPage, type Unwatch, watchOne } from './reading';

export interface SocialApi {
  ties(): Promise<Ties>;
  watchTies(listener: (ties: Ties) => void): Unwatch;
  changeTie(change: TieChange): Promise<unknown>;
  isFollowedBy(riderId: string): Promise<boolean>;
  followers(after: Cursor | null): Promise<Page<Pick<Rider, 'id'>>>;
  /** Up to `MOST_COUNTED_FOLLOWERS`. */
  countFollowers(): Promise<number>;
  blocks(after: Cursor | null): Promise<Page<Block>>;
  search(prefix: string): Promise<readonly Rider[]>;
  report(report: CallableInput<'report'>): Promise<unknown>;
}

export function createSocialApi(connection: Connection): SocialApi {
  const { backend, riderId, call, request } = connection;
  const followed = { followeeId: riderId };
  return {
    ties: async () => (await readOne<Ties>(connection, 'ties', riderId)) ?? NO_TIES,
    watchTies: (listener) =>
      watchOne<Ties>(connection, 'ties', riderId, (ties) => ties && listener(ties)),
    changeTie: (change) => call('changeTie', change),
    isFollowedBy: async (followerId) =>
      (await readOne(connection, 'follows', ownedId(followerId, riderId))) !== null,
    async followers(after) {
      const page = await readPage<{ followerId: string }, 'everyFollower'>(
        connection,
        'everyFollower',
        followed,
        after,
      );
      return { ...page, rows: page.rows.map(({ followerId }) => ({ id: followerId })) };
    },
    async countFollowers() {
      const counted = queryToRead(
        backend,
        'everyFollower',
        followed,
        limit(MOST_COUNTED_FOLLOWERS),
      );
      return (await request(() => getCount(counted))).data().count;
    },
    blocks: (after) => readPage(connection, 'blocksByRider', { blockerId: riderId }, after),
    search: async (prefix) => (await call('searchRiders', { prefix })).riders,
    report: (report) => call('report', report),
  };
}
