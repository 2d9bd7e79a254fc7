import { LIVE_LIMITS } from '@/domain/live/limits';

import { beacon, liveIdOf, position } from '../documents';
import { ONLOOKERS, type Rows, SIGNED_IN } from './row';

const earlier = () => ({ updatedAt: new Date(Date.now() - LIVE_LIMITS.publishEveryMs) });

export const LIVE = {
  beacons: {
    id: liveIdOf,
    data: beacon,
    earlier,
    allowed: { get: SIGNED_IN, list: SIGNED_IN, create: ['owner'], update: ['owner'] },
    listsWhole: true,
  },
  livePositions: {
    id: liveIdOf,
    data: position,
    earlier,
    allowed: { get: ['owner', ...ONLOOKERS], create: ['owner'], update: ['owner'] },
  },
} satisfies Rows;
