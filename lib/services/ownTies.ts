import { NO_TIES, type TieChange, type Ties, withTieChange } from '@/domain/social/ties';
import type { SocialApi } from '@/lib/api/social';

import { type Mirror, openMirror } from './outbox/mirror';
import type { Outbox } from './outbox/outbox';
import { ofKind, tieSubject } from './outbox/parcel';
import type { RiderStorage } from './storage/riderStorage';

export interface OwnTies extends Mirror<Ties> {
  change(change: TieChange): Promise<void>;
}

export async function openOwnTies(
  storage: RiderStorage,
  outbox: Outbox,
  api: SocialApi,
): Promise<OwnTies> {
  const mirror = await openMirror<Ties, 'tie'>(storage, outbox, {
    kind: 'tie',
    empty: NO_TIES,
    fetch: api.ties,
    apply: withTieChange,
    isVoidIfRefused: ({ change }) => change === 'follow',
  });
  return {
    ...mirror,
    async change(tie) {
      await outbox.post(tieSubject(tie), 'tie', tie);
      if (tie.change !== 'block') return;
      // The block overtakes an unsent follow, which would then be refused.
      const follow = ofKind(outbox.parcels.getState(), 'tie').find(
        ({ content }) => content.riderId === tie.riderId && content.change === 'follow',
      );
      if (follow) await outbox.discard(follow);
    },
  };
}
