import { beacon, liveIdOf, position } from '../documents';
import { ONLOOKERS, type Rows, SIGNED_IN } from './row';

export const LIVE = {
  beacons: {
    id: liveIdOf,
    data: beacon,
    allowed: { get: SIGNED_IN, list: SIGNED_IN, create: ['owner'], update: ['owner'] },
    listsWhole: true,
  },
  livePositions: {
    id: liveIdOf,
    data: position,
    allowed: { get: ['owner', ...ONLOOKERS], create: ['owner'], update: ['owner'] },
  },
} satisfies Rows;
