import { CHAT_LIMITS } from '@/domain/chat/conversation';

import { messageTo } from '../chatting';
import type { Guards } from './guard';

const longest = 'a'.repeat(CHAT_LIMITS.longestMessage);

export const CHAT = {
  sendMessage: {
    input: messageTo('direct_ann_bob', { text: longest }),
    wrong: [
      { text: ' \n' },
      { text: `${longest}a` },
      { conversationId: 'direct_ann' },
      { conversationId: 'clan_a/messages/b' },
      { listingId: '../1' },
    ],
  },
  markChatRead: {
    input: { conversationId: 'clan_owls', messageCount: 3 },
    wrong: [{ messageCount: -1 }, { messageCount: 1.5 }],
  },
  startCall: { input: { id: 'call-1', calleeId: 'bob' }, wrong: [{ calleeId: 'a_b' }] },
  changeCall: { input: { id: 'call-1', change: 'accept' }, wrong: [{ change: 'missed' }] },
} satisfies Guards;
