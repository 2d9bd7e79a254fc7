import { OWNERS, type Rows } from './row';

export const ACCOUNT = {
  passkeys: {
    id: (owner) => `key-of-${owner}`,
    data: (userId) => ({ userId, credentialId: 'AAAA', publicKey: 'AAAA', counter: 0 }),
    allowed: { list: OWNERS },
  },
  passkeyChallenges: {
    id: (owner) => owner,
    data: (userId) => ({ userId, expiresAt: new Date() }),
    allowed: {},
  },
  feedback: {
    id: (owner) => owner,
    data: (userId) => ({ id: userId, userId, topic: 'idea', message: 'Night rides', createdAt: 0 }),
    allowed: {},
  },
} satisfies Rows;
