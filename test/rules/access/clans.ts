import { ONLOOKERS, OWNERS, type Role, type Rows } from './row';

// A clan is no one rider's, so a block does not hide it.
const ACTIVE: Role[] = ['owner', 'blocked', ...ONLOOKERS];

export const CLANS = {
  clans: {
    id: (owner) => `clan-of-${owner}`,
    data: (leaderId) => ({ leaderId, memberIds: [leaderId], hidden: false }),
    listedBy: ['hidden'],
    allowed: { get: ACTIVE, list: ACTIVE },
  },
  clanRequests: {
    id: (owner) => `owls_${owner}`,
    data: (userId) => ({ userId, clanId: 'owls', status: 'requested', createdAt: 1 }),
    listedBy: ['userId', 'clanId'],
    allowed: { list: OWNERS },
  },
} satisfies Rows;
