import { NO_TIES } from '@/domain/social/ties';

import { block, follow } from '../documents';
import { OWNERS, type Rows } from './row';

export const SOCIAL = {
  ties: { id: (owner) => owner, data: () => NO_TIES, allowed: { get: OWNERS } },
  follows: {
    id: (owner) => `${owner}_friend`,
    data: (owner) => follow(owner, 'friend'),
    listedBy: ['followeeId'],
    allowed: { get: [...OWNERS, 'friend'], list: ['friend'] },
  },
  blocks: {
    id: (owner) => `${owner}_blocked`,
    data: (owner) => block(owner, 'blocked'),
    listedBy: ['blockerId'],
    allowed: { list: OWNERS },
  },
  reports: {
    id: (owner) => owner,
    data: (reporterId) => ({ reporterId, targetId: 'blocked', reason: 'spam', status: 'open' }),
    listedBy: ['reporterId'],
    allowed: {},
  },
} satisfies Rows;
