import { OWNERS, type Rows } from './row';

const chatOf = (owner: string) => `meetup_of-${owner}`;
const chat = (owner: string) => ({ kind: 'meetup', memberIds: [owner, 'friend'] });

export const CHAT = {
  conversations: {
    id: chatOf,
    data: chat,
    listedBy: ['memberIds'],
    allowed: { get: ['owner', 'friend'], list: ['owner'] },
  },
  messages: {
    under: (owner) => `conversations/${chatOf(owner)}`,
    id: () => 'message-1',
    data: (senderId) => ({ senderId, text: 'On my way' }),
    needs: (owner) => ({ [`conversations/${chatOf(owner)}`]: chat(owner) }),
    allowed: { list: ['owner', 'friend'] },
  },
  readMarks: {
    id: (owner) => owner,
    data: (owner) => ({ [chatOf(owner)]: 3 }),
    allowed: { get: OWNERS },
  },
  calls: {
    id: (owner) => `call-to-${owner}`,
    data: (calleeId) => ({ calleeId, callerId: 'friend', state: 'ringing' }),
    listedBy: ['calleeId', 'state'],
    allowed: { get: [...OWNERS, 'friend'], list: OWNERS },
  },
} satisfies Rows;
