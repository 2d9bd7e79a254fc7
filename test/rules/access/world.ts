import { UNEXPLORED } from '@/domain/world/overview';

import { preferences } from '../documents';
import { OWNERS, type Rows, SIGNED_IN } from './row';

const tile = {
  id: (owner: string) => `${owner}_750-262`,
  data: (userId: string) => ({ userId, tile: '750-262', cells: '00001' }),
};

export const WORLD = {
  cells: {
    id: (owner) => `${owner}_dp3wq0x`,
    data: (userId) => ({ userId, cellId: 'dp3wq0x', firstAt: 0, visits: 1, private: false }),
    allowed: { list: OWNERS },
  },
  worldTiles: { ...tile, allowed: { list: OWNERS } },
  sharedTiles: {
    ...tile,
    needs: (owner) => ({ [`preferences/${owner}`]: { ...preferences(), worldSharing: 'friends' } }),
    allowed: { list: [...OWNERS, 'friend'] },
  },
  worlds: { id: (owner) => owner, data: () => ({ ...UNEXPLORED }), allowed: { get: OWNERS } },
  boundaries: {
    id: () => '4887398',
    data: () => ({ cellCount: 1, spans: '1,1,1' }),
    allowed: { get: SIGNED_IN },
  },
} satisfies Rows;
