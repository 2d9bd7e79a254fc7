import type { Rows } from './row';

export const SERVER = {
  signInCodes: {
    id: (owner) => owner,
    data: () => ({ codeHash: 'abc', triesLeft: 5, expiresAt: new Date() }),
    allowed: {},
  },
  rateLimits: {
    id: (owner) => owner,
    data: () => ({ used: 1, expiresAt: new Date() }),
    allowed: {},
  },
  errands: {
    id: (owner) => owner,
    data: (riderId) => ({ kind: 'recutLines', task: { riderId }, dueAt: 0, retryAt: 0, tries: 0 }),
    allowed: {},
  },
} satisfies Rows;
