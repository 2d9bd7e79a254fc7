import { access, preferences, profile } from '../documents';
import { ONLOOKERS, OWNERS, type Rows } from './row';

export const RIDERS = {
  users: {
    id: (owner) => owner,
    data: () => profile(),
    allowed: { get: [...OWNERS, ...ONLOOKERS] },
  },
  preferences: {
    id: (owner) => owner,
    data: preferences,
    allowed: { get: OWNERS, update: ['owner'] },
  },
  handles: { id: (owner) => `@${owner}`, data: (userId) => ({ userId }), allowed: {} },
  access: { id: (owner) => owner, data: access, allowed: {} },
} satisfies Rows;
