import type { Guards } from './guard';

export const ROUTES = {
  saveRoute: {
    input: { from: { kind: 'ride', id: 'ride-1' }, name: 'Lakefront' },
    wrong: [{ name: ' ' }, { from: { kind: 'ride', id: 'ann_ride-1' } }],
  },
  changeRoute: {
    input: { id: 'route-1', name: 'Lakefront', visibility: 'public' },
    wrong: [{ name: ' ' }, { visibility: 'friends' }],
  },
  findRoutes: {
    input: { near: { lat: 41.88, lng: -87.63 }, after: null },
    wrong: [{ near: { lat: 91, lng: 0 } }, { after: [1, 'a/b'] }],
  },
  deleteRoute: { input: { id: 'route-1' } },
} satisfies Guards;
