import { NO_TIES, type TieChange, type Ties, withTieChange } from '@/domain/social/ties';
import type { SocialApi } from '@/lib/api/social';

import { type Mirror, openMirror } from './outbox/mirror';
import type { Outbox } from './outbox/outbox';
import type { RiderStorage } from './storage/riderStorage';

export interface OwnTies extends Mirror<Ties> {
  change(change: TieChange): Promise<void>;
}

/** An unsent change gives way to its opposite, but a follow must not replace an unblock. */
const SUBJECTS = {
  follow: 'follow',
  unfollow: 'follow',
  block: 'block',
  unblock: 'block',
} as const;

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
    change: (tie) => outbox.post(`${SUBJECTS[tie.change]}/${tie.riderId}`, 'tie', tie),
  };
}
