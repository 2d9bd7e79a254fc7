import { z } from 'zod';

import { idSchema } from '../id';
import { photoSchema } from '../media/media';
import { NEWEST_FIRST, type QueryShapes } from '../queryShape';
import { isBlank, proseOf } from '../text';
import { type Call, CALL_CHANGES } from './call';
import { CHAT_LIMITS, conversationIdSchema, type Message, sortOf } from './conversation';

export const CHAT_INPUTS = {
  /** `routeId` names one of the sender's saved routes, of which the server makes a shared one. */
  sendMessage: z
    .strictObject({
      id: idSchema,
      conversationId: conversationIdSchema,
      text: proseOf(CHAT_LIMITS.longestMessage),
      photo: photoSchema.nullable(),
      routeId: idSchema.nullable(),
      listingId: idSchema.nullable(),
    })
    .refine(
      (message) => sortOf(message) !== 'text' || !isBlank(message.text),
      'The message is empty',
    ),
  markChatRead: z.strictObject({
    conversationId: conversationIdSchema,
    messageCount: z.int().min(0),
  }),
  startCall: z.strictObject({ id: idSchema, calleeId: idSchema }),
  changeCall: z.strictObject({ id: idSchema, change: z.enum(CALL_CHANGES) }),
} as const;

export interface ChatOutputs {
  sendMessage: { message: Message };
  markChatRead: null;
  startCall: { call: Call };
  changeCall: { call: Call };
}

export const CHAT_QUERIES = {
  conversations: {
    collection: 'conversations',
    where: { memberIds: 'array-contains' },
    orderBy: { lastMessageAt: 'desc', __name__: 'desc' },
  },
  messages: { collection: 'messages', scope: 'conversation', where: {}, orderBy: NEWEST_FIRST },
  changedMessages: {
    collection: 'messages',
    scope: 'conversation',
    where: { changedAt: '>' },
    orderBy: { changedAt: 'desc' },
  },
  incomingCalls: { collection: 'calls', where: { calleeId: '==', state: '==' }, orderBy: {} },
  expiredCalls: { collection: 'calls', where: { expiresAt: '<=' }, orderBy: { expiresAt: 'asc' } },
} as const satisfies QueryShapes;
