import { area } from '../documents';
import { OWNERS, type Rows } from './row';

export const PRIVACY = {
  privateAreas: {
    id: (owner) => `${owner}_home`,
    data: area,
    allowed: { get: OWNERS, list: OWNERS, delete: OWNERS },
  },
  hiddenEnds: { id: (owner) => owner, data: () => ({ circles: ['??'] }), allowed: { get: OWNERS } },
} satisfies Rows;
