import { notification } from '../documents';
import { OWNERS, type Rows } from './row';

export const INBOX = {
  notifications: {
    id: (owner) => `${owner}_follow-friend`,
    data: (owner) => notification(owner, { unread: false }),
    allowed: { list: OWNERS, update: OWNERS },
  },
  pushTokens: { id: (owner) => owner, data: (userId) => ({ userId, token: 'abc' }), allowed: {} },
} satisfies Rows;
