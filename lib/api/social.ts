import { doc, onSnapshot } from 'firebase/firestore';
import { getDoc, getDocs, limit, startAfter } from 'firebase/firestore/lite';

import type { CallableInput } from '@/domain/callables';
import type { Rider } from '@/domain/rider/rider';
import { type Block, NO_TIES, type TieChange, type Ties } from '@/domain/social/ties';
import { reportError } from '@/lib/utils/reportError';

import { queryToRead } from './buildQuery';
import type { Connection } from './connection';

const PAGE_SIZE = 20;

export interface BlockPage {
  readonly blocks: readonly Block[];
  /** The handle that the next page follows. */
  readonly next: string | null;
}

export interface SocialApi {
  ties(): Promise<Ties>;
  watchTies(listener: (ties: Ties) => void): () => void;
  changeTie(change: TieChange): Promise<unknown>;
  isFollowedBy(riderId: string): Promise<boolean>;
  blocks(after: BlockPage['next']): Promise<BlockPage>;
  search(prefix: string): Promise<readonly Rider[]>;
  report(report: CallableInput<'report'>): Promise<unknown>;
}

const toTies = (stored: object | undefined): Ties => ({ ...NO_TIES, ...stored });

export function createSocialApi({
  backend,
  riderId,
  call,
  document,
  request,
}: Connection): SocialApi {
  return {
    ties: () => request(async () => toTies((await getDoc(document('ties', riderId))).data())),
    watchTies: (listener) =>
      onSnapshot(
        doc(backend.listenDb, 'ties', riderId),
        { includeMetadataChanges: true },
        (ties) => ties.metadata.fromCache || listener(toTies(ties.data())),
        reportError,
      ),
    changeTie: (change) => call('changeTie', change),
    isFollowedBy: (followerId) =>
      request(async () => (await getDoc(document('follows', `${followerId}_${riderId}`))).exists()),
    blocks: (after) =>
      request(async () => {
        const bounds = [...(after === null ? [] : [startAfter(after)]), limit(PAGE_SIZE)];
        const found = await getDocs(
          queryToRead(backend, 'blocksByRider', { blockerId: riderId }, ...bounds),
        );
        const blocks = found.docs.map((stored) => {
          const { blockedId, handle, displayName } = stored.data() as Block;
          return { blockedId, handle, displayName };
        });
        return { blocks, next: blocks[PAGE_SIZE - 1]?.handle ?? null };
      }),
    search: async (prefix) => (await call('searchRiders', { prefix })).riders,
    report: (report) => call('report', report),
  };
}
