import type { Call } from '@/domain/chat/call';
import { CHAT_INPUTS } from '@/domain/chat/callables';
import type { Conversation, Message, ReadMarks } from '@/domain/chat/conversation';
import { type Cursor, MOST_CHANGES, type Page, PAGE_SIZE } from '@/domain/page';

import { type Calls, callsTo, type Connection } from './connection';
import { readPage, type Unwatch, type Watcher, watchOne, watchRows } from './reading';

export interface ChatApi extends Calls<keyof typeof CHAT_INPUTS> {
  /** The one with the newest message first. */
  conversations(after: Cursor | null): Promise<Page<Conversation>>;
  /** The first page of `conversations`. */
  watchLatest(watcher: Watcher<Page<Conversation>>): Unwatch;
  watchConversation(id: string, watcher: Watcher<Conversation>): Unwatch;
  watchReadMarks(watcher: Watcher<ReadMarks>): Unwatch;
  /** Newest first. */
  messages(conversationId: string, after: Cursor | null): Promise<Page<Message>>;
  watchMessages(conversationId: string, since: number, watcher: Watcher<Message[]>): Unwatch;
  watchRinging(watcher: Watcher<Call[]>): Unwatch;
  watchCall(id: string, watcher: Watcher<Call>): Unwatch;
}

export function createChatApi(connection: Connection): ChatApi {
  const { riderId } = connection;
  const own = { memberIds: riderId };
  const ringing = { calleeId: riderId, state: 'ringing' };
  return {
    ...callsTo(connection, CHAT_INPUTS),
    conversations: (after) => readPage(connection, 'conversations', own, after),
    watchLatest: (watcher) =>
      watchRows(connection, 'conversations', own, PAGE_SIZE, (rows: Conversation[] | null) => {
        const last = rows?.[PAGE_SIZE - 1];
        watcher(rows && { rows, next: last ? [last.lastMessageAt, last.id] : null });
      }),
    watchConversation: (id, watcher) => watchOne(connection, 'conversations', id, watcher),
    watchReadMarks: (watcher) => watchOne(connection, 'readMarks', riderId, watcher),
    messages: (conversationId, after) =>
      readPage(connection, 'messages', { conversationId }, after),
    watchMessages: (conversationId, changedAt, watcher) =>
      watchRows(
        connection,
        'changedMessages',
        { conversationId, changedAt },
        MOST_CHANGES,
        watcher,
      ),
    watchRinging: (watcher) => watchRows(connection, 'incomingCalls', ringing, PAGE_SIZE, watcher),
    watchCall: (id, watcher) => watchOne(connection, 'calls', id, watcher),
  };
}
