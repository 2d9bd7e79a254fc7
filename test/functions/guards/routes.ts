import type { Guards } from './guard';

export const ROUTES = {
  saveRoute: {
    input: { from: { kind: 'ride', id: 'ride-1' }, name: 'Lakefront' },
    wrong: [{ name: ' ' }, { from: { kind: 'ride', id: 'ann_ride-1' } }],
  },
  deleteRoute: { input: { id: 'route-1' } },
} satisfies Guards;
