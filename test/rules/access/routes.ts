import { ONLOOKERS, OWNERS, type Rows } from './row';

const route = (userId: string) => ({
  id: 'route-1',
  userId,
  authorId: userId,
  name: 'Lakefront',
  city: 'Chicago',
  track: { line: ['??_ibE?'], distanceKm: 111, durationS: 22_000, cutFor: userId },
});

export const ROUTES = {
  routes: {
    id: (owner) => `${owner}_route-1`,
    data: (owner) => ({ ...route(owner), visibility: 'public', shareable: true, createdAt: 1 }),
    allowed: { get: OWNERS, list: OWNERS },
  },
  sharedRoutes: {
    id: (owner) => `route-of-${owner}`,
    data: (owner) => ({ ...route(owner), geohash: 's0000', openAround: null, hidden: false }),
    listedBy: ['userId', 'hidden'],
    allowed: { get: ['owner', ...ONLOOKERS] },
  },
} satisfies Rows;
