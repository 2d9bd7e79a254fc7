import { ONLOOKERS, OWNERS, type Rows } from './row';

export const MARKET = {
  listings: {
    id: (owner) => `listing-of-${owner}`,
    data: (sellerId) => ({ sellerId, title: 'Helmet', featuredUntil: null, hidden: false }),
    listedBy: ['sellerId', 'hidden'],
    allowed: { get: [...OWNERS, ...ONLOOKERS], list: OWNERS },
  },
} satisfies Rows;
