import { CHAT_INPUTS } from '@/domain/chat/callables';

import { type Calls, callsTo, type Connection } from './connection';

export type ChatApi = Calls<keyof typeof CHAT_INPUTS>;

export function createChatApi(connection: Connection): ChatApi {
  return callsTo(connection, CHAT_INPUTS);
}
