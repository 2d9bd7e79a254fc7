import { ONLOOKERS, OWNERS, type Rows } from './row';

export const GARAGE = {
  formats: { id: () => 'firestore', data: () => ({ version: 2 }), allowed: {} },
  standings: {
    id: (owner) => `${owner}_2027-01`,
    data: (userId) => ({ userId, period: '2027-01', metres: 6000, hidden: false }),
    allowed: {},
  },
  scooters: {
    id: (owner) => `${owner}_scooter-1`,
    data: (userId) => ({ userId, id: 'scooter-1', make: 'NIU', riddenM: 6000, hidden: false }),
    listedBy: ['userId', 'hidden'],
    allowed: { list: [...OWNERS, ...ONLOOKERS] },
  },
} satisfies Rows;
